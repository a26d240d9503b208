import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { commonStrings } from '@/i18n/common';
import { typography } from '@/ui/typography';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export interface IntegerStepperProps extends TextFieldProps {
  /** The parsed `value`, from which the buttons step. */
  count: number;
  minCount: number;
  maxCount: number;
  onChangeText: (text: string) => void;
}

/** A whole number that can be typed or stepped. */
export function IntegerStepper({
  count,
  minCount,
  maxCount,
  ...fieldProps
}: IntegerStepperProps): ReactElement {
  function stepCount(delta: number): void {
    fieldProps.onChangeText(String(Math.min(maxCount, Math.max(minCount, count + delta))));
  }

  return (
    <TextField
      keyboardType="number-pad"
      selectTextOnFocus
      boxStyle={styles.box}
      style={styles.input}
      leading={
        <IconButton
          icon={Minus}
          label={commonStrings.decrease(fieldProps.label)}
          isDisabled={count <= minCount}
          onPress={() => stepCount(-1)}
        />
      }
      trailing={
        <IconButton
          icon={Plus}
          label={commonStrings.increase(fieldProps.label)}
          isDisabled={count >= maxCount}
          onPress={() => stepCount(1)}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, gap: 0 },
  input: { textAlign: 'center', fontFamily: typography.sectionTitle.fontFamily },
});
