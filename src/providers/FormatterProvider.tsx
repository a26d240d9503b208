import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { createNumberFormatter, type NumberFormatter } from '@/i18n/numberFormat';

import { useAdapters, useStoreSelector } from './StoreProvider';
import { useRequiredContext } from './useRequiredContext';

const FormatterContext = createContext<NumberFormatter | null>(null);

export function FormatterProvider({ children }: PropsWithChildren): ReactElement {
  const { locale } = useAdapters();
  const currencyCode = useStoreSelector((state) => state.data.settings.currencyCode);
  const currencyDecimals = useStoreSelector((state) => state.data.settings.currencyDecimals);
  const formatter = useMemo(
    () => createNumberFormatter(locale, { currencyCode, currencyDecimals }),
    [locale, currencyCode, currencyDecimals],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): NumberFormatter {
  return useRequiredContext(FormatterContext);
}
