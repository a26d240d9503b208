import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** A product form's request to the material picker, which is a separate route. */
export interface MaterialRequest {
  addedMaterialIds: readonly string[];
  onSelect: (materialId: string) => void;
}

type MaterialRequestState = [MaterialRequest | null, (request: MaterialRequest) => void];

const MaterialRequestContext = createContext<MaterialRequestState | null>(null);

export function MaterialRequestProvider({ children }: PropsWithChildren): ReactElement {
  const state = useState<MaterialRequest | null>(null);
  return <MaterialRequestContext value={state}>{children}</MaterialRequestContext>;
}

export function useMaterialRequest(): MaterialRequestState {
  return useRequiredContext(MaterialRequestContext);
}
