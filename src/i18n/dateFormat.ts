import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import { getDateKey, getYearKey, parseDateKey } from '@/core/dates';

/** `Nov 21, 2026` */
export function formatFullDate(dateKey: string): string {
  return format(parseDateKey(dateKey), 'MMM d, yyyy');
}

/** `Today`, `Yesterday` or `Nov 21`. */
export function formatRelativeDay(dateKey: string, todayKey: string): string {
  return getDayName(dateKey, todayKey) ?? format(parseDateKey(dateKey), 'MMM d');
}

/** Like `formatRelativeDay`, but with the year when it is not that of `todayKey`. */
export function formatRelativeDate(dateKey: string, todayKey: string): string {
  if (getYearKey(dateKey) === getYearKey(todayKey)) return formatRelativeDay(dateKey, todayKey);
  return getDayName(dateKey, todayKey) ?? formatFullDate(dateKey);
}

function getDayName(dateKey: string, todayKey: string): string | undefined {
  if (dateKey === todayKey) return 'Today';
  return dateKey === getDateKey(subDays(parseDateKey(todayKey), 1)) ? 'Yesterday' : undefined;
}

/** `November` */
export function formatMonthName(monthKey: string): string {
  return format(parseDateKey(monthKey), 'MMMM');
}

/** `November 2026` */
export function formatMonthAndYear(monthKey: string): string {
  return format(parseDateKey(monthKey), 'MMMM yyyy');
}
