import type { ComponentProps, ReactElement, Ref } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '@/ui/theme';
import { layout, type ColorName } from '@/ui/tokens';
import { typography, type TextVariant } from '@/ui/typography';

export interface ThemedTextProps extends ComponentProps<typeof Text> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Uses fixed-width digits, for columns of amounts. */
  isTabular?: boolean;
  ref?: Ref<Text>;
}

export function ThemedText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={layout.maxFontScale}
      style={[
        styles[variant],
        styles.text,
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
