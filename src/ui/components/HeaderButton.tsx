import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout, radii, spacing } from '@/ui/tokens';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** The native header has a fixed height. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface HeaderButtonProps {
  label: string;
  isEmphasized?: boolean;
  onPress: () => void;
}

export function HeaderButton({
  label,
  isEmphasized = false,
  onPress,
}: HeaderButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <ThemedText
        variant={isEmphasized ? 'sectionTitle' : 'body'}
        color={isEmphasized ? 'primary' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.minTouchSize,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
