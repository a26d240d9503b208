import { createNumberFormatter } from '@/i18n/numberFormat';
import { GERMAN_LOCALE, US_LOCALE } from '@test/fakes/fakeAdapters';

export const dollarFormatter = createNumberFormatter(US_LOCALE, {
  currencyCode: 'USD',
  currencyDecimals: 2,
});

export const yenFormatter = createNumberFormatter(US_LOCALE, {
  currencyCode: 'JPY',
  currencyDecimals: 0,
});

export const germanEuroFormatter = createNumberFormatter(GERMAN_LOCALE, {
  currencyCode: 'EUR',
  currencyDecimals: 2,
});

/** Returns the validation message of each invalid field, by field path. */
export function getMessagesByPath(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}
