import { listMonthKeys } from '../dates';
import { evaluateInTimeZone } from './evaluateInTimeZone';

const NEW_YEAR_MODULE = `
  import { formatFullDate, formatRelativeDate } from '../../i18n/dateFormat';
  import { getDateKey } from '../dates';
  import { calculateMonthlyTotals } from '../reports';

  const firstMinute = new Date(2026, 0, 1, 0, 0);
  const lastMinute = new Date(2026, 0, 1, 23, 59);
  export const utcOffsetHours = -firstMinute.getTimezoneOffset() / 60;
  export const dateKeys = [firstMinute, lastMinute].map(getDateKey);
  const sales = dateKeys.map((soldAt) => ({ soldAt, price: 4000, profit: 2250 }));
  export const monthlyTotals = calculateMonthlyTotals(sales, '2026-01', 2);
  export const fullDate = formatFullDate('2026-01-01');
  export const relativeDate = formatRelativeDate('2025-12-31', '2026-01-01');
`;

describe.each([
  ['Pacific/Honolulu', -10],
  ['Pacific/Auckland', 13],
])('2026-01-01 in %s', (timeZone, expectedOffsetHours) => {
  let results;

  beforeAll(() => {
    results = evaluateInTimeZone(timeZone, NEW_YEAR_MODULE);
  });

  it(`is ${expectedOffsetHours} hours from UTC`, () => {
    expect(results.utcOffsetHours).toBe(expectedOffsetHours);
  });

  it('has one date key from its first minute to its last', () => {
    expect(results.dateKeys).toEqual(['2026-01-01', '2026-01-01']);
  });

  it('counts its sales in January 2026', () => {
    expect(results.monthlyTotals).toMatchObject([
      { periodKey: '2025-12', saleCount: 0 },
      { periodKey: '2026-01', saleCount: 2 },
    ]);
  });

  it('is displayed as January 1', () => {
    expect(results.fullDate).toBe('Jan 1, 2026');
  });

  it('has December 31 as yesterday', () => {
    expect(results.relativeDate).toBe('Yesterday');
  });
});

describe('listMonthKeys', () => {
  it('crosses a year boundary', () => {
    expect(listMonthKeys('2026-02', 4)).toEqual(['2025-11', '2025-12', '2026-01', '2026-02']);
  });
});
