import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout, radii, spacing } from '@/ui/tokens';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

/** An inline text action. Its touch target extends into the surrounding spacing. */
export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
}: TextLinkProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.link}>
      <ThemedText variant="link" color="primary">
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: layout.minTouchSize,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.md,
    borderRadius: radii.field,
  },
});
