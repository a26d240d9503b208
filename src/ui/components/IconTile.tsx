import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/ui/theme';
import { toneColorNames, type ColorName, type Tone } from '@/ui/tokens';

import { ThemedIcon } from './ThemedIcon';

const BRAND_COLOR_NAMES = {
  foreground: 'onPrimaryContainer',
  background: 'primaryContainer',
} as const;

export interface IconTileProps {
  icon: LucideIcon;
  /** Defaults to the brand colors. */
  tone?: Tone;
  /** Overrides the tone's icon color. */
  iconColor?: ColorName;
  size?: number;
}

export function IconTile({ icon, tone, iconColor, size = 56 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tone ? toneColorNames[tone] : BRAND_COLOR_NAMES;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[background],
        },
      ]}
    >
      <ThemedIcon icon={icon} color={iconColor ?? foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
