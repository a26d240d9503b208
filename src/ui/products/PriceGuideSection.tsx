import type { ReactElement } from 'react';

import { calculatePlatformFee, calculatePriceForMarginAfterFees } from '@/core/fees';
import {
  calculatePriceForMargin,
  calculateProfit,
  calculateSuggestedPrice,
  GUIDE_MARGIN_RATES,
} from '@/core/pricing';
import type { FeeRule, Settings } from '@/core/schema';
import { productStrings } from '@/i18n/products';
import { useFormatter } from '@/providers/FormatterProvider';
import { ListCard } from '@/ui/components/Card';
import { ListItem } from '@/ui/components/ListItem';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { Section } from '@/ui/components/Section';
import { StatRow } from '@/ui/components/StatRow';
import { getProfitColor } from '@/ui/theme';

interface CostAndPrice {
  totalCost: number;
  sellingPrice: number;
}

function PlatformPriceCard({
  feeRule,
  totalCost,
  sellingPrice,
}: CostAndPrice & { feeRule: FeeRule }): ReactElement {
  const { formatMoney, formatPercent } = useFormatter();
  const feeAmount = calculatePlatformFee(sellingPrice, feeRule);
  const feeText = productStrings.feeOf(formatMoney(feeAmount));
  const profit = calculateProfit(sellingPrice, totalCost, feeAmount);
  const profitStat = {
    label: productStrings.yourProfit,
    value: formatMoney(profit),
    valueColor: getProfitColor(profit),
  };
  const marginPrices = GUIDE_MARGIN_RATES.map((marginRate) => ({
    label: productStrings.marginOf(formatPercent(marginRate)),
    price: calculatePriceForMarginAfterFees(totalCost, marginRate, feeRule),
  }));
  const unreachableMargin = marginPrices.find(({ price }) => price === null);

  return (
    <ListCard>
      <ListItem
        title={productStrings.afterFeesOn(feeRule.platform)}
        subtitle={unreachableMargin && productStrings.unreachableMargin(unreachableMargin.label)}
        trailing={<SecondaryText>{feeText}</SecondaryText>}
        trailingAmount={formatMoney(feeAmount)}
        accessibilityDetails={[feeText]}
      />
      <StatRow
        stats={[
          ...marginPrices.map(({ label, price }) => ({
            label,
            value: price === null ? productStrings.unreachablePrice : formatMoney(price),
          })),
          ...(sellingPrice > 0 ? [profitStat] : []),
        ]}
      />
    </ListCard>
  );
}

export function PriceGuideSection({
  settings,
  totalCost,
  sellingPrice,
}: CostAndPrice & { settings: Settings }): ReactElement {
  const { formatMoney, formatNumber, formatPercent } = useFormatter();
  const marginStats = GUIDE_MARGIN_RATES.map((marginRate) => ({
    label: productStrings.marginOf(formatPercent(marginRate)),
    value: formatMoney(calculatePriceForMargin(totalCost, marginRate)),
  }));
  const suggestedStat = {
    label: productStrings.suggested(formatNumber(settings.priceMultiplier)),
    value: formatMoney(calculateSuggestedPrice(totalCost, settings.priceMultiplier)),
  };

  return (
    <Section title={productStrings.priceGuide}>
      <ListCard>
        <StatRow stats={[...marginStats, suggestedStat]} />
      </ListCard>
      {settings.feeRules.map((feeRule) => (
        <PlatformPriceCard
          key={feeRule.platform}
          feeRule={feeRule}
          totalCost={totalCost}
          sellingPrice={sellingPrice}
        />
      ))}
    </Section>
  );
}
