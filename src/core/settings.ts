import { DEFAULT_CURRENCY, findCurrency } from './currencies';
import { findFeeRule } from './fees';
import { validateRecord } from './records';
import { settingsSchema, type AppData, type FeeRule, type Settings } from './schema';

export function createDefaultSettings(deviceCurrencyCode: string | null): Settings {
  const currency = findCurrency(deviceCurrencyCode) ?? DEFAULT_CURRENCY;
  return {
    currencyCode: currency.code,
    currencyDecimals: currency.decimals,
    lowStockThreshold: 5,
    defaultHourlyRate: 0,
    priceMultiplier: 2.5,
    feeRules: [],
    proUnlocked: false,
  };
}

export function updateSettings(data: AppData, changedFields: Partial<Settings>): AppData {
  return {
    ...data,
    settings: validateRecord(settingsSchema, { ...data.settings, ...changedFields }),
  };
}

/** Adds `feeRule`, or replaces the rule of `editedPlatform`. A platform keeps at most one rule. */
export function saveFeeRule(
  data: AppData,
  feeRule: FeeRule,
  editedPlatform: string = feeRule.platform,
): AppData {
  const { feeRules } = data.settings;
  const editedRule = findFeeRule(feeRules, editedPlatform);
  const supersededRule = findFeeRule(feeRules, feeRule.platform);
  const retainedRules = feeRules.filter((rule) => rule === editedRule || rule !== supersededRule);
  return updateSettings(data, {
    feeRules: editedRule
      ? retainedRules.map((rule) => (rule === editedRule ? feeRule : rule))
      : [...retainedRules, feeRule],
  });
}

export function deleteFeeRule(data: AppData, platform: string): AppData {
  const { feeRules } = data.settings;
  const deletedRule = findFeeRule(feeRules, platform);
  return updateSettings(data, { feeRules: feeRules.filter((rule) => rule !== deletedRule) });
}
