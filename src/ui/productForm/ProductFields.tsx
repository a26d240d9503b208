import { memo, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { productStrings } from '@/i18n/products';
import { FieldRow } from '@/ui/components/FieldContainer';
import { Section } from '@/ui/components/Section';
import { FormMoneyField, FormNumberField, FormTextField } from '@/ui/forms/FormFields';
import { SinglePhotoField } from '@/ui/photos/SinglePhotoField';

import { DraftSubtotal } from './DraftPricing';
import { MaterialLinesSection } from './MaterialLinesSection';
import { OtherCostsSection } from './OtherCostsSection';
import { PriceAndStockSection } from './PriceAndStockSection';
import type { ProductSectionProps } from './productFormSchema';

/** Memoized, because the form re-renders when its first keystroke makes it dirty. */
export const ProductFields = memo(function ProductFields({
  form,
}: ProductSectionProps): ReactElement {
  const { control } = form;
  return (
    <>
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
    </>
  );
});
