import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '@/i18n/common';
import { productStrings } from '@/i18n/products';
import { useFormatter } from '@/providers/FormatterProvider';
import { Button } from '@/ui/components/Button';
import { CostBar } from '@/ui/components/CostBar';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ThemedText } from '@/ui/components/ThemedText';
import { getProfitColor } from '@/ui/theme';
import { spacing, type ColorName } from '@/ui/tokens';
import type { TextVariant } from '@/ui/typography';

import { useDraftPricing } from './DraftPricing';

/** The bar sits above the keyboard, where larger text would leave no room for the form. */
const MAX_SUMMARY_FONT_SCALE = 1.3;
/** The combined length of both amounts that fits beside the button in large type. */
const MAX_LARGE_AMOUNTS_LENGTH = 15;

interface SummaryFigureProps {
  label: string;
  value: string;
  variant: TextVariant;
  color?: ColorName;
}

function SummaryFigure({ label, value, ...valueProps }: SummaryFigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label}, ${value}`}>
      <SecondaryText variant="caption" maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}>
        {label}
      </SecondaryText>
      <ThemedText maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE} {...valueProps}>
        {value}
      </ThemedText>
    </View>
  );
}

/** The live cost and profit of the product form, beside its Save button. */
export function DraftSummaryBar({ onSave }: { onSave: () => void }): ReactElement {
  const { formatMoney, formatPercent } = useFormatter();
  const pricing = useDraftPricing();
  const { totalCost, profit, marginRate } = pricing;
  const costText = formatMoney(totalCost);
  const profitText = formatMoney(profit);
  const variant =
    costText.length + profitText.length > MAX_LARGE_AMOUNTS_LENGTH ? 'link' : 'detailTitle';

  return (
    <>
      <CostBar amounts={pricing} height={6} />
      <View style={styles.row}>
        <View style={[styles.row, styles.figures]}>
          <SummaryFigure label={productStrings.cost} value={costText} variant={variant} />
          {marginRate !== null && (
            <SummaryFigure
              label={`${profit < 0 ? productStrings.loss : productStrings.profit} · ${formatPercent(marginRate)}`}
              value={profitText}
              variant={variant}
              color={getProfitColor(profit)}
            />
          )}
        </View>
        <Button label={commonStrings.save} onPress={onSave} style={styles.saveButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  figures: { flexGrow: 100, flexShrink: 1 },
  saveButton: { flexGrow: 1, minWidth: '32%' },
});
