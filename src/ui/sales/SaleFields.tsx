import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FIELD_BOUNDS } from '@/core/bounds';
import type { AppData } from '@/core/schema';
import { commonStrings } from '@/i18n/common';
import { saleStrings } from '@/i18n/sales';
import { useFormatter } from '@/providers/FormatterProvider';
import { FieldRow } from '@/ui/components/FieldContainer';
import { TextLink } from '@/ui/components/TextLink';
import { readDraftAmount, readDraftQuantity } from '@/ui/forms/draftValues';
import { formatOptionalMoneyInput } from '@/ui/forms/fieldSchemas';
import { FormDateField } from '@/ui/forms/FormDateField';
import { FormMoneyField, FormStepperField, FormTextField } from '@/ui/forms/FormFields';
import { USER_EDIT } from '@/ui/forms/useValidatedForm';

import { PlatformField } from './PlatformField';
import type { SaleFormApi } from './saleFormSchema';
import { SaleProfitBanner } from './SaleProfitBanner';

/** Keeps the fee field at `proposedFeeText` until the user types another fee. */
function useProposedFee({ getValues, setValue }: SaleFormApi, proposedFeeText: string): void {
  const previousProposalRef = useRef(proposedFeeText);
  useEffect(() => {
    const isOverwritten = getValues('feeAmount') !== previousProposalRef.current;
    previousProposalRef.current = proposedFeeText;
    if (!isOverwritten) setValue('feeAmount', proposedFeeText, { shouldDirty: true });
  }, [getValues, setValue, proposedFeeText]);
}

interface SaleFieldsProps {
  form: SaleFormApi;
  data: AppData;
  /** A new order can have several pieces; a correction concerns one sale. */
  mode: 'order' | 'correction';
  costPerPiece: number;
  /** The product's own price, offered when the prefilled price differs. */
  productPrice?: number;
  proposeFee: (orderTotal: number, platform: string) => number;
}

export function SaleFields({
  form,
  data,
  mode,
  costPerPiece,
  productPrice = 0,
  proposeFee,
}: SaleFieldsProps): ReactElement {
  const { control } = form;
  const formatter = useFormatter();
  const { formatMoney, formatMoneyInput } = formatter;
  const isOrder = mode === 'order';
  const [isFeeVisible, setIsFeeVisible] = useState(!isOrder || data.settings.feeRules.length > 0);

  const [priceText, pieceCountText, platform, feeText] = useWatch({
    control,
    name: ['price', 'pieceCount', 'platform', 'feeAmount'],
  });
  const price = readDraftAmount(priceText, formatter);
  const feeAmount = readDraftAmount(feeText, formatter);
  const pieceCount = Math.round(readDraftQuantity(pieceCountText, formatter)) || 1;
  const orderTotal = price * pieceCount;
  const [isProductPriceOffered] = useState(productPrice > 0 && productPrice !== price);
  const proposedFee = proposeFee(orderTotal, platform);
  useProposedFee(form, formatOptionalMoneyInput(proposedFee, formatter));

  return (
    <>
      <FieldRow>
        <FormMoneyField
          control={control}
          name="price"
          label={isOrder ? saleStrings.priceEach : saleStrings.price}
        />
        {isOrder && (
          <FormStepperField
            control={control}
            name="pieceCount"
            label={saleStrings.pieces}
            labelNote={pieceCount > 1 ? saleStrings.orderTotal(formatMoney(orderTotal)) : undefined}
            minCount={1}
            maxCount={FIELD_BOUNDS.pieceCount}
          />
        )}
      </FieldRow>
      {isProductPriceOffered && productPrice !== price && (
        <TextLink
          label={saleStrings.applyProductPrice(formatMoney(productPrice))}
          onPress={() => form.setValue('price', formatMoneyInput(productPrice), USER_EDIT)}
        />
      )}
      <PlatformField
        control={control}
        name="platform"
        data={data}
        placeholder={saleStrings.platformPlaceholder}
        adjacentField={
          isFeeVisible && (
            <FormMoneyField
              control={control}
              name="feeAmount"
              label={isOrder ? saleStrings.orderFee : saleStrings.fee}
            />
          )
        }
      />
      {!isFeeVisible && (
        <TextLink label={saleStrings.addFee} onPress={() => setIsFeeVisible(true)} />
      )}
      {proposedFee > 0 && proposedFee !== feeAmount && (
        <TextLink
          label={saleStrings.applyProposedFee(formatMoney(proposedFee))}
          onPress={() => form.setValue('feeAmount', formatMoneyInput(proposedFee), USER_EDIT)}
        />
      )}
      <FieldRow>
        <FormDateField control={control} name="soldAt" label={saleStrings.date} />
        <FormTextField
          control={control}
          name="note"
          label={saleStrings.note}
          placeholder={commonStrings.optional}
          returnKeyType="done"
        />
      </FieldRow>
      <SaleProfitBanner
        revenue={orderTotal}
        cost={costPerPiece * pieceCount}
        feeAmount={feeAmount}
      />
    </>
  );
}
