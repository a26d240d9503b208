import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import Spool from 'lucide-react-native/icons/spool';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { productStrings } from '@/i18n/products';
import { CostBar, ILLUSTRATION_AMOUNTS } from '@/ui/components/CostBar';
import { PriceTag } from '@/ui/components/PriceTag';
import { ThemedIcon } from '@/ui/components/ThemedIcon';
import { createThemedStyles } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

/** In a shorter window the drawing would push the main action off the screen. */
const MIN_WINDOW_HEIGHT = 720;

export function WelcomeIllustration(): ReactElement | null {
  const styles = useStyles();
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden style={styles.background}>
      <View style={styles.card}>
        <View style={styles.icons}>
          <ThemedIcon icon={Spool} color="chartMaterials" size={30} />
          <ThemedIcon icon={Clock} color="chartLabor" size={30} />
          <ThemedIcon icon={Package} color="chartOther" size={30} />
        </View>
        <CostBar amounts={ILLUSTRATION_AMOUNTS} height={14} />
        <View style={styles.tag}>
          <PriceTag text={productStrings.sold} isLarge />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    height: 180,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.summaryCard,
    backgroundColor: colors.primaryContainer,
  },
  card: {
    width: 230,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-3deg' }],
  },
  icons: { flexDirection: 'row', gap: spacing.md },
  tag: {
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.xl,
    transform: [{ rotate: '12deg' }],
  },
}));
