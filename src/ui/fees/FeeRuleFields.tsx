import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { calculatePlatformFee } from '@/core/fees';
import type { AppData } from '@/core/schema';
import { feeStrings } from '@/i18n/fees';
import { useFormatter } from '@/providers/FormatterProvider';
import { Card, Divider } from '@/ui/components/Card';
import { FieldRow } from '@/ui/components/FieldContainer';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ValueRow } from '@/ui/components/ValueRow';
import { readDraftAmount } from '@/ui/forms/draftValues';
import { FormMoneyField, FormNumberField } from '@/ui/forms/FormFields';
import { PlatformField } from '@/ui/sales/PlatformField';

import { createFeePercentSchema, type FeeRuleFormApi } from './feeRuleFormSchema';

/** Minor units. Used until a product has a price. */
const DEFAULT_EXAMPLE_PRICE = 4000;

interface FeeRuleFieldsProps {
  form: FeeRuleFormApi;
  data: AppData;
}

export function FeeRuleFields({ form, data }: FeeRuleFieldsProps): ReactElement {
  const { control } = form;
  const formatter = useFormatter();
  const { formatMoney } = formatter;
  const [platform, percentText, fixedAmountText] = useWatch({
    control,
    name: ['platform', 'feePercent', 'fixedAmount'],
  });

  const examplePrice =
    data.products.find((product) => product.sellingPrice > 0)?.sellingPrice ??
    DEFAULT_EXAMPLE_PRICE;
  const exampleFee = calculatePlatformFee(examplePrice, {
    platform,
    feePercent: createFeePercentSchema(formatter).safeParse(percentText).data ?? 0,
    fixedAmount: readDraftAmount(fixedAmountText, formatter),
  });

  return (
    <>
      <PlatformField
        control={control}
        name="platform"
        data={data}
        placeholder={feeStrings.platformPlaceholder}
      />
      <FieldRow>
        <FormNumberField
          control={control}
          name="feePercent"
          label={feeStrings.percent}
          suffix="%"
        />
        <FormMoneyField
          control={control}
          name="fixedAmount"
          label={feeStrings.fixedAmount}
          returnKeyType="done"
        />
      </FieldRow>
      <SecondaryText variant="caption">{feeStrings.explanation}</SecondaryText>
      <Card>
        <ValueRow label={feeStrings.exampleOrder} value={formatMoney(examplePrice)} />
        <ValueRow label={feeStrings.exampleFee} value={formatMoney(-exampleFee)} />
        <Divider />
        <ValueRow
          variant="total"
          label={feeStrings.exampleNet}
          value={formatMoney(examplePrice - exampleFee)}
        />
      </Card>
    </>
  );
}
