import { formatMonthAndYear, formatMonthName, formatRelativeDate } from '../dateFormat';

describe('formatRelativeDate on 2026-03-01', () => {
  it.each([
    ['2026-03-01', 'Today'],
    ['2026-02-28', 'Yesterday'],
    ['2026-02-27', 'Feb 27'],
    ['2025-03-01', 'Mar 1, 2025'],
  ])('formats %s as %s', (dateKey, expected) => {
    expect(formatRelativeDate(dateKey, '2026-03-01')).toBe(expected);
  });
});

describe('month formats', () => {
  it('formats a month key without its year', () => {
    expect(formatMonthName('2026-11')).toBe('November');
  });

  it('formats a month key with its year', () => {
    expect(formatMonthAndYear('2026-01')).toBe('January 2026');
  });
});
