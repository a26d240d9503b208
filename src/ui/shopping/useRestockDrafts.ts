import { useCallback, useEffect, useState } from 'react';

import { findRecord } from '@/core/records';
import { useAppStore } from '@/providers/StoreProvider';
import { selectLowStockMaterials } from '@/store/selectors';
import type { RestockFormValues } from '@/ui/restock/useRestockFormOptions';

export interface RestockDraft {
  isChecked: boolean;
  /** Kept while the row is unchecked. */
  values: RestockFormValues;
}

interface RestockDrafts {
  drafts: ReadonlyMap<string, RestockDraft>;
  updateDraft: (materialId: string, draft: RestockDraft) => void;
}

/** Holds the state of each row, because the list recycles rows. A draft ends when its row leaves. */
export function useRestockDrafts(): RestockDrafts {
  const store = useAppStore();
  const [drafts, setDrafts] = useState(new Map<string, RestockDraft>());

  useEffect(
    () =>
      store.subscribe(({ data }) => {
        const listedDrafts = [...drafts].filter(([id]) =>
          findRecord(selectLowStockMaterials(data), id),
        );
        if (listedDrafts.length < drafts.size) setDrafts(new Map(listedDrafts));
      }),
    [store, drafts],
  );

  const updateDraft = useCallback((materialId: string, draft: RestockDraft) => {
    setDrafts((currentDrafts) => new Map(currentDrafts).set(materialId, draft));
  }, []);

  return { drafts, updateDraft };
}
