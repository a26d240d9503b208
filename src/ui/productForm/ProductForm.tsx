import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import type { ProductInput } from '@/core/products';
import { productStrings } from '@/i18n/products';
import { useFormatter } from '@/providers/FormatterProvider';
import { FieldRow } from '@/ui/components/FieldContainer';
import { Section } from '@/ui/components/Section';
import { FormMoneyField, FormNumberField, FormTextField } from '@/ui/forms/FormFields';
import { useModalForm } from '@/ui/forms/useModalForm';
import { SinglePhotoField } from '@/ui/photos/SinglePhotoField';
import { FormScreen } from '@/ui/shell/FormScreen';

import { DraftPricingProvider, DraftSubtotal } from './DraftPricing';
import { DraftSummaryBar } from './DraftSummaryBar';
import { MaterialLinesSection } from './MaterialLinesSection';
import { OtherCostsSection } from './OtherCostsSection';
import { PriceAndStockSection } from './PriceAndStockSection';
import { buildProductFormValues, createProductFormSchema } from './productFormSchema';

interface ProductFormProps {
  initialInput: ProductInput;
  saveProduct: (input: ProductInput) => Promise<unknown>;
}

export function ProductForm({ initialInput, saveProduct }: ProductFormProps): ReactElement {
  const formatter = useFormatter();
  const { form, submitForm } = useModalForm({
    schema: createProductFormSchema(formatter),
    defaultValues: buildProductFormValues(initialInput, formatter),
    async save(input) {
      await saveProduct(input);
    },
  });
  const { control } = form;

  return (
    <DraftPricingProvider form={form}>
      <FormScreen actions={<DraftSummaryBar onSave={submitForm} />}>
        <FieldRow>
          <Controller
            control={control}
            name="photos"
            render={({ field }) => (
              <SinglePhotoField photos={field.value} onChange={field.onChange} />
            )}
          />
          <FormTextField
            control={control}
            name="name"
            label={productStrings.name}
            placeholder={productStrings.namePlaceholder}
          />
        </FieldRow>
        <MaterialLinesSection form={form} />
        <Section title={productStrings.labor} trailing={<DraftSubtotal part="laborCost" />}>
          <FieldRow>
            <FormMoneyField control={control} name="hourlyRate" label={productStrings.hourlyRate} />
            <FormNumberField
              control={control}
              name="productionMinutes"
              label={productStrings.minutes}
              suffix={productStrings.minutesUnit}
              keyboardType="number-pad"
            />
          </FieldRow>
        </Section>
        <OtherCostsSection form={form} />
        <PriceAndStockSection form={form} />
      </FormScreen>
    </DraftPricingProvider>
  );
}
