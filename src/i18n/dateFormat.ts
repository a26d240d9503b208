import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import { getDateKey, getYearKey, parseDateKey } from '@/core/dates';

/** `Nov 21, 2026` */
export function formatFullDate(dateKey: string): string {
  return format(parseDateKey(dateKey), 'MMM d, yyyy');
}

/** `Today`, `Yesterday`, `Nov 21`, or the full date in another year than `todayKey`. */
export function formatRelativeDate(dateKey: string, todayKey: string): string {
  if (dateKey === todayKey) return 'Today';
  if (dateKey === getDateKey(subDays(parseDateKey(todayKey), 1))) return 'Yesterday';
  if (getYearKey(dateKey) !== getYearKey(todayKey)) return formatFullDate(dateKey);
  return format(parseDateKey(dateKey), 'MMM d');
}

/** `November` */
export function formatMonthName(monthKey: string): string {
  return format(parseDateKey(monthKey), 'MMMM');
}

/** `November 2026` */
export function formatMonthAndYear(monthKey: string): string {
  return format(parseDateKey(monthKey), 'MMMM yyyy');
}
