import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { parseMoney } from '@/core/money';
import { calculateProductPricing, type CostBreakdown, type ProductPricing } from '@/core/pricing';
import { parseDecimal } from '@/core/quantity';
import { useFormatter } from '@/providers/FormatterProvider';
import { useStoreSelector } from '@/providers/StoreProvider';
import { useRequiredContext } from '@/providers/useRequiredContext';
import { selectMaterialsById } from '@/store/selectors';
import { ThemedText } from '@/ui/components/ThemedText';

import type { ProductSectionProps } from './productFormSchema';

const DraftPricingContext = createContext<ProductPricing | null>(null);

/** Prices the form once per keystroke, counting an invalid field as 0. Only consumers re-render. */
export function DraftPricingProvider({
  form,
  children,
}: PropsWithChildren<ProductSectionProps>): ReactElement {
  const { currencyDecimals, decimalSeparator } = useFormatter();
  // A material created from the picker is added to the form while the form is hidden.
  const materialsById = useStoreSelector(({ data }) => selectMaterialsById(data));
  const [materialLines, hourlyRate, productionMinutes, otherCosts, sellingPrice] = useWatch({
    control: form.control,
    name: ['materialLines', 'hourlyRate', 'productionMinutes', 'otherCosts', 'sellingPrice'],
  });

  const readAmount = (text: string): number =>
    parseMoney(text, currencyDecimals, decimalSeparator) ?? 0;
  const readQuantity = (text: string): number => parseDecimal(text, decimalSeparator) ?? 0;
  const draft = {
    materialLines: materialLines.map((line) => ({
      ...line,
      quantity: readQuantity(line.quantity),
    })),
    hourlyRate: readAmount(hourlyRate),
    productionMinutes: readQuantity(productionMinutes),
    otherCosts: otherCosts.map((cost) => ({ ...cost, amount: readAmount(cost.amount) })),
    sellingPrice: readAmount(sellingPrice),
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
