import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the date key, `yyyy-MM-dd` in local time. Month and year keys are its prefixes. */
export function getDateKey(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight at the start of a date key or a month key. */
export function parseDateKey(key: string): Date {
  return parseISO(key);
}

export function getMonthKey(dateKey: string): string {
  return dateKey.slice(0, 7);
}

export function getYearKey(dateKey: string): string {
  return dateKey.slice(0, 4);
}

/** Returns `monthCount` consecutive month keys that end with `lastMonthKey`. */
export function listMonthKeys(lastMonthKey: string, monthCount: number): string[] {
  const lastMonth = parseDateKey(lastMonthKey);
  return Array.from({ length: monthCount }, (_, index) =>
    getMonthKey(getDateKey(addMonths(lastMonth, index + 1 - monthCount))),
  );
}
