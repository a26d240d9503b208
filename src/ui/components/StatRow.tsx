import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/ui/theme';
import { spacing, type ColorName } from '@/ui/tokens';
import { useStackedLayout } from '@/ui/useStackedLayout';

import { FittedAmount } from './FittedAmount';
import { SecondaryText } from './SecondaryText';
import { ValueRow } from './ValueRow';

/** The longest values that stay legible in a third of a phone's width, at two text sizes. */
const MAX_LARGE_VALUE_LENGTH = 8;
const MAX_COLUMN_VALUE_LENGTH = 12;

interface Stat {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** Labeled figures in equal columns, or one per line when they do not fit. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  const styles = useStyles();
  const maxValueLength = Math.max(...stats.map((stat) => stat.value.length));

  if (useStackedLayout() || maxValueLength > MAX_COLUMN_VALUE_LENGTH) {
    return (
      <View style={styles.lines}>
        {stats.map((stat) => (
          <ValueRow key={stat.label} {...stat} />
        ))}
      </View>
    );
  }
  const valueVariant = maxValueLength > MAX_LARGE_VALUE_LENGTH ? 'sectionTitle' : 'detailTitle';
  return (
    <View style={styles.columns}>
      {stats.map(({ label, value, valueColor }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          style={[styles.column, index > 0 && styles.dividedColumn]}
        >
          <SecondaryText variant="caption" align="center">
            {label}
          </SecondaryText>
          <FittedAmount variant={valueVariant} color={valueColor} align="center">
            {value}
          </FittedAmount>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lines: { padding: spacing.lg, gap: spacing.md },
  columns: { flexDirection: 'row' },
  column: {
    flex: 1,
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
