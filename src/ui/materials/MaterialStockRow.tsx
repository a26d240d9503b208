import { memo, type ReactElement } from 'react';

import type { Material } from '@/core/schema';
import { materialStrings } from '@/i18n/materials';
import { useFormatter } from '@/providers/FormatterProvider';
import { Badge } from '@/ui/components/Badge';
import { ThemedText } from '@/ui/components/ThemedText';

import { MaterialListItem } from './MaterialListItem';

interface MaterialStockRowProps {
  material: Material;
  isLow: boolean;
}

export const MaterialStockRow = memo(function MaterialStockRow({
  material,
  isLow,
}: MaterialStockRowProps): ReactElement {
  const stockText = useFormatter().formatQuantity(material.stock, material.unitLabel);
  return (
    <MaterialListItem
      material={material}
      accessibilityDetails={[
        materialStrings.stockLevel(stockText),
        isLow && materialStrings.lowStock,
      ]}
      trailing={
        <>
          <ThemedText variant="rowTitle" isTabular>
            {stockText}
          </ThemedText>
          {isLow && <Badge tone="warning" label={materialStrings.lowStock} />}
        </>
      }
    />
  );
});
