import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { materialStrings } from '@/i18n/materials';
import { useFormatter } from '@/providers/FormatterProvider';
import { FieldRow } from '@/ui/components/FieldContainer';
import { FormNumberField } from '@/ui/forms/FormFields';

import type { MaterialFormApi } from './materialFormSchema';

interface MaterialStockFieldsProps {
  form: MaterialFormApi;
  defaultThreshold: number;
}

export function MaterialStockFields({
  form: { control },
  defaultThreshold,
}: MaterialStockFieldsProps): ReactElement {
  const { formatDecimalInput } = useFormatter();
  const unitLabel = useWatch({ control, name: 'unitLabel' });
  return (
    <FieldRow>
      <FormNumberField
        control={control}
        name="stock"
        label={materialStrings.stock}
        suffix={unitLabel}
      />
      <FormNumberField
        control={control}
        name="lowStockThreshold"
        label={materialStrings.lowAt}
        placeholder={materialStrings.defaultLevel(formatDecimalInput(defaultThreshold))}
        suffix={unitLabel}
      />
    </FieldRow>
  );
}
