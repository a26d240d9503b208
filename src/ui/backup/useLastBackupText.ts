import { getDateKey } from '@/core/dates';
import type { Settings } from '@/core/schema';
import { backupStrings } from '@/i18n/backup';
import { formatRelativeDate } from '@/i18n/dateFormat';
import { useTodayKey } from '@/providers/TodayProvider';

export function useLastBackupText({ lastBackupAt }: Settings): string {
  const todayKey = useTodayKey();
  if (!lastBackupAt) return backupStrings.neverSaved;
  return backupStrings.lastSaved(formatRelativeDate(getDateKey(new Date(lastBackupAt)), todayKey));
}
