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
/** The dot in "Rs.50" ends the abbreviation; the dot in "$.50" is a decimal mark. */
const ABBREVIATED_PREFIX = /^(\D*[\p{L}\p{M}/])\./u;
/** A symbol with a region, as in US$ or $ CA. */
const QUALIFIED_SYMBOL = /^(?:[a-z]{1,2}[$£¥]|[$£¥][a-z]{2})$/;

/** The code of zero in Arabic, Persian, Devanagari, Bengali and Burmese, as keypads type them. */
const NATIVE_ZERO_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
const ASCII_EQUIVALENTS = new Map<string, string>([
  ...Object.entries({ '٫': '.', '。': '.', '、': ',', '٬': "'", '’': "'" }),
  ...NATIVE_ZERO_CODES.flatMap((zeroCode) =>
    Array.from('0123456789', (digit, index): [string, string] => [
      String.fromCharCode(zeroCode + index),
      digit,
    ]),
  ),
]);

/** In common use, but absent from the currency table. */
const INFORMAL_SYMBOLS = ['円', '元', '원', 'Fr.', 'TL'];
const CURRENCY_SYMBOLS = new Set(
  CURRENCIES.flatMap(({ code, symbol, nativeSymbol }) => [code, symbol, nativeSymbol])
    .concat(INFORMAL_SYMBOLS)
    .map(getSymbolKey),
);

function getSymbolKey(symbol: string): string {
  return normalizeCharacters(symbol).toLowerCase().replaceAll('.', '');
}

/** Removes spaces and direction marks, and maps full-width and native digits and marks to ASCII. */
function normalizeCharacters(text: string): string {
  // NFKC is limited to the full-width block, because it would also turn 5² into 52.
  const narrowText = text
    .replace(/[\s\u200e\u200f]/g, '')
    .replace(/[\uff00-\uffef]/g, (character) => character.normalize('NFKC'));
  return Array.from(narrowText, (character) => ASCII_EQUIVALENTS.get(character) ?? character).join(
    '',
  );
}

function isCurrencyAffix(prefix: string, suffix: string): boolean {
  // These suffixes are more often a magnitude (5k, 5k$) or a unit (2 L, 2 ft) than a currency.
  if (/^[a-z]$|^[km]\W$/i.test(suffix) || ['ft', 'cup'].includes(suffix)) return false;
  return [prefix, suffix]
    .map(getSymbolKey)
    .every((key) => key === '' || CURRENCY_SYMBOLS.has(key) || QUALIFIED_SYMBOL.test(key));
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
    // Even 1.500 is refused, since it could be another locale's spelling of 1500.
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

  const match = AFFIXED_NUMBER.exec(normalizedText.replace(ABBREVIATED_PREFIX, '$1'));
  const [, prefix = '', digits, suffix = ''] = match ?? [];
  if (digits === undefined || !isCurrencyAffix(prefix, suffix)) return { status: 'invalid' };
  return parseDigits(digits, decimalSeparator, maxDecimals);
}
