import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { formatRelativeDate } from '@/i18n/dateFormat';
import { useAdapters } from '@/providers/StoreProvider';
import { useTodayKey } from '@/providers/TodayProvider';
import { FieldContainer, useFieldStyles } from '@/ui/components/FieldContainer';
import { ThemedIcon } from '@/ui/components/ThemedIcon';
import { ThemedText } from '@/ui/components/ThemedText';
import { Touchable } from '@/ui/components/Touchable';
import { inputFont } from '@/ui/typography';

import { useFieldBinding, type FieldBinding } from './FormFields';

/** A date key up to today, chosen with the platform's date picker. */
export function FormDateField<Values extends FieldValues, Output>({
  label,
  ...binding
}: FieldBinding<Values, Output> & { label: string }): ReactElement {
  const { DatePicker } = useAdapters();
  const fieldStyles = useFieldStyles();
  const todayKey = useTodayKey();
  const { value, onChangeText } = useFieldBinding(binding);
  const dateText = formatRelativeDate(value, todayKey);

  function renderField(openPicker: () => void): ReactElement {
    return (
      <Touchable
        aria-label={label}
        aria-valuetext={dateText}
        onPress={() => {
          Keyboard.dismiss();
          openPicker();
        }}
        style={fieldStyles.box}
      >
        <ThemedText style={styles.date}>{dateText}</ThemedText>
        <ThemedIcon icon={Calendar} color="textSecondary" size={20} />
      </Touchable>
    );
  }

  return (
    <FieldContainer label={label}>
      <DatePicker
        label={label}
        value={value}
        maxValue={todayKey}
        onChange={onChangeText}
        renderField={renderField}
      />
    </FieldContainer>
  );
}

const styles = StyleSheet.create({ date: { ...inputFont, flex: 1 } });
