import { getCountryDataList } from 'countries-list';

import { findCurrency } from '@/core/currencies';
import { getDeviceLocale } from '@/platform/locale';
import type { DeviceLocale } from '@/platform/types';

/** A browser reports no currency, so it is derived from the region of the language tag. */
export function getBrowserLocale(): DeviceLocale {
  const locale = getDeviceLocale();
  const country = getCountryDataList().find(({ iso2 }) => iso2 === locale.regionCode);
  return { ...locale, currencyCode: country?.currency.find(findCurrency) ?? null };
}
