import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/ui/theme';
import { layout, spacing } from '@/ui/tokens';
import { isLongAmount, isLongName } from '@/ui/useStackedLayout';

import { SecondaryText } from './SecondaryText';
import { SelectionMark } from './SelectionMark';
import { SplitRow } from './SplitRow';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface ListItemProps {
  title: string;
  subtitle?: string;
  /** A third line under `subtitle`. */
  detail?: ReactNode;
  leading?: ReactNode;
  /** Moves below the text in a stacked layout. */
  trailing?: ReactNode;
  /** The amount in `trailing`. A long one stacks the row. */
  trailingAmount?: string;
  /** Stays at the end of the row in every layout. */
  accessory?: ReactNode;
  /** The text of `detail` and `trailing`, read after the title and subtitle in one focus stop. */
  accessibilityDetails?: (string | false | undefined)[];
  role?: 'button' | 'checkbox' | 'radio';
  /** Shows a selection mark, for the roles `checkbox` and `radio`. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function ListItem({
  title,
  subtitle,
  detail,
  leading,
  trailing,
  trailingAmount = '',
  accessory,
  accessibilityDetails = [],
  role = 'button',
  isChecked,
  onPress,
}: ListItemProps): ReactElement {
  const label = [title, subtitle, ...accessibilityDetails].filter(Boolean).join(', ');
  const style = [styles.item, subtitle !== undefined && styles.twoLineItem];
  const content = (
    <>
      {isChecked !== undefined && <SelectionMark isChecked={isChecked} />}
      {leading}
      <View style={layoutStyles.fill}>
        <SplitRow
          trailing={trailing}
          hasLongContent={isLongName(title) || isLongAmount(trailingAmount)}
        >
          <ThemedText variant="rowTitle">{title}</ThemedText>
          {subtitle !== undefined && <SecondaryText>{subtitle}</SecondaryText>}
          {detail}
        </SplitRow>
      </View>
      {accessory}
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: layout.rowPadding,
    paddingVertical: 10,
  },
  twoLineItem: { minHeight: layout.listItemHeight },
});
