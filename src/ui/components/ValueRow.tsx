import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/ui/theme';
import { spacing, type ColorName } from '@/ui/tokens';
import type { TextVariant } from '@/ui/typography';

import { SecondaryText } from './SecondaryText';
import { ThemedText } from './ThemedText';

const MARKER_SIZE = 10;
/** The value moves below the label when it would leave less than this for each character. */
const LABEL_WIDTH_PER_CHARACTER = 9.5;
const MAX_RESERVED_LABEL_WIDTH = 150;

const VARIANT_STYLES = {
  regular: { label: 'body', value: 'rowTitle', color: 'textPrimary' },
  strong: { label: 'rowTitle', value: 'rowTitle', color: 'textPrimary' },
  total: { label: 'sectionTitle', value: 'sectionTitle', color: 'textPrimary' },
  nested: { label: 'secondary', value: 'secondary', color: 'textSecondary' },
} satisfies Record<string, { label: TextVariant; value: TextVariant; color: ColorName }>;

export interface ValueRowProps {
  label: string;
  /** Secondary text after `label`. */
  note?: string;
  value: string;
  variant?: keyof typeof VARIANT_STYLES;
  valueColor?: ColorName;
  /** The color of a legend marker before `label`. */
  markerColor?: ColorName;
}

/** Keeps `31 sales` on one line. */
function joinNumbersToUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

/** A label with its value at the end of the line, read as one focus stop. */
export function ValueRow({
  label,
  note,
  value,
  variant = 'regular',
  valueColor,
  markerColor,
}: ValueRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const minLabelWidth = Math.min(
    MAX_RESERVED_LABEL_WIDTH,
    (label.length + (note?.length ?? 0)) * LABEL_WIDTH_PER_CHARACTER * fontScale,
  );
  const variantStyle = VARIANT_STYLES[variant];
  return (
    <View
      accessible
      aria-label={[label, note, value].filter(Boolean).join(', ')}
      style={[styles.row, variant === 'nested' && styles.nestedRow]}
    >
      {markerColor && <View style={[styles.marker, { backgroundColor: colors[markerColor] }]} />}
      <ThemedText
        variant={variantStyle.label}
        color={variantStyle.color}
        style={[styles.label, { minWidth: minLabelWidth }]}
      >
        {label}
        {note !== undefined && <SecondaryText>{`  ${joinNumbersToUnits(note)}`}</SecondaryText>}
      </ThemedText>
      <ThemedText
        variant={variantStyle.value}
        color={valueColor ?? variantStyle.color}
        isTabular
        style={styles.value}
      >
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  nestedRow: { paddingLeft: MARKER_SIZE + spacing.sm },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: 3 },
  label: { flex: 1 },
  value: { marginLeft: 'auto' },
});
