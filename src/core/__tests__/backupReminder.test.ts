import { buildAppData, buildExpense, buildSale } from '@test/builders';

import { isBackupDue } from '../backupReminder';

describe('isBackupDue on 2026-01-31', () => {
  it('is false without records', () => {
    expect(isBackupDue(buildAppData(), '2026-01-31')).toBe(false);
  });

  it('is true for an old expense that was entered after a recent one', () => {
    const expenses = ['2026-01-30', '2025-12-01'].map((paidAt) => buildExpense({ paidAt }));

    expect(isBackupDue(buildAppData({ expenses }), '2026-01-31')).toBe(true);
  });

  it.each([
    ['2026-01-01', true],
    ['2026-01-02', false],
  ])('with no backup and a first record on %s is %p', (soldAt, expected) => {
    const data = buildAppData({ sales: [buildSale({ soldAt })] });

    expect(isBackupDue(data, '2026-01-31')).toBe(expected);
  });

  it.each([
    ['2026-01-01T23:59', true],
    ['2026-01-02T00:01', false],
  ])('with a backup at %s local time is %p', (localTime, expected) => {
    const data = buildAppData({
      sales: [buildSale({ soldAt: '2025-06-01' })],
      settings: { lastBackupAt: new Date(localTime).toISOString() },
    });

    expect(isBackupDue(data, '2026-01-31')).toBe(expected);
  });
});
