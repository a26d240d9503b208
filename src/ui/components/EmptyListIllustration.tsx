import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, layoutStyles } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

import { CostBar, ILLUSTRATION_AMOUNTS } from './CostBar';
import { IconTile } from './IconTile';

/** Two tilted cards that suggest the rows an empty list will hold. */
export function EmptyListIllustration({ icon }: { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.card, styles.backCard]} />
      <View style={[styles.card, styles.frontCard]}>
        <IconTile icon={icon} />
        <View style={[layoutStyles.fill, layoutStyles.group]}>
          <View style={styles.textLine} />
          <CostBar amounts={ILLUSTRATION_AMOUNTS} height={10} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { marginVertical: spacing.md },
  card: {
    width: 210,
    height: 84,
    borderRadius: radii.summaryCard,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  backCard: {
    position: 'absolute',
    backgroundColor: colors.surfaceMuted,
    transform: [{ rotate: '6deg' }],
  },
  frontCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-3deg' }],
  },
  textLine: { width: '70%', height: 10, borderRadius: radii.pill, backgroundColor: colors.divider },
}));
