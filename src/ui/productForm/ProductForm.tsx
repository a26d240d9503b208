import type { ReactElement } from 'react';

import type { ProductInput } from '@/core/products';
import { useFormatter } from '@/providers/FormatterProvider';
import type { ToastMessage } from '@/providers/ToastProvider';
import { useModalForm } from '@/ui/forms/useModalForm';
import { FormScreen } from '@/ui/shell/FormScreen';

import { DraftPricingProvider } from './DraftPricing';
import { DraftSummaryBar } from './DraftSummaryBar';
import { ProductFields } from './ProductFields';
import { buildProductFormValues, createProductFormSchema } from './productFormSchema';

interface ProductFormProps {
  initialInput: ProductInput;
  saveProduct: (input: ProductInput) => Promise<ToastMessage | void>;
}

export function ProductForm({ initialInput, saveProduct }: ProductFormProps): ReactElement {
  const formatter = useFormatter();
  const { form, submitForm } = useModalForm({
    schema: createProductFormSchema(formatter),
    defaultValues: buildProductFormValues(initialInput, formatter),
    save: saveProduct,
  });

  return (
    <DraftPricingProvider form={form}>
      <FormScreen actions={<DraftSummaryBar onSave={submitForm} />}>
        <ProductFields form={form} />
      </FormScreen>
    </DraftPricingProvider>
  );
}
