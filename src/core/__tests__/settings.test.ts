import { buildAppData, buildFeeRule } from '@test/builders';

import { CURRENCIES } from '../currencies';
import { settingsSchema } from '../schema';
import { createDefaultSettings, deleteFeeRule, saveFeeRule, updateSettings } from '../settings';
import { matchAppError } from './matchAppError';

describe('createDefaultSettings', () => {
  it.each([
    ['JPY', 'JPY', 0],
    ['KWD', 'KWD', 3],
    ['XXX', 'USD', 2],
    ['DEM', 'USD', 2],
    [null, 'USD', 2],
  ])('maps the phone currency %p to %s', (deviceCode, currencyCode, currencyDecimals) => {
    expect(createDefaultSettings(deviceCode)).toMatchObject({ currencyCode, currencyDecimals });
  });

  it('returns valid settings for every listed currency', () => {
    const invalidCurrencies = CURRENCIES.filter(
      ({ code }) => !settingsSchema.safeParse(createDefaultSettings(code)).success,
    );

    expect(invalidCurrencies).toEqual([]);
  });
});

describe('updateSettings', () => {
  it.each([{ priceMultiplier: 0.99 }, { priceMultiplier: 20.01 }, { lowStockThreshold: -1 }])(
    'refuses %j',
    (fields) => {
      expect(() => updateSettings(buildAppData(), fields)).toThrow(
        matchAppError('valueOutOfRange'),
      );
    },
  );
});

describe('fee rules', () => {
  const etsyRule = buildFeeRule({ platform: 'Etsy' });
  const marketRule = buildFeeRule({ platform: 'Market' });
  const data = buildAppData({ settings: { feeRules: [etsyRule, marketRule] } });

  it('appends the rule of a new platform', () => {
    const rule = buildFeeRule({ platform: 'Fair' });

    expect(saveFeeRule(data, rule).settings.feeRules).toEqual([etsyRule, marketRule, rule]);
  });

  it('replaces the rule of the same platform in another spelling', () => {
    const rule = buildFeeRule({ platform: 'ETSY', feePercent: 12 });

    expect(saveFeeRule(data, rule).settings.feeRules).toEqual([rule, marketRule]);
  });

  it('keeps one rule when a rule is renamed to the platform of another', () => {
    const rule = buildFeeRule({ platform: 'Market', feePercent: 12 });

    expect(saveFeeRule(data, rule, 'Etsy').settings.feeRules).toEqual([rule]);
  });

  it('deletes the rule of one platform', () => {
    expect(deleteFeeRule(data, 'etsy').settings.feeRules).toEqual([marketRule]);
  });
});
