import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { calculateRestockResult } from '@/core/restock';
import type { Material } from '@/core/schema';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { shoppingStrings } from '@/i18n/shopping';
import { useFormatter } from '@/providers/FormatterProvider';
import { FieldRow } from '@/ui/components/FieldContainer';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { readDraftAmount, readDraftQuantity } from '@/ui/forms/draftValues';
import { FormMoneyField, FormNumberField } from '@/ui/forms/FormFields';
import { layoutStyles } from '@/ui/theme';

import type { RestockFormApi } from './useRestockFormOptions';

const MIN_PAID_FIELD_WIDTH = 108;

function describeRestock(
  material: Material,
  quantityText: string,
  paidText: string,
  formatter: NumberFormatter,
): string {
  const quantity = readDraftQuantity(quantityText, formatter);
  if (!quantity) return shoppingStrings.paidHint;
  const paidAmount = readDraftAmount(paidText, formatter);
  const result = calculateRestockResult(material, quantity, paidAmount);
  const stockText = shoppingStrings.stockBecomes(
    formatter.formatQuantity(result.stock, material.unitLabel),
  );
  if (paidAmount === 0) return stockText;
  return `${stockText} ${shoppingStrings.priceBecomes(formatter.formatUnitCost(result), material.unitLabel)}`;
}

interface RestockFieldsProps {
  form: RestockFormApi;
  material: Material;
  /** Placed after the fields, on their line when it fits. */
  submitButton?: ReactNode;
}

export function RestockFields({
  form: { control },
  material,
  submitButton,
}: RestockFieldsProps): ReactElement {
  const formatter = useFormatter();
  const [quantityText, paidText] = useWatch({ control, name: ['quantity', 'paidAmount'] });
  return (
    <View style={layoutStyles.group}>
      <FieldRow>
        <FormNumberField
          control={control}
          name="quantity"
          label={shoppingStrings.restock}
          suffix={material.unitLabel}
        />
        <FormMoneyField
          control={control}
          name="paidAmount"
          label={shoppingStrings.paid}
          minWidth={MIN_PAID_FIELD_WIDTH}
          returnKeyType="done"
        />
        {submitButton}
      </FieldRow>
      <SecondaryText variant="caption">
        {describeRestock(material, quantityText, paidText, formatter)}
      </SecondaryText>
    </View>
  );
}
