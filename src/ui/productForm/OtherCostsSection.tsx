import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FIELD_BOUNDS } from '@/core/bounds';
import { productStrings } from '@/i18n/products';
import { FadeInView } from '@/ui/components/FadeInView';
import { FieldRow, FieldRowAction } from '@/ui/components/FieldContainer';
import { IconButton } from '@/ui/components/IconButton';
import { FormMoneyField, FormTextField } from '@/ui/forms/FormFields';
import { layoutStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { CostLinesSection } from './CostLinesSection';
import type { ProductSectionProps } from './productFormSchema';

const MIN_LABEL_FIELD_WIDTH = 160;

export function OtherCostsSection({ form: { control } }: ProductSectionProps): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'otherCosts' });
  return (
    <CostLinesSection
      title={productStrings.otherCosts}
      part="otherCost"
      maxLineCount={FIELD_BOUNDS.otherCostCount}
      addLabel={productStrings.addCost}
      onAdd={() => append({ label: '', amount: '' })}
    >
      {fields.map(({ id }, index) => (
        <FadeInView key={id} style={styles.row}>
          <View style={layoutStyles.fill}>
            <FieldRow>
              <FormTextField
                control={control}
                name={`otherCosts.${index}.label`}
                label={productStrings.costLabel}
                placeholder={productStrings.costLabelPlaceholder}
                minWidth={MIN_LABEL_FIELD_WIDTH}
              />
              <FormMoneyField
                control={control}
                name={`otherCosts.${index}.amount`}
                label={productStrings.costAmount}
              />
            </FieldRow>
          </View>
          <FieldRowAction>
            <IconButton
              icon={X}
              color="textSecondary"
              label={productStrings.removeCost(index + 1)}
              onPress={() => remove(index)}
            />
          </FieldRowAction>
        </FadeInView>
      ))}
    </CostLinesSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: spacing.lg, paddingVertical: spacing.md },
});
