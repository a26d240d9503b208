import type { ReactElement } from 'react';

import type { CostBreakdown } from '@/core/pricing';
import { productStrings } from '@/i18n/products';
import { AddRowButton } from '@/ui/components/AddRowButton';
import { ListCard } from '@/ui/components/Card';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { Section } from '@/ui/components/Section';

import { DraftSubtotal } from './DraftPricing';

interface CostLinesSectionProps {
  title: string;
  part: keyof CostBreakdown;
  maxLineCount: number;
  addLabel: string;
  onAdd: () => void;
  children: ReactElement[];
}

/** An editable list of cost lines under its live subtotal. */
export function CostLinesSection({
  title,
  part,
  maxLineCount,
  addLabel,
  onAdd,
  children,
}: CostLinesSectionProps): ReactElement {
  const isFull = children.length >= maxLineCount;
  return (
    <Section title={title} trailing={<DraftSubtotal part={part} />}>
      <ListCard>
        {children}
        {!isFull && <AddRowButton label={addLabel} onPress={onAdd} />}
      </ListCard>
      {isFull && <SecondaryText>{productStrings.lineLimit(maxLineCount)}</SecondaryText>}
    </Section>
  );
}
