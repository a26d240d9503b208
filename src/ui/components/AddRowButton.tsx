import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '@/ui/tokens';

import { Button, type ButtonProps } from './Button';

/** The row of a `ListCard` that adds another row. */
export function AddRowButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return <Button variant="text" icon={Plus} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { minHeight: layout.controlHeight, justifyContent: 'flex-start', borderRadius: 0 },
});
