import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens';

interface ThemedIconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export const ThemedIcon = memo(function ThemedIcon({
  icon: Icon,
  color = 'textPrimary',
  size = 22,
}: ThemedIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Icon color={colors[color]} size={size} />
    </View>
  );
});
