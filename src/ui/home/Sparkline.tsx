import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/ui/theme';

const SPARKLINE_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

/** Small decorative bars, with negative values below the baseline and the last bar highlighted. */
export function Sparkline({ values }: { values: readonly number[] }): ReactElement {
  const styles = useStyles();
  const minValue = Math.min(0, ...values);
  const heightPerUnit = SPARKLINE_HEIGHT / (Math.max(1, ...values) - minValue);

  return (
    <View aria-hidden style={styles.sparkline}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index === values.length - 1 && styles.lastBar,
            {
              height: Math.max(MIN_BAR_HEIGHT, Math.abs(value) * heightPerUnit),
              marginBottom: (Math.min(0, value) - minValue) * heightPerUnit,
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sparkline: {
    height: SPARKLINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 5,
    marginBottom: 4,
  },
  bar: { width: 12, borderRadius: 4, opacity: 0.35, backgroundColor: colors.onPrimaryContainer },
  lastBar: { opacity: 1, backgroundColor: colors.accent },
}));
