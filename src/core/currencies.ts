import { currencies } from 'countries-list/currencies';

export interface Currency {
  code: string;
  name: string;
  symbol: string;
  nativeSymbol: string;
  decimals: number;
}

/** ISO 4217 codes for funds, metals and accounting units, in which nothing is priced. */
const NON_CURRENCY_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN USS UYI UYW XAD XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

function buildCurrency(code: string, entry: typeof currencies.USD): Currency {
  const { name, symbol, symbolNative, decimals } = entry;
  return { code, name, symbol, nativeSymbol: symbolNative, decimals };
}

export const DEFAULT_CURRENCY = buildCurrency('USD', currencies.USD);

export const CURRENCIES: readonly Currency[] = Object.entries(currencies)
  .filter(([code, entry]) => !entry.withdrawn && !NON_CURRENCY_CODES.has(code))
  .map(([code, entry]) => buildCurrency(code, entry));

export function findCurrency(code: string | null): Currency | undefined {
  return CURRENCIES.find((currency) => currency.code === code);
}
