import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/ui/theme';
import { radii } from '@/ui/tokens';

import { ThemedIcon } from './ThemedIcon';

/** The circle of a checkbox or radio row. */
export function SelectionMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checkedMark]}>
      {isChecked && <ThemedIcon icon={Check} color="onPrimary" size={18} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  checkedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
