import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '@/ui/theme';
import { layout, radii, spacing, type ColorName } from '@/ui/tokens';

import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'accent' | 'outlined' | 'destructive' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  accent: 'onAccent',
  outlined: 'textPrimary',
  destructive: 'error',
  text: 'primary',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {!isBusy && icon && <ThemedIcon icon={icon} color={labelColor} size={20} />}
      <ThemedText
        variant={variant === 'text' ? 'link' : 'sectionTitle'}
        color={labelColor}
        align="center"
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  destructive: { backgroundColor: colors.errorContainer },
  text: { minHeight: layout.minTouchSize },
}));
