import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { useFormatter } from '@/providers/FormatterProvider';
import { IntegerStepper } from '@/ui/components/IntegerStepper';
import { TextField, type TextFieldProps } from '@/ui/components/TextField';
import { layout, spacing } from '@/ui/tokens';

import { readDraftQuantity } from './draftValues';

const DIGIT_WIDTH = 10;

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

type FormFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  TextFieldProps;

interface BoundInputProps extends Pick<TextFieldProps, 'ref' | 'error'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function useFieldBinding<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): BoundInputProps {
  const { field, fieldState } = useController(binding);
  const { ref, value, onChange } = field;
  return { ref, value, onChangeText: onChange, error: fieldState.error?.message };
}

/** Estimates the width at which a numeric field shows all of `text`. */
export function estimateFieldWidth(text: string): number {
  return text.length * DIGIT_WIDTH + spacing.xxl;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  return <TextField {...useFieldBinding({ control, name })} {...fieldProps} />;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  const inputProps = useFieldBinding({ control, name });
  const { prefix = '', suffix = '', minWidth = 0 } = fieldProps;
  return (
    <TextField
      keyboardType="decimal-pad"
      placeholder="0"
      selectTextOnFocus
      {...inputProps}
      {...fieldProps}
      minWidth={Math.max(minWidth, estimateFieldWidth(prefix + inputProps.value + suffix))}
    />
  );
}

export function FormMoneyField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { currencySymbol, currencyDecimals, formatMoneyInput } = useFormatter();
  return (
    <FormNumberField
      prefix={currencySymbol}
      placeholder={formatMoneyInput(0)}
      keyboardType={currencyDecimals === 0 ? 'number-pad' : 'decimal-pad'}
      {...props}
    />
  );
}

export function FormStepperField<Values extends FieldValues, Output>({
  control,
  name,
  ...stepperProps
}: FormFieldProps<Values, Output> & { minCount: number; maxCount: number }): ReactElement {
  const formatter = useFormatter();
  const inputProps = useFieldBinding({ control, name });
  return (
    <IntegerStepper
      count={Math.round(readDraftQuantity(inputProps.value, formatter))}
      minWidth={2 * layout.minTouchSize + estimateFieldWidth(inputProps.value)}
      {...stepperProps}
      {...inputProps}
    />
  );
}
