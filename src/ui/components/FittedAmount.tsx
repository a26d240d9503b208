import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '@/ui/tokens';
import { typography, type TextVariant } from '@/ui/typography';

import { ThemedText, type ThemedTextProps } from './ThemedText';

/** Upper estimate of the mean glyph width of an amount, as a share of the font size. */
const GLYPH_WIDTH_RATIO = 0.58;

interface FittedAmountProps extends Pick<ThemedTextProps, 'color' | 'align'> {
  variant: TextVariant;
  children: string;
}

/** A large amount that shrinks to fit the available width on one line. */
export function FittedAmount({ variant, children, ...textProps }: FittedAmountProps): ReactElement {
  const [availableWidth, setAvailableWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, layout.maxFontScale);
  const { fontSize, lineHeight } = typography[variant];
  const naturalWidth = children.length * GLYPH_WIDTH_RATIO * fontSize * fontScale;
  const scale = availableWidth > 0 ? Math.min(1, availableWidth / naturalWidth) : 1;

  return (
    <View
      style={styles.container}
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <ThemedText
        variant={variant}
        style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
        {...textProps}
      >
        {children}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
