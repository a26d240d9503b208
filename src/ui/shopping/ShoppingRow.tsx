import { memo, useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { Material } from '@/core/schema';
import { shoppingStrings } from '@/i18n/shopping';
import { useFormatter } from '@/providers/FormatterProvider';
import { useAdapters } from '@/providers/StoreProvider';
import { useShowToast } from '@/providers/ToastProvider';
import { Button } from '@/ui/components/Button';
import { FadeInView } from '@/ui/components/FadeInView';
import { FieldRowAction } from '@/ui/components/FieldContainer';
import { ListItem } from '@/ui/components/ListItem';
import { useValidatedForm } from '@/ui/forms/useValidatedForm';
import { formatStockAndPrice } from '@/ui/materials/stockLabels';
import { RecordThumbnail } from '@/ui/photos/RecordThumbnail';
import { RestockFields } from '@/ui/restock/RestockFields';
import {
  EMPTY_RESTOCK_FORM_VALUES,
  useRestockFormOptions,
} from '@/ui/restock/useRestockFormOptions';
import { layout, spacing } from '@/ui/tokens';

import type { RestockDraft } from './useRestockDrafts';

const EMPTY_DRAFT: RestockDraft = { isChecked: false, values: EMPTY_RESTOCK_FORM_VALUES };

interface ShoppingRowProps {
  material: Material;
  draft?: RestockDraft;
  onDraftChange: (materialId: string, draft: RestockDraft) => void;
}

function InlineRestockForm({
  material,
  draft,
  onDraftChange,
}: Required<ShoppingRowProps>): ReactElement {
  const showToast = useShowToast();
  const { schema, save } = useRestockFormOptions(material);
  const { form, submitForm } = useValidatedForm({
    schema,
    defaultValues: draft.values,
    async save(amounts) {
      Keyboard.dismiss();
      showToast(await save(amounts));
      onDraftChange(material.id, EMPTY_DRAFT);
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          onDraftChange(material.id, { isChecked: true, values: { ...values } }),
      }),
    [subscribe, material.id, onDraftChange],
  );

  return (
    <FadeInView style={styles.form}>
      <RestockFields
        form={form}
        material={material}
        submitButton={
          <FieldRowAction>
            <Button label={shoppingStrings.add} onPress={submitForm} style={styles.addButton} />
          </FieldRowAction>
        }
      />
    </FadeInView>
  );
}

export const ShoppingRow = memo(function ShoppingRow({
  material,
  draft = EMPTY_DRAFT,
  onDraftChange,
}: ShoppingRowProps): ReactElement {
  const adapters = useAdapters();
  const formatter = useFormatter();
  const { isChecked } = draft;

  function toggleChecked(): void {
    adapters.playHaptic('selection');
    onDraftChange(material.id, { ...draft, isChecked: !isChecked });
  }

  return (
    <>
      <ListItem
        role="checkbox"
        title={material.name}
        subtitle={formatStockAndPrice(material, formatter)}
        accessory={<RecordThumbnail record={material} size={48} />}
        isChecked={isChecked}
        onPress={toggleChecked}
      />
      {isChecked && (
        <InlineRestockForm
          key={material.id}
          material={material}
          draft={draft}
          onDraftChange={onDraftChange}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  form: { paddingHorizontal: layout.rowPadding, paddingBottom: spacing.md },
  addButton: { minHeight: layout.fieldHeight },
});
