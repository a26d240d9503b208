import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '@/ui/theme';
import { layout, radii, spacing } from '@/ui/tokens';

import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;
const TOUCH_MARGIN = (layout.minTouchSize - CHIP_HEIGHT) / 2;
const HIT_SLOP = { top: TOUCH_MARGIN, bottom: TOUCH_MARGIN };

export interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <ThemedText variant="label" color={isSelected ? 'onPrimary' : 'textPrimary'}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

/** A chip that is removed when pressed. */
export function RemovableChip({
  label,
  onPress,
  accessibilityLabel,
}: Omit<ChipProps, 'isSelected'>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[styles.chip, styles.removable]}
    >
      <ThemedText variant="label">{label}</ThemedText>
      <ThemedIcon icon={X} size={16} />
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen edges. Renders nothing for no chips. */
export function ChipRow({ chips }: { chips: readonly ChipProps[] }): ReactElement | null {
  const styles = useStyles();
  if (chips.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {chips.map((chip, index) => (
        <Chip key={index} {...chip} />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: layout.minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  removable: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingRight: 10,
    borderWidth: 0,
    backgroundColor: colors.surfaceMuted,
  },
  row: { flexGrow: 0, marginHorizontal: -layout.screenPadding, marginVertical: -TOUCH_MARGIN },
  rowContent: {
    gap: spacing.sm,
    paddingHorizontal: layout.screenPadding,
    paddingVertical: TOUCH_MARGIN,
  },
}));
