import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/ui/theme';
import { layout, radii, spacing } from '@/ui/tokens';
import { inputFont, typography } from '@/ui/typography';
import { useStackedLayout } from '@/ui/useStackedLayout';

import { SecondaryText } from './SecondaryText';
import { ThemedText } from './ThemedText';

const LABEL_GAP = 6;
const MIN_FIELD_WIDTH = 96;
/** Fits inside a card on the narrowest window that does not stack. */
const MAX_RESERVED_WIDTH = 280;

const IsInRowContext = createContext(false);

/** Fields side by side. They wrap when a value needs more width, and stack in a stacked layout. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  const isStacked = useStackedLayout();
  return (
    <IsInRowContext value={!isStacked}>
      <View style={isStacked ? styles.stack : styles.row}>{children}</View>
    </IsInRowContext>
  );
}

/** Aligns a button with the inputs beside it, below their labels. */
export function FieldRowAction({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const labelHeight = typography.label.lineHeight * fontScale + LABEL_GAP;
  return <View style={{ paddingTop: useStackedLayout() ? 0 : labelHeight }}>{children}</View>;
}

export interface FieldContainerProps {
  /** The visible label, which the control also uses as its accessibility label. */
  label: string;
  isLabelHidden?: boolean;
  /** Shares the label's line, so that it can appear without moving the control. */
  labelNote?: string;
  error?: string;
  hint?: string;
  /** The width below which the field moves to its own line of a `FieldRow`. */
  minWidth?: number;
}

export function FieldContainer({
  label,
  isLabelHidden = false,
  labelNote,
  error,
  hint,
  minWidth = 0,
  children,
}: FieldContainerProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  const isInRow = useContext(IsInRowContext);
  const rowStyle = {
    flex: 1,
    minWidth: Math.min(MAX_RESERVED_WIDTH, Math.max(MIN_FIELD_WIDTH, minWidth)),
  };
  return (
    <View style={[styles.container, isInRow && rowStyle]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <ThemedText variant="label" aria-hidden>
            {label}
          </ThemedText>
          {labelNote !== undefined && <SecondaryText variant="caption">{labelNote}</SecondaryText>}
        </View>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <SecondaryText variant="caption">{hint}</SecondaryText>
      )}
    </View>
  );
}

function FieldError({ message }: { message: string }): ReactElement {
  return (
    <ThemedText variant="caption" color="error" role="alert">
      {message}
    </ThemedText>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  stack: { gap: spacing.md },
  container: { gap: LABEL_GAP },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  box: {
    minHeight: layout.fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    ...inputFont,
    flex: 1,
    minWidth: 0,
    minHeight: layout.minTouchSize,
    padding: 0,
    color: colors.textPrimary,
  },
}));
