import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { AppData } from '@/core/schema';
import { deduplicateLabels, getLabelKey } from '@/core/text';
import { saleStrings } from '@/i18n/sales';
import { selectPlatforms } from '@/store/selectors';
import { ChipRow } from '@/ui/components/Chip';
import { FieldRow } from '@/ui/components/FieldContainer';
import { TextField } from '@/ui/components/TextField';
import { useFieldBinding, type FieldBinding } from '@/ui/forms/FormFields';

const MAX_PLATFORM_CHIPS = 12;

interface PlatformFieldProps {
  data: AppData;
  placeholder: string;
  /** Shares the platform field's row. */
  adjacentField?: ReactNode;
}

/** A platform name over chips for the user's own platforms, then common ones. */
export function PlatformField<Values extends FieldValues, Output>({
  data,
  placeholder,
  adjacentField,
  ...binding
}: PlatformFieldProps & FieldBinding<Values, Output>): ReactElement {
  const inputProps = useFieldBinding(binding);
  const platforms = deduplicateLabels([...selectPlatforms(data), ...saleStrings.defaultPlatforms]);
  const chips = platforms.slice(0, MAX_PLATFORM_CHIPS).map((platform) => ({
    label: platform,
    isSelected: getLabelKey(platform) === getLabelKey(inputProps.value),
    onPress: () => inputProps.onChangeText(platform),
  }));

  return (
    <>
      <FieldRow>
        <TextField
          {...inputProps}
          label={saleStrings.platform}
          placeholder={placeholder}
          autoCapitalize="words"
          autoCorrect={false}
        />
        {adjacentField}
      </FieldRow>
      <ChipRow chips={chips} />
    </>
  );
}
