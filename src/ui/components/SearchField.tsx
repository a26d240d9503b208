import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { commonStrings } from '@/i18n/common';

import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { ThemedIcon } from './ThemedIcon';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      boxStyle={styles.box}
      leading={<ThemedIcon icon={Search} color="textSecondary" size={20} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label={commonStrings.clearSearch}
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 0 } });
