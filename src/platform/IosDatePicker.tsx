import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { getDateKey, parseDateKey } from '@/core/dates';
import { datePickerStrings } from '@/i18n/datePicker';
import { Button } from '@/ui/components/Button';
import { ThemedText } from '@/ui/components/ThemedText';
import { createThemedStyles, useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

import type { DatePickerProps } from './types';

/**
 * The Modal is mounted beside the field, so the field's own view controller presents it. One
 * mounted at the root could not open above a modal screen.
 */
export function IosDatePicker({
  label,
  value,
  maxValue,
  onChange,
  renderField,
}: DatePickerProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    setIsOpen(true);
  }

  function closePicker(): void {
    setIsOpen(false);
  }

  return (
    <>
      {renderField(openPicker)}
      <Modal
        transparent
        visible={isOpen}
        animationType="fade"
        supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
        onRequestClose={closePicker}
      >
        <View style={styles.scrim} onAccessibilityEscape={closePicker}>
          <Pressable accessible={false} onPress={closePicker} style={StyleSheet.absoluteFill} />
          <View style={styles.card}>
            <ThemedText variant="sectionTitle" role="heading" align="center">
              {label}
            </ThemedText>
            <DateTimePicker
              mode="date"
              display="inline"
              value={parseDateKey(value)}
              maximumDate={endOfDay(parseDateKey(maxValue))}
              accentColor={colors.primary}
              themeVariant={isDark ? 'dark' : 'light'}
              onValueChange={(_event, date) => onChange(getDateKey(date))}
              style={styles.calendar}
            />
            <Button label={datePickerStrings.done} onPress={closePicker} style={styles.button} />
          </View>
        </View>
      </Modal>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  // No horizontal padding: the system calendar is about 320 points wide, as the narrowest screen is.
  card: {
    width: 352,
    maxWidth: '100%',
    paddingVertical: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  calendar: { alignSelf: 'center' },
  button: { marginHorizontal: spacing.lg },
}));
