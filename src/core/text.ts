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

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export function compareText(left: string, right: string): number {
  return nameCollator.compare(left, right);
}

export function sortByName<T extends { name: string }>(records: readonly T[]): T[] {
  return [...records].sort((left, right) => compareText(left.name, right.name));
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
