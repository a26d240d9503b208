import { router, useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FIELD_BOUNDS } from '@/core/bounds';
import { requireRecord } from '@/core/records';
import type { Material } from '@/core/schema';
import { commonStrings } from '@/i18n/common';
import { productStrings } from '@/i18n/products';
import { useFormatter } from '@/providers/FormatterProvider';
import { useMaterialRequest } from '@/providers/MaterialRequestProvider';
import { useStoreSelector } from '@/providers/StoreProvider';
import { selectMaterialsById } from '@/store/selectors';
import { FadeInView } from '@/ui/components/FadeInView';
import { IconButton } from '@/ui/components/IconButton';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { SplitRow } from '@/ui/components/SplitRow';
import { ThemedText } from '@/ui/components/ThemedText';
import { readDraftQuantity } from '@/ui/forms/draftValues';
import { estimateFieldWidth, FormNumberField } from '@/ui/forms/FormFields';
import { layoutStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { isLongName, useStackedLayout } from '@/ui/useStackedLayout';

import { CostLinesSection } from './CostLinesSection';
import type { ProductSectionProps } from './productFormSchema';

const MIN_QUANTITY_WIDTH = 104;
const MAX_INLINE_QUANTITY_WIDTH = 140;

interface MaterialLineRowProps extends ProductSectionProps {
  index: number;
  material: Material;
  onRemove: () => void;
}

function MaterialLineRow({
  form: { control },
  index,
  material,
  onRemove,
}: MaterialLineRowProps): ReactElement {
  const formatter = useFormatter();
  const { formatLineCost, formatMaterialPrice } = formatter;

  const name = `materialLines.${index}.quantity` as const;
  const quantityText = useWatch({ control, name });
  const lineCost = formatLineCost(material, readDraftQuantity(quantityText, formatter));
  const width = estimateFieldWidth(quantityText + material.unitLabel);
  const hasLongContent = width > MAX_INLINE_QUANTITY_WIDTH || isLongName(material.name);
  const isStacked = useStackedLayout(hasLongContent);

  const controls = (
    <View style={[styles.controls, isStacked && layoutStyles.fill]}>
      <View style={isStacked ? layoutStyles.fill : [styles.quantity, { width }]}>
        <FormNumberField
          control={control}
          name={name}
          label={material.name}
          isLabelHidden
          suffix={material.unitLabel}
        />
      </View>
      <IconButton
        icon={X}
        color="textSecondary"
        label={commonStrings.remove(material.name)}
        onPress={onRemove}
      />
    </View>
  );

  return (
    <FadeInView style={styles.row}>
      <SplitRow trailing={controls} hasLongContent={hasLongContent}>
        <ThemedText variant="rowTitle">{material.name}</ThemedText>
        <SecondaryText>{`${formatMaterialPrice(material, material.unitLabel)} · ${lineCost}`}</SecondaryText>
      </SplitRow>
    </FadeInView>
  );
}

export function MaterialLinesSection({ form }: ProductSectionProps): ReactElement {
  const materialsById = useStoreSelector(({ data }) => selectMaterialsById(data));
  const [, setMaterialRequest] = useMaterialRequest();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'materialLines',
  });

  const pickedMaterialIdRef = useRef<string>(null);

  // Focuses the quantity of the picked material once the picker has closed.
  useFocusEffect(
    useCallback(() => {
      const index = form
        .getValues('materialLines')
        .findIndex((line) => line.materialId === pickedMaterialIdRef.current);
      pickedMaterialIdRef.current = null;
      if (index >= 0) form.setFocus(`materialLines.${index}.quantity`);
    }, [form]),
  );

  function listMaterialIds(): string[] {
    return form.getValues('materialLines').map((line) => line.materialId);
  }

  function addMaterialLine(materialId: string): void {
    pickedMaterialIdRef.current = materialId;
    if (listMaterialIds().includes(materialId)) return;
    append({ materialId, quantity: '1' }, { shouldFocus: false });
  }

  function openMaterialPicker(): void {
    Keyboard.dismiss();
    setMaterialRequest({ addedMaterialIds: listMaterialIds(), onSelect: addMaterialLine });
    router.navigate('/material/select');
  }

  return (
    <CostLinesSection
      title={productStrings.materials}
      part="materialCost"
      maxLineCount={FIELD_BOUNDS.materialLineCount}
      addLabel={productStrings.addMaterial}
      onAdd={openMaterialPicker}
    >
      {fields.map(({ id, materialId }, index) => (
        <MaterialLineRow
          key={id}
          form={form}
          index={index}
          material={requireRecord(materialsById.get(materialId), materialId)}
          onRemove={() => remove(index)}
        />
      ))}
    </CostLinesSection>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  controls: { flexDirection: 'row', marginRight: -spacing.lg },
  quantity: { minWidth: MIN_QUANTITY_WIDTH },
});
