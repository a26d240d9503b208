import type { ReactElement } from 'react';

import type { ProductInput } from '@/core/products';
import { useAppData } from '@/hooks/useAppData';
import { commonStrings } from '@/i18n/common';
import { useActions } from '@/providers/StoreProvider';

import { ProductForm } from './ProductForm';

export function NewProductScreen(): ReactElement {
  const { settings } = useAppData();
  const actions = useActions();
  const initialInput: ProductInput = {
    photos: [],
    name: '',
    materialLines: [],
    hourlyRate: settings.defaultHourlyRate,
    productionMinutes: 0,
    otherCosts: [],
    sellingPrice: 0,
    finishedStock: 0,
  };
  return (
    <ProductForm
      initialInput={initialInput}
      saveProduct={async (input) => {
        await actions.createProduct(input);
        return { tone: 'success', text: commonStrings.added(input.name) };
      }}
    />
  );
}
