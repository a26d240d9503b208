import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { FIELD_BOUNDS } from '@/core/bounds';
import {
  calculateMaterialRequirements,
  calculateProducibleCount,
  type MaterialRequirement,
} from '@/core/production';
import type { Product } from '@/core/schema';
import { productionStrings } from '@/i18n/production';
import { productStrings } from '@/i18n/products';
import { useFormatter } from '@/providers/FormatterProvider';
import { useActions } from '@/providers/StoreProvider';
import { selectMaterialsById } from '@/store/selectors';
import { Badge } from '@/ui/components/Badge';
import { Button } from '@/ui/components/Button';
import { ListCard } from '@/ui/components/Card';
import { ListItem } from '@/ui/components/ListItem';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { createPieceCountFieldSchema } from '@/ui/forms/fieldSchemas';
import { FormStepperField } from '@/ui/forms/FormFields';
import { useModalForm } from '@/ui/forms/useModalForm';
import { RecordThumbnail } from '@/ui/photos/RecordThumbnail';
import type { RecordScreenProps } from '@/ui/shell/RecordGate';
import { SheetScreen } from '@/ui/shell/SheetScreen';
import { typography } from '@/ui/typography';

function RequirementRow({
  material,
  requiredQuantity,
  shortage,
}: MaterialRequirement): ReactElement {
  const { formatQuantity } = useFormatter();
  const { name, stock, unitLabel } = material;
  const shortageText =
    shortage > 0 && productionStrings.shortage(formatQuantity(shortage, unitLabel));
  return (
    <ListItem
      title={name}
      subtitle={productionStrings.usage(
        formatQuantity(requiredQuantity, unitLabel),
        formatQuantity(stock, unitLabel),
      )}
      trailing={shortageText && <Badge tone="warning" label={shortageText} />}
      accessibilityDetails={[shortageText]}
    />
  );
}

/** The Make sheet. */
export function ProductionScreen({
  record: product,
  data,
}: RecordScreenProps<Product>): ReactElement {
  const actions = useActions();
  const pieceCountSchema = createPieceCountFieldSchema(useFormatter());
  const { form, submitForm, hasUnsavedChanges } = useModalForm({
    schema: z.object({ pieceCount: pieceCountSchema }),
    defaultValues: { pieceCount: '1' },
    async save({ pieceCount }) {
      const undoableCommit = await actions.recordProduction(product.id, pieceCount);
      return {
        tone: 'success',
        text: productionStrings.recorded(pieceCount, product.name),
        undoableCommit,
      };
    },
  });

  const pieceCountText = useWatch({ control: form.control, name: 'pieceCount' });
  const pieceCount = pieceCountSchema.safeParse(pieceCountText).data ?? 0;
  const materialsById = selectMaterialsById(data);
  const requirements = calculateMaterialRequirements(product, materialsById, pieceCount);
  const shortMaterialNames = requirements
    .filter(({ shortage }) => shortage > 0)
    .map(({ material }) => material.name);
  const stockText = productionStrings.stockChange(
    product.finishedStock,
    product.finishedStock + pieceCount,
  );

  return (
    <SheetScreen
      title={productionStrings.makeProduct(product.name)}
      subtitle={productionStrings.capacity(calculateProducibleCount(product, materialsById))}
      leading={<RecordThumbnail record={product} />}
      hasUnsavedChanges={hasUnsavedChanges}
      actions={<Button label={productionStrings.confirm(pieceCount)} onPress={submitForm} />}
    >
      <FormStepperField
        control={form.control}
        name="pieceCount"
        label={productionStrings.pieces}
        minCount={1}
        maxCount={FIELD_BOUNDS.pieceCount}
        returnKeyType="done"
      />
      <ListCard>
        {requirements.map((requirement) => (
          <RequirementRow key={requirement.material.id} {...requirement} />
        ))}
        <ListItem
          title={productStrings.finishedStock}
          trailing={<SecondaryText>{stockText}</SecondaryText>}
          accessibilityDetails={[stockText]}
        />
      </ListCard>
      {requirements.length > 0 && (
        <SecondaryText style={styles.note}>
          {shortMaterialNames.length > 0
            ? productionStrings.shortageNote(shortMaterialNames)
            : productionStrings.deductionNote}
        </SecondaryText>
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  // A change of height would move the stepper while it is being tapped.
  note: { minHeight: 2 * typography.secondary.lineHeight },
});
