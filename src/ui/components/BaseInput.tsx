import { createContext, useContext, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTheme } from '@/ui/theme';
import { layout } from '@/ui/tokens';

import { useFieldStyles } from './FieldContainer';

export type BaseInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Lets a bottom sheet substitute its own keyboard-aware input for every field inside it. */
export const InputComponentContext = createContext<{ Input: ComponentType<BaseInputProps> }>({
  Input: TextInput,
});

/** A themed, borderless input. Unless `returnKeyType` is set, Next moves to the following field. */
export function BaseInput({
  style,
  returnKeyType = 'next',
  ...inputProps
}: BaseInputProps): ReactElement {
  const { Input } = useContext(InputComponentContext);
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const hasNextField = returnKeyType === 'next';
  return (
    <Input
      returnKeyType={returnKeyType}
      submitBehavior={hasNextField ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={hasNextField ? () => KeyboardController.setFocusTo('next') : undefined}
      autoComplete="off"
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={layout.maxFontScale}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}
