import Big from 'big.js';

import { CURRENCIES } from './currencies';

export type NumberTextError = 'empty' | 'invalid' | 'negative' | 'tooManyDecimals';

export type NumberTextResult =
  | { status: 'ok'; value: Big }
  | { status: 'ambiguous'; integerDigits: string; fractionDigits: string }
  | { status: NumberTextError };

const MAX_TEXT_LENGTH = 64;
const AFFIXED_NUMBER = /^([^\d.,]\D*?)??([.,]?\d[\d.,']*)(\D*)$/;
/** Thousands (1,250,000) or Indian (12,50,000) groups with one kind of mark. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
/** One mark before exactly three digits: a thousands group or three decimals. */
const SINGLE_GROUP = /^([1-9]\d*)([.,])(\d{3})$/;

const CURRENCY_SYMBOLS = new Set(
  CURRENCIES.flatMap(({ code, symbol, nativeSymbol }) => [code, symbol, nativeSymbol]).map(
    getSymbolKey,
  ),
);

function getSymbolKey(symbol: string): string {
  return normalizeCharacters(symbol).toLowerCase().replaceAll('.', '');
}

/** Removes spaces and maps full-width and Arabic-Indic digits and marks to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200e\u200f]/g, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replace(/[’٬]/g, "'");
}

function isCurrencyAffix(prefix: string, suffix: string): boolean {
  // One letter after a number is more often a magnitude (5k) or a unit than a currency symbol.
  if (/^[a-z]$/i.test(suffix)) return false;
  return [prefix, suffix].every(
    (affix) => affix === '' || CURRENCY_SYMBOLS.has(getSymbolKey(affix)),
  );
}

/** Returns the digits of a plain or well-grouped integer, or null. */
function removeGrouping(integerText: string): string | null {
  if (/^\d*$/.test(integerText)) return integerText;
  return GROUPED_INTEGER.test(integerText) ? integerText.replace(/\D/g, '') : null;
}

function parseSingleGroup(
  [, integerDigits = '', mark, fractionDigits = '']: RegExpExecArray,
  decimalSeparator: string,
  maxDecimals: number,
): NumberTextResult {
  const groupingMark = decimalSeparator === ',' ? '.' : ',';
  const allowsThreeDecimals = maxDecimals >= 3;
  if (mark !== groupingMark) {
    if (!allowsThreeDecimals) return { status: 'tooManyDecimals' };
    return { status: 'ok', value: Big(`${integerDigits}.${fractionDigits}`) };
  }
  // Some keypads offer only a dot, so on a decimal-comma phone a dot can be either mark.
  if (mark === '.' && allowsThreeDecimals) {
    return { status: 'ambiguous', integerDigits, fractionDigits };
  }
  return { status: 'ok', value: Big(integerDigits + fractionDigits) };
}

function parseDigits(
  digits: string,
  decimalSeparator: string,
  maxDecimals: number,
): NumberTextResult {
  const singleGroupMatch = SINGLE_GROUP.exec(digits);
  if (singleGroupMatch) return parseSingleGroup(singleGroupMatch, decimalSeparator, maxDecimals);

  const wholeNumberDigits = removeGrouping(digits);
  if (wholeNumberDigits !== null) return { status: 'ok', value: Big(wholeNumberDigits) };

  const [, integerText = '', mark = '', fractionDigits] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  const integerDigits = removeGrouping(integerText);
  if (fractionDigits === undefined || integerDigits === null || integerText.includes(mark)) {
    return { status: 'invalid' };
  }
  const value = Big(`0${integerDigits}.${fractionDigits}0`);
  return value.round(maxDecimals).eq(value)
    ? { status: 'ok', value }
    : { status: 'tooManyDecimals' };
}

/**
 * Parses a typed non-negative number. A dot or a comma is the decimal mark in every locale;
 * `decimalSeparator` only decides what one mark before exactly three digits means.
 */
export function parseNumberText(
  text: string,
  decimalSeparator: string,
  maxDecimals: number,
): NumberTextResult {
  if (text.length > MAX_TEXT_LENGTH) return { status: 'invalid' };
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') return { status: 'empty' };
  if (/^\D*[-−–]\D*\d/.test(normalizedText)) return { status: 'negative' };

  // The dot in "Rs.50" ends the abbreviation; the dot in "$.50" is a decimal mark.
  const match = AFFIXED_NUMBER.exec(normalizedText.replace(/^([a-z]+\/?)\./i, '$1'));
  const [, prefix = '', digits, suffix = ''] = match ?? [];
  if (digits === undefined || !isCurrencyAffix(prefix, suffix)) return { status: 'invalid' };
  return parseDigits(digits, decimalSeparator, maxDecimals);
}
