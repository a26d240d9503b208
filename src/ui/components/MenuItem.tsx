import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { ListItem } from './ListItem';
import { SecondaryText } from './SecondaryText';
import { ThemedIcon } from './ThemedIcon';

interface MenuItemProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value?: string;
  onPress: () => void;
}

/** A row that opens another screen or starts a task. */
export function MenuItem({ icon, value, ...itemProps }: MenuItemProps): ReactElement {
  return (
    <ListItem
      leading={icon && <ThemedIcon icon={icon} color="textSecondary" size={20} />}
      trailing={value !== undefined && <SecondaryText>{value}</SecondaryText>}
      accessory={<DisclosureIcon />}
      accessibilityDetails={[value]}
      {...itemProps}
    />
  );
}

export function DisclosureIcon(): ReactElement {
  return <ThemedIcon icon={ChevronRight} color="textSecondary" size={18} />;
}
