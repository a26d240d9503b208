import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { PeriodTotals } from '@/core/reports';
import { formatMonthAndYear, formatMonthName } from '@/i18n/dateFormat';
import { formatProfitOrLoss } from '@/i18n/profitFormat';
import { useFormatter } from '@/providers/FormatterProvider';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ThemedText } from '@/ui/components/ThemedText';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles, layoutStyles, useTheme } from '@/ui/theme';
import { spacing, type Palette } from '@/ui/tokens';
import { typography } from '@/ui/typography';

import { calculateChartScale } from './chartScale';

const PLOT_HEIGHT = 150;
const MONTH_LABEL_HEIGHT = 26;
const AXIS_LABEL_HEIGHT = typography.caption.lineHeight;
const BAR_WIDTH_RATIO = 0.66;

function getBarColor(profit: number, isSelected: boolean, colors: Palette): string {
  if (profit < 0) return colors.error;
  return isSelected ? colors.primary : colors.chartProfit;
}

interface ProfitChartProps {
  months: readonly PeriodTotals[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Monthly profit bars of a constant total height, with losses below the axis. */
export function ProfitChart({ months, selectedIndex, onSelect }: ProfitChartProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const [plotWidth, setPlotWidth] = useState(0);

  const profits = months.map((month) => month.profit);
  const { step, positiveSectionCount, negativeSectionCount } = calculateChartScale(
    profits,
    10 ** formatter.currencyDecimals,
  );
  const sectionCount = positiveSectionCount + negativeSectionCount;
  const gridValues = Array.from(
    { length: sectionCount + 1 },
    (_, index) => (positiveSectionCount - index) * step,
  );
  const columnWidth = plotWidth / months.length;
  const barSpacing = columnWidth * (1 - BAR_WIDTH_RATIO);

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {gridValues.map((value) => (
          <SecondaryText key={value} variant="caption" allowFontScaling={false}>
            {formatter.formatCompactMoney(value)}
          </SecondaryText>
        ))}
      </View>
      <View
        testID="profit-plot"
        style={layoutStyles.fill}
        onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
      >
        <View
          style={[styles.selection, { left: selectedIndex * columnWidth, width: columnWidth }]}
        />
        <View style={styles.grid}>
          {gridValues.map((value) => (
            <View key={value} style={[styles.gridLine, value === 0 && styles.zeroLine]} />
          ))}
        </View>
        <View aria-hidden style={styles.bars}>
          {plotWidth > 0 && (
            <BarChart
              data={profits.map((value, index) => ({
                value,
                frontColor: getBarColor(value, index === selectedIndex, colors),
              }))}
              width={plotWidth}
              stepValue={step}
              stepHeight={PLOT_HEIGHT / sectionCount}
              noOfSections={positiveSectionCount}
              noOfSectionsBelowXAxis={negativeSectionCount}
              maxValue={step * positiveSectionCount}
              mostNegativeValue={-step * negativeSectionCount}
              barWidth={columnWidth - barSpacing}
              spacing={barSpacing}
              initialSpacing={barSpacing / 2}
              endSpacing={0}
              barBorderTopLeftRadius={4}
              barBorderTopRightRadius={4}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              yAxisExtraHeight={0}
              xAxisThickness={0}
              hideAxesAndRules
              disableScroll
              disablePress
            />
          )}
        </View>
        <View style={[StyleSheet.absoluteFill, styles.columns]}>
          {months.map(({ periodKey, profit }, index) => (
            <Touchable
              key={periodKey}
              aria-label={`${formatMonthAndYear(periodKey)}, ${formatProfitOrLoss(profit, formatter)}`}
              aria-selected={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={styles.column}
            >
              <ThemedText
                variant="caption"
                color={index === selectedIndex ? 'textPrimary' : 'textSecondary'}
                allowFontScaling={false}
              >
                {formatMonthName(periodKey).charAt(0)}
              </ThemedText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: {
    height: PLOT_HEIGHT + MONTH_LABEL_HEIGHT,
    flexDirection: 'row',
    gap: 6,
    marginTop: spacing.sm,
  },
  axis: {
    height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
    marginTop: -AXIS_LABEL_HEIGHT / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  selection: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: 0,
    borderRadius: 6,
    backgroundColor: colors.surfaceMuted,
  },
  grid: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  gridLine: { height: 1, backgroundColor: colors.divider },
  zeroLine: { backgroundColor: colors.inputBorder },
  bars: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 2 },
}));
