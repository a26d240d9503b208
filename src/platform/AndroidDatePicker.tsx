import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { getDateKey, parseDateKey } from '@/core/dates';

import type { DatePickerProps } from './types';

export function AndroidDatePicker({
  value,
  maxValue,
  onChange,
  renderField,
}: DatePickerProps): ReactNode {
  function openPicker(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseDateKey(value),
      maximumDate: parseDateKey(maxValue),
      onValueChange: (_event, date) => onChange(getDateKey(date)),
    });
  }

  return renderField(openPicker);
}
