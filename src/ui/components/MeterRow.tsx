import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, type ProgressBarProps } from './ProgressBar';
import { ValueRow, type ValueRowProps } from './ValueRow';

/** A labeled value over a bar that shows its share. */
export function MeterRow({
  fraction,
  color,
  ...rowProps
}: ValueRowProps & ProgressBarProps): ReactElement {
  return (
    <View style={styles.meter}>
      <ValueRow variant="strong" {...rowProps} />
      <ProgressBar fraction={fraction} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ meter: { gap: 6 } });
