import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateQuantityCost } from '@/core/materialPrice';
import { roundToMinorUnits, sumAmounts } from '@/core/money';
import type { ProductPricing } from '@/core/pricing';
import { requireRecord } from '@/core/records';
import type { Material, Product } from '@/core/schema';
import { productStrings } from '@/i18n/products';
import { useFormatter } from '@/providers/FormatterProvider';
import { Badge } from '@/ui/components/Badge';
import { Card, Divider } from '@/ui/components/Card';
import { CostBar } from '@/ui/components/CostBar';
import { FittedAmount } from '@/ui/components/FittedAmount';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ValueRow, type ValueRowProps } from '@/ui/components/ValueRow';
import { getProfitColor } from '@/ui/theme';
import { spacing, type ColorName } from '@/ui/tokens';

import { getMarginBadge } from './marginBadge';

type CostLine = Pick<ValueRowProps, 'label' | 'value'>;

interface CostPartProps extends ValueRowProps {
  lines: CostLine[];
  footnote?: string;
}

/** One part of the cost. A single line becomes the note; several are listed below. */
function CostPart({ lines, footnote, ...rowProps }: CostPartProps): ReactElement {
  if (lines.length <= 1) return <ValueRow note={lines[0]?.label} {...rowProps} />;
  return (
    <View style={styles.part}>
      <ValueRow {...rowProps} />
      {lines.map((line, index) => (
        <ValueRow key={index} variant="nested" label={line.label} value={line.value} />
      ))}
      {footnote !== undefined && (
        <SecondaryText variant="caption" align="right">
          {footnote}
        </SecondaryText>
      )}
    </View>
  );
}

/** The profit, or the cost while the product has no price. */
function getHeadline({ marginRate, totalCost, profit }: ProductPricing): {
  label: string;
  amount: number;
  color?: ColorName;
} {
  if (marginRate === null) return { label: productStrings.costPerPiece, amount: totalCost };
  const label = profit < 0 ? productStrings.lossPerPiece : productStrings.profitPerPiece;
  return { label, amount: profit, color: getProfitColor(profit) };
}

interface CostBreakdownCardProps {
  product: Product;
  pricing: ProductPricing;
  materialsById: ReadonlyMap<string, Material>;
}

export function CostBreakdownCard({
  product,
  pricing,
  materialsById,
}: CostBreakdownCardProps): ReactElement {
  const formatter = useFormatter();
  const { formatMoney, formatQuantity, formatLineCost } = formatter;

  const headline = getHeadline(pricing);
  const materialLines = product.materialLines.map(({ materialId, quantity }) => {
    const material = requireRecord(materialsById.get(materialId), materialId);
    return {
      label: `${material.name}, ${formatQuantity(quantity, material.unitLabel)}`,
      value: formatLineCost(material, quantity),
      roundedCost: roundToMinorUnits(calculateQuantityCost(material, quantity)),
    };
  });
  const hasRoundingDifference =
    sumAmounts(materialLines.map((line) => line.roundedCost)) !== pricing.materialCost;
  const otherLines = product.otherCosts.map(({ label, amount }) => ({
    label,
    value: formatMoney(amount),
  }));
  const laborNote =
    product.productionMinutes > 0
      ? productStrings.laborNote(product.productionMinutes, formatMoney(product.hourlyRate))
      : undefined;

  return (
    <Card>
      <View>
        <View style={styles.heading}>
          <SecondaryText>{headline.label}</SecondaryText>
          <Badge {...getMarginBadge(pricing, formatter)} />
        </View>
        <FittedAmount variant="mainAmount" color={headline.color}>
          {formatMoney(headline.amount)}
        </FittedAmount>
      </View>
      <CostBar amounts={pricing} />
      <CostPart
        label={productStrings.materials}
        markerColor="chartMaterials"
        value={formatMoney(pricing.materialCost)}
        lines={materialLines}
        footnote={hasRoundingDifference ? productStrings.roundingNote : undefined}
      />
      <ValueRow
        label={productStrings.labor}
        markerColor="chartLabor"
        value={formatMoney(pricing.laborCost)}
        note={laborNote}
      />
      <CostPart
        label={productStrings.other}
        markerColor="chartOther"
        value={formatMoney(pricing.otherCost)}
        lines={otherLines}
      />
      <Divider />
      <ValueRow
        variant="total"
        label={productStrings.totalCost}
        value={formatMoney(pricing.totalCost)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  part: { gap: spacing.xs },
});
