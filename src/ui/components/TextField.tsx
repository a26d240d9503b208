import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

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

export function TextField({
  label,
  isLabelHidden,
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
          accessibilityHint={error ?? suffix}
          // Android selects all again when a focused input is resized, so the next key would replace the text.
          selectTextOnFocus={selectTextOnFocus && !isFocused}
          onFocus={(event) => {
            setIsFocused(true);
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
