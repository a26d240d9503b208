import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/ui/tokens';

import { Button, type ButtonProps } from './Button';

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons on one line, of which the primary takes the spare width. They stack when too wide. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  return (
    <View style={styles.pair}>
      <Button variant="outlined" style={styles.secondary} {...secondary} />
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 10 },
});
