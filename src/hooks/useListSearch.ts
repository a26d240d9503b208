import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState, type RefObject } from 'react';

import { searchRecords, type SearchIndex } from '@/core/search';

export interface ListSearch<T> {
  query: string;
  /** Also scrolls the list to its first row. */
  setQuery: (query: string) => void;
  results: T[];
  /** Whether there is nothing to search. */
  isEmpty: boolean;
  listRef: RefObject<FlashListRef<T> | null>;
}

export function useListSearch<T>(searchIndex: SearchIndex<T>): ListSearch<T> {
  const [query, setQueryState] = useState('');
  // Not deferred: FlashList updates its layouts while rendering, so its render must not be interrupted.
  const results = useMemo(() => searchRecords(searchIndex, query), [searchIndex, query]);
  const listRef = useRef<FlashListRef<T>>(null);
  useScrollToTop(listRef);

  function setQuery(nextQuery: string): void {
    setQueryState(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return { query, setQuery, results, isEmpty: searchIndex.length === 0, listRef };
}
