import type { ReactElement } from 'react';
import * as z from 'zod';

import { FIELD_BOUNDS } from '@/core/bounds';
import { useAppData } from '@/hooks/useAppData';
import { commonStrings } from '@/i18n/common';
import type { NumberFormatter } from '@/i18n/numberFormat';
import { settingsStrings } from '@/i18n/settings';
import { validationStrings } from '@/i18n/validation';
import { useFormatter } from '@/providers/FormatterProvider';
import { useActions } from '@/providers/StoreProvider';
import { Button } from '@/ui/components/Button';
import {
  createMoneyFieldSchema,
  createNumberFieldSchema,
  createQuantityFieldSchema,
} from '@/ui/forms/fieldSchemas';
import { FormMoneyField, FormNumberField } from '@/ui/forms/FormFields';
import { useModalForm } from '@/ui/forms/useModalForm';
import { SheetScreen } from '@/ui/shell/SheetScreen';

export type NumericSettingName = keyof typeof settingsStrings.numericSettings;

export function isNumericSettingName(name: string): name is NumericSettingName {
  return Object.keys(settingsStrings.numericSettings).includes(name);
}

function createValueSchema(
  name: NumericSettingName,
  formatter: NumberFormatter,
): z.ZodType<number, string> {
  const requiredMessage = validationStrings.numberRequired;
  switch (name) {
    case 'defaultHourlyRate':
      return createMoneyFieldSchema(formatter);
    case 'priceMultiplier':
      return createNumberFieldSchema(formatter, {
        requiredMessage,
        minValue: 1,
        maxValue: FIELD_BOUNDS.priceMultiplier,
        maxDecimals: FIELD_BOUNDS.rateDecimals,
      });
    case 'lowStockThreshold':
      return createQuantityFieldSchema(formatter, { requiredMessage });
  }
}

export function NumericSettingScreen({ name }: { name: NumericSettingName }): ReactElement {
  const { settings } = useAppData();
  const actions = useActions();
  const formatter = useFormatter();
  const { title, label, hint } = settingsStrings.numericSettings[name];
  const isMoney = name === 'defaultHourlyRate';
  const formatInput = isMoney ? formatter.formatMoneyInput : formatter.formatDecimalInput;
  const Field = isMoney ? FormMoneyField : FormNumberField;

  const { form, submitForm, hasUnsavedChanges } = useModalForm({
    schema: z.object({ value: createValueSchema(name, formatter) }),
    defaultValues: { value: formatInput(settings[name]) },
    async save({ value }) {
      await actions.updateSettings({ [name]: value });
    },
  });

  return (
    <SheetScreen
      title={title}
      hasUnsavedChanges={hasUnsavedChanges}
      actions={<Button label={commonStrings.save} onPress={submitForm} />}
    >
      <Field
        control={form.control}
        name="value"
        label={label}
        hint={hint}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </SheetScreen>
  );
}
