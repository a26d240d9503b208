import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { parseDateKey } from './dates';
import type { AppData } from './schema';

const BACKUP_INTERVAL_DAYS = 30;

/** Returns whether records have gone `BACKUP_INTERVAL_DAYS` days without a backup. */
export function isBackupDue(data: AppData, todayKey: string): boolean {
  const { materials, products, sales, expenses, settings } = data;
  const isExpired = (isoDate: string | undefined): boolean =>
    isoDate !== undefined &&
    differenceInCalendarDays(parseDateKey(todayKey), parseISO(isoDate)) >= BACKUP_INTERVAL_DAYS;

  const firstRecordDates = [
    materials[0]?.createdAt,
    products[0]?.createdAt,
    sales[0]?.soldAt,
    ...expenses.map((expense) => expense.paidAt),
  ];
  const hasRecentBackup = settings.lastBackupAt !== undefined && !isExpired(settings.lastBackupAt);
  return firstRecordDates.some(isExpired) && !hasRecentBackup;
}
