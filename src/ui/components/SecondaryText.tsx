import type { ReactElement } from 'react';

import { ThemedText, type ThemedTextProps } from './ThemedText';

export function SecondaryText(props: ThemedTextProps): ReactElement {
  return <ThemedText variant="secondary" color="textSecondary" {...props} />;
}
