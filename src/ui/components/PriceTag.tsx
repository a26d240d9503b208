import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles, useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { isLongAmount } from '@/ui/useStackedLayout';

import { ThemedText, type ThemedTextProps } from './ThemedText';

const POINT_WIDTH = 14;
const HOLE_SIZE = 6;
const MAX_LONG_AMOUNT_FONT_SCALE = 1.3;

interface PriceTagProps {
  text: string;
  isLarge?: boolean;
}

/** A long amount is set small, so that it does not break across lines. */
function getTextSize(text: string, isLarge: boolean): ThemedTextProps {
  if (isLongAmount(text))
    return { variant: 'link', maxFontSizeMultiplier: MAX_LONG_AMOUNT_FONT_SCALE };
  return { variant: isLarge ? 'detailTitle' : 'sectionTitle', isTabular: true };
}

export function PriceTag({ text, isLarge = false }: PriceTagProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.tag}>
      <View style={styles.point}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 14 32"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d="M14 0h-1Q11 0 9.9 1.6L.7 14.4Q-.4 16 .7 17.6L9.9 30.4Q11 32 13 32h1Z"
            fill={colors.accent}
          />
        </Svg>
      </View>
      <View style={styles.body}>
        <View style={styles.hole} />
        <ThemedText {...getTextSize(text, isLarge)} color="onAccent">
          {text}
        </ThemedText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: { flexDirection: 'row', maxWidth: '100%' },
  // The 1-point overlap hides the anti-aliased seam between the point and the body.
  point: { width: POINT_WIDTH, marginRight: -1 },
  body: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: HOLE_SIZE,
    paddingVertical: spacing.xs,
    paddingRight: 10,
    backgroundColor: colors.accent,
    borderTopRightRadius: 5,
    borderBottomRightRadius: 5,
  },
  hole: {
    width: HOLE_SIZE,
    height: HOLE_SIZE,
    marginLeft: -2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
