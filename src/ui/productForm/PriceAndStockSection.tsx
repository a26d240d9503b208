import type { ReactElement } from 'react';

import { FIELD_BOUNDS } from '@/core/bounds';
import { calculateSuggestedPrice } from '@/core/pricing';
import { productStrings } from '@/i18n/products';
import { useFormatter } from '@/providers/FormatterProvider';
import { useStoreSelector } from '@/providers/StoreProvider';
import { FieldRow } from '@/ui/components/FieldContainer';
import { Section } from '@/ui/components/Section';
import { TextLink } from '@/ui/components/TextLink';
import { FormMoneyField, FormStepperField } from '@/ui/forms/FormFields';
import { USER_EDIT } from '@/ui/forms/useValidatedForm';

import { useDraftPricing } from './DraftPricing';
import type { ProductSectionProps } from './productFormSchema';

/** Offers the suggested price while the product has a cost but no price. */
function SuggestedPriceLink({ form }: ProductSectionProps): ReactElement | null {
  const { formatMoney, formatMoneyInput } = useFormatter();
  const { totalCost, marginRate } = useDraftPricing();
  const priceMultiplier = useStoreSelector(({ data }) => data.settings.priceMultiplier);
  if (marginRate !== null || totalCost === 0) return null;

  const suggestedPrice = calculateSuggestedPrice(totalCost, priceMultiplier);
  return (
    <TextLink
      label={productStrings.applySuggestedPrice(formatMoney(suggestedPrice))}
      onPress={() => form.setValue('sellingPrice', formatMoneyInput(suggestedPrice), USER_EDIT)}
    />
  );
}

export function PriceAndStockSection({ form }: ProductSectionProps): ReactElement {
  return (
    <Section title={productStrings.priceAndStock}>
      <FieldRow>
        <FormMoneyField
          control={form.control}
          name="sellingPrice"
          label={productStrings.sellingPrice}
        />
        <FormStepperField
          control={form.control}
          name="finishedStock"
          label={productStrings.finishedStock}
          minCount={0}
          maxCount={FIELD_BOUNDS.finishedStock}
          returnKeyType="done"
        />
      </FieldRow>
      <SuggestedPriceLink form={form} />
    </Section>
  );
}
