import { normalizeSearchText } from './text';

export type SearchIndex<T> = readonly { record: T; searchText: string }[];

export function buildSearchIndex<T>(
  records: readonly T[],
  getText: (record: T) => string,
): SearchIndex<T> {
  return records.map((record) => ({ record, searchText: normalizeSearchText(getText(record)) }));
}

/** Returns the records whose text contains every word of `query`, in index order. */
export function searchRecords<T>(searchIndex: SearchIndex<T>, query: string): T[] {
  let matches = searchIndex;
  for (const word of normalizeSearchText(query).split(/\s+/)) {
    matches = matches.filter(({ searchText }) => searchText.includes(word));
  }
  return matches.map(({ record }) => record);
}
