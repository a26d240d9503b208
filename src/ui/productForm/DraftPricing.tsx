import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { calculateProductPricing, type CostBreakdown, type ProductPricing } from '@/core/pricing';
import { useFormatter } from '@/providers/FormatterProvider';
import { useStoreSelector } from '@/providers/StoreProvider';
import { useRequiredContext } from '@/providers/useRequiredContext';
import { selectMaterialsById } from '@/store/selectors';
import { ThemedText } from '@/ui/components/ThemedText';
import { readDraftAmount, readDraftQuantity } from '@/ui/forms/draftValues';

import type { ProductSectionProps } from './productFormSchema';

const DraftPricingContext = createContext<ProductPricing | null>(null);

/** Prices the form once per keystroke, counting an invalid field as 0. Only consumers re-render. */
export function DraftPricingProvider({
  form,
  children,
}: PropsWithChildren<ProductSectionProps>): ReactElement {
  const formatter = useFormatter();
  // A material created from the picker is added to the form while the form is hidden.
  const materialsById = useStoreSelector(({ data }) => selectMaterialsById(data));
  const [materialLines, hourlyRate, productionMinutes, otherCosts, sellingPrice] = useWatch({
    control: form.control,
    name: ['materialLines', 'hourlyRate', 'productionMinutes', 'otherCosts', 'sellingPrice'],
  });

  const draft = {
    materialLines: materialLines.map((line) => ({
      ...line,
      quantity: readDraftQuantity(line.quantity, formatter),
    })),
    hourlyRate: readDraftAmount(hourlyRate, formatter),
    productionMinutes: readDraftQuantity(productionMinutes, formatter),
    otherCosts: otherCosts.map((cost) => ({
      ...cost,
      amount: readDraftAmount(cost.amount, formatter),
    })),
    sellingPrice: readDraftAmount(sellingPrice, formatter),
  };

  return (
    <DraftPricingContext value={calculateProductPricing(draft, materialsById)}>
      {children}
    </DraftPricingContext>
  );
}

export function useDraftPricing(): ProductPricing {
  return useRequiredContext(DraftPricingContext);
}

export function DraftSubtotal({ part }: { part: keyof CostBreakdown }): ReactElement {
  const { formatMoney } = useFormatter();
  const pricing = useDraftPricing();
  return (
    <ThemedText variant="link" color="primary" isTabular>
      {formatMoney(pricing[part])}
    </ThemedText>
  );
}
