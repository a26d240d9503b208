import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldContainer, useFieldStyles, type FieldContainerProps } from './FieldContainer';
import { SecondaryText } from './SecondaryText';

export interface TextFieldProps extends FieldContainerProps, BaseInputProps {
  /** Text before the input, such as a currency symbol. */
  prefix?: string;
  /** Text after the input, such as a unit. */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

/** TalkBack skips the label of an input that has text or a placeholder, but reads its hint. */
function getAccessibilityHint(label: string, detail: string | undefined): string | undefined {
  return Platform.OS === 'android' ? [label, detail].filter(Boolean).join(', ') : detail;
}

/** iOS applies `selectTextOnFocus` only when JavaScript moves the focus, not a tap or Next. */
function selectFocusedText(text = ''): void {
  const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
  input?.setSelection(0, text.length);
}

export function TextField({
  label,
  isLabelHidden,
  labelNote,
  error,
  hint,
  minWidth,
  prefix,
  suffix,
  leading,
  trailing,
  boxStyle,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldContainer
      label={label}
      isLabelHidden={isLabelHidden}
      labelNote={labelNote}
      error={error}
      hint={hint}
      minWidth={minWidth}
    >
      <View
        style={[
          fieldStyles.box,
          boxStyle,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        {leading}
        {prefix ? <Affix text={prefix} /> : null}
        <BaseInput
          aria-label={label}
          accessibilityHint={getAccessibilityHint(label, error ?? suffix)}
          // Android selects all again when a focused input is resized, so the next key would replace the text.
          selectTextOnFocus={selectTextOnFocus && !isFocused}
          onFocus={(event) => {
            setIsFocused(true);
            if (selectTextOnFocus && Platform.OS === 'ios') selectFocusedText(inputProps.value);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? <Affix text={suffix} /> : null}
        {trailing}
      </View>
    </FieldContainer>
  );
}

function Affix({ text }: { text: string }): ReactElement {
  return (
    <SecondaryText aria-hidden numberOfLines={1} style={styles.affix}>
      {text}
    </SecondaryText>
  );
}

const styles = StyleSheet.create({ affix: { flexShrink: 0, maxWidth: '50%' } });
