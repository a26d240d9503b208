import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { deduplicateLabels } from '@/core/text';
import { materialStrings } from '@/i18n/materials';
import { useFormatter } from '@/providers/FormatterProvider';
import { ChipRow } from '@/ui/components/Chip';
import { FieldRow } from '@/ui/components/FieldContainer';
import { Notice } from '@/ui/components/Notice';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { FormMoneyField, FormNumberField, FormTextField } from '@/ui/forms/FormFields';
import { USER_EDIT } from '@/ui/forms/useValidatedForm';
import { layoutStyles } from '@/ui/theme';

import { parsePriceFields, type MaterialFormApi } from './materialFormSchema';

const MAX_UNIT_SUGGESTIONS = 12;

interface MaterialPriceFieldsProps {
  form: MaterialFormApi;
  usedUnitLabels: readonly string[];
}

export function MaterialPriceFields({
  form,
  usedUnitLabels,
}: MaterialPriceFieldsProps): ReactElement {
  const { control } = form;
  const formatter = useFormatter();
  const [priceText, baseQuantityText, unitLabel] = useWatch({
    control,
    name: ['price', 'priceBaseQuantity', 'unitLabel'],
  });
  const [areSuggestionsVisible, setAreSuggestionsVisible] = useState(unitLabel === '');
  const savedUnitLabel = form.formState.defaultValues?.unitLabel ?? '';
  const isUnitChanged = savedUnitLabel !== '' && savedUnitLabel !== unitLabel.trim();
  const price = parsePriceFields(priceText, baseQuantityText, formatter);

  const unitChips = deduplicateLabels([...usedUnitLabels, ...materialStrings.defaultUnits])
    .slice(0, MAX_UNIT_SUGGESTIONS)
    .map((label) => ({
      label,
      accessibilityLabel: materialStrings.unitSuggestion(label),
      isSelected: label === unitLabel,
      onPress: () => form.setValue('unitLabel', label, USER_EDIT),
    }));

  return (
    <View style={layoutStyles.group}>
      <FieldRow>
        <FormMoneyField
          control={control}
          name="price"
          label={materialStrings.price}
          keyboardType="decimal-pad"
        />
        <FormNumberField
          control={control}
          name="priceBaseQuantity"
          label={materialStrings.per}
          placeholder=""
        />
        <FormTextField
          control={control}
          name="unitLabel"
          label={materialStrings.unit}
          placeholder={materialStrings.unitPlaceholder}
          autoCapitalize="none"
          autoCorrect={false}
          onFocus={() => setAreSuggestionsVisible(true)}
        />
      </FieldRow>
      {areSuggestionsVisible && <ChipRow chips={unitChips} />}
      <SecondaryText variant="caption">
        {price
          ? materialStrings.unitPrice(formatter.formatUnitCost(price), unitLabel.trim())
          : materialStrings.priceHint}
      </SecondaryText>
      {isUnitChanged && (
        <Notice icon={TriangleAlert} tone="warning" message={materialStrings.unitChangeWarning} />
      )}
    </View>
  );
}
