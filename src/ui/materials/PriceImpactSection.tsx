import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { calculatePriceImpacts, type PriceImpact } from '@/core/priceImpact';
import type { AppData, Material } from '@/core/schema';
import { materialStrings } from '@/i18n/materials';
import { useFormatter } from '@/providers/FormatterProvider';
import { selectMaterialsById } from '@/store/selectors';
import { Badge, type BadgeProps } from '@/ui/components/Badge';
import { ListCard } from '@/ui/components/Card';
import { ListItem } from '@/ui/components/ListItem';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { Section } from '@/ui/components/Section';
import { getMarginBadge } from '@/ui/products/marginBadge';

import { parsePriceFields, type MaterialFormApi } from './materialFormSchema';

const MAX_IMPACT_ROWS = 20;

function PriceImpactRow({ product, before, after, becomesLoss }: PriceImpact): ReactElement {
  const formatter = useFormatter();
  const { formatMoney, formatPercent } = formatter;
  const badge: BadgeProps = becomesLoss
    ? { tone: 'error', label: materialStrings.nowALoss }
    : getMarginBadge(after, formatter);
  const marginText =
    before.marginRate !== null &&
    after.marginRate !== null &&
    materialStrings.marginChange(formatPercent(before.marginRate), formatPercent(after.marginRate));

  return (
    <ListItem
      title={product.name}
      subtitle={materialStrings.costChange(
        formatMoney(before.totalCost),
        formatMoney(after.totalCost),
      )}
      detail={marginText ? <SecondaryText>{marginText}</SecondaryText> : null}
      trailing={<Badge {...badge} />}
      accessibilityDetails={[marginText, badge.label]}
    />
  );
}

interface PriceImpactSectionProps {
  form: MaterialFormApi;
  material: Material;
  data: AppData;
}

/** Lists the products whose cost the typed price would change. */
export function PriceImpactSection({
  form,
  material,
  data,
}: PriceImpactSectionProps): ReactElement | null {
  const formatter = useFormatter();
  const [priceText, baseQuantityText] = useWatch({
    control: form.control,
    name: ['price', 'priceBaseQuantity'],
  });
  const price = parsePriceFields(priceText, baseQuantityText, formatter);
  const impacts = price
    ? calculatePriceImpacts(material, price, data.products, selectMaterialsById(data))
    : [];
  if (impacts.length === 0) return null;

  return (
    <Section title={materialStrings.impactTitle(impacts.length)}>
      <ListCard>
        {impacts.slice(0, MAX_IMPACT_ROWS).map((impact) => (
          <PriceImpactRow key={impact.product.id} {...impact} />
        ))}
      </ListCard>
      {impacts.length > MAX_IMPACT_ROWS && (
        <SecondaryText>{materialStrings.more(impacts.length - MAX_IMPACT_ROWS)}</SecondaryText>
      )}
    </Section>
  );
}
