import type { ReactElement } from 'react';

import { proposeCorrectedFee } from '@/core/feeProposal';
import { findRecord, pickChangedFields } from '@/core/records';
import { findProductToReplenish, type SaleDetails } from '@/core/sales';
import type { Sale } from '@/core/schema';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import { commonStrings } from '@/i18n/common';
import { productStrings } from '@/i18n/products';
import { saleStrings } from '@/i18n/sales';
import { useFormatter } from '@/providers/FormatterProvider';
import { useActions } from '@/providers/StoreProvider';
import { Button } from '@/ui/components/Button';
import { ListCard } from '@/ui/components/Card';
import { ListItem } from '@/ui/components/ListItem';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { useModalForm } from '@/ui/forms/useModalForm';
import { RecordThumbnail } from '@/ui/photos/RecordThumbnail';
import { FormScreen } from '@/ui/shell/FormScreen';
import type { RecordScreenProps } from '@/ui/shell/RecordGate';

import { SaleFields } from './SaleFields';
import { buildSaleFormValues, createSaleFormSchema } from './saleFormSchema';

export function EditSaleScreen({ record: sale, data }: RecordScreenProps<Sale>): ReactElement {
  const actions = useActions();
  const formatter = useFormatter();
  const soldItem = findRecord(data.products, sale.productId) ?? { name: sale.productNameSnapshot };

  const { form, submitForm, closeForm } = useModalForm({
    schema: createSaleFormSchema(formatter),
    defaultValues: buildSaleFormValues(sale, formatter),
    async save({ pieceCount, ...details }) {
      await actions.updateSale(sale.id, pickChangedFields<SaleDetails>(sale, details));
    },
  });
  const deleteSale = useConfirmedDeletion({
    title: saleStrings.deleteTitle,
    message: saleStrings.deleteMessage(findProductToReplenish(data.products, sale) !== undefined),
    successText: saleStrings.deleted,
    performDeletion: () => actions.deleteSale(sale.id),
    onDeleted: closeForm,
  });

  return (
    <FormScreen
      deletion={{ label: saleStrings.delete, onPress: deleteSale }}
      actions={<Button label={commonStrings.save} onPress={submitForm} />}
    >
      <ListCard>
        <ListItem
          leading={<RecordThumbnail record={soldItem} />}
          title={soldItem.name}
          subtitle={productStrings.costOf(formatter.formatMoney(sale.costSnapshot))}
        />
      </ListCard>
      <SaleFields
        form={form}
        data={data}
        mode="correction"
        costPerPiece={sale.costSnapshot}
        proposeFee={(price, platform) =>
          proposeCorrectedFee(data.settings.feeRules, sale, price, platform)
        }
      />
      <SecondaryText variant="caption">{saleStrings.costSnapshotNote}</SecondaryText>
    </FormScreen>
  );
}
