import { useState, type ReactElement } from 'react';

import { proposeOrderFee } from '@/core/feeProposal';
import { getSalePrefill } from '@/core/sales';
import type { Product } from '@/core/schema';
import { productStrings } from '@/i18n/products';
import { saleStrings } from '@/i18n/sales';
import { useFormatter } from '@/providers/FormatterProvider';
import { useActions } from '@/providers/StoreProvider';
import { useTodayKey } from '@/providers/TodayProvider';
import { selectProductPricing } from '@/store/selectors';
import { Button } from '@/ui/components/Button';
import { useModalForm } from '@/ui/forms/useModalForm';
import { RecordThumbnail } from '@/ui/photos/RecordThumbnail';
import type { RecordScreenProps } from '@/ui/shell/RecordGate';
import { SheetScreen } from '@/ui/shell/SheetScreen';

import { SaleFields } from './SaleFields';
import { buildSaleFormValues, createSaleFormSchema } from './saleFormSchema';

export function RecordSaleScreen({
  record: product,
  data,
}: RecordScreenProps<Product>): ReactElement {
  const actions = useActions();
  const formatter = useFormatter();
  const todayKey = useTodayKey();

  function proposeFee(orderTotal: number, platform: string): number {
    return proposeOrderFee(data.settings.feeRules, orderTotal, platform);
  }

  const [defaultValues] = useState(() => {
    const { price, platform } = getSalePrefill(data.sales, product);
    const values = buildSaleFormValues(
      { price, platform, feeAmount: proposeFee(price, platform), soldAt: todayKey },
      formatter,
    );
    // A product without a price must not be sold for 0 by default.
    return price === 0 && product.sellingPrice === 0 ? { ...values, price: '' } : values;
  });

  const { form, submitForm, hasUnsavedChanges } = useModalForm({
    schema: createSaleFormSchema(formatter),
    defaultValues,
    async save(order) {
      const undoableCommit = await actions.recordSale({ ...order, productId: product.id });
      return order.pieceCount > product.finishedStock
        ? {
            tone: 'warning',
            text: saleStrings.recordedWithoutStock(product.finishedStock),
            undoableCommit,
          }
        : {
            tone: 'success',
            text: saleStrings.recorded(order.pieceCount, product.name),
            undoableCommit,
          };
    },
  });

  return (
    <SheetScreen
      title={saleStrings.recordTitle}
      subtitle={`${product.name} · ${productStrings.stockLevel(product.finishedStock)}`}
      leading={<RecordThumbnail record={product} />}
      hasUnsavedChanges={hasUnsavedChanges}
      actions={<Button variant="accent" label={saleStrings.confirm} onPress={submitForm} />}
    >
      <SaleFields
        form={form}
        data={data}
        mode="order"
        costPerPiece={selectProductPricing(data, product).totalCost}
        productPrice={product.sellingPrice}
        proposeFee={proposeFee}
      />
    </SheetScreen>
  );
}
