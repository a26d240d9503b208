const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;

/** Letters that Unicode does not decompose, and the curly quotes that phone keyboards insert. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  Æ: 'AE',
  Œ: 'OE',
  Đ: 'D',
  Ł: 'L',
  Ø: 'O',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const SORT_KEY_NUMBER_LENGTH = 12;

/** Compares by UTF-16 code unit, which orders date keys and sort keys. */
export function compareKeys(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function getSortKey(text: string): string {
  return normalizeSearchText(text).replace(
    /(\d+)([.,]\d+|)/g,
    (_match, integer: string, fraction: string) =>
      integer.padStart(SORT_KEY_NUMBER_LENGTH, '0') + fraction,
  );
}

/**
 * Sorts regardless of case and accents, with numbers in numeric order. It uses one key per item,
 * because each `Intl.Collator` comparison on Hermes is a call into the platform.
 */
export function sortByText<T>(items: readonly T[], getText: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, sortKey: getSortKey(getText(item)) }))
    .sort((left, right) => compareKeys(left.sortKey, right.sortKey))
    .map(({ item }) => item);
}

export function sortByName<T extends { name: string }>(records: readonly T[]): T[] {
  return sortByText(records, (record) => record.name);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns at most `maxLength` code points of `text`, so a surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Returns the key under which two tags or platforms are equal: case and outer spaces are ignored. */
export function getLabelKey(label: string): string {
  return label.normalize('NFC').trim().toLowerCase();
}

/** Drops blank and repeated labels, keeping the first spelling of each. */
export function deduplicateLabels(labels: readonly string[]): string[] {
  const labelsByKey = new Map<string, string>();
  for (const label of new Set(labels)) {
    const key = getLabelKey(label);
    if (key !== '' && !labelsByKey.has(key)) labelsByKey.set(key, label.trim());
  }
  return [...labelsByKey.values()];
}

/**
 * Folds case, accents, character width and curly quotes. The result is in upper case, where ß and
 * ss, ı and i, and ς and σ are equal.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(COMBINING_DIACRITICS, '')
    .replace(NON_ASCII_CHARACTERS, (character) => ASCII_EQUIVALENTS[character] ?? character);
}
