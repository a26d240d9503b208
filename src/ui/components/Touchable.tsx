import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/ui/theme';

import { useTapThroughGuard } from './useTapThroughGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button with the platform's press feedback: a ripple on Android, a fade elsewhere. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const handlePress = useTapThroughGuard(onPress);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // Clips the ripple to the border radius.
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
