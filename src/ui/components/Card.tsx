import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

interface CardProps {
  children: ReactNode;
}

/** A bordered surface with padding. */
export function Card({ children }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.segment, styles.first, styles.last, styles.padded]}>{children}</View>;
}

/** A card of full-width rows with a divider between each two. */
export function ListCard({ children }: CardProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.segment, styles.first, styles.last]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps extends CardProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive segments look like one `ListCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.divider },
}));
