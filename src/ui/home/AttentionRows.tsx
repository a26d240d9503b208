import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Material, Product } from '@/core/schema';
import { homeStrings } from '@/i18n/home';
import { productionStrings } from '@/i18n/production';
import { useFormatter } from '@/providers/FormatterProvider';
import { Badge } from '@/ui/components/Badge';
import { Chip } from '@/ui/components/Chip';
import { ListItem } from '@/ui/components/ListItem';
import { MaterialListItem } from '@/ui/materials/MaterialListItem';
import { formatRemainingStock } from '@/ui/materials/stockLabels';
import { RecordThumbnail } from '@/ui/photos/RecordThumbnail';
import { layoutStyles } from '@/ui/theme';
import { layout, spacing } from '@/ui/tokens';
import { useStackedLayout } from '@/ui/useStackedLayout';

export function LowStockRow({ material }: { material: Material }): ReactElement {
  const stockText = formatRemainingStock(material, useFormatter());
  return (
    <MaterialListItem
      material={material}
      trailing={<Badge tone={material.stock === 0 ? 'error' : 'warning'} label={stockText} />}
      accessibilityDetails={[stockText]}
    />
  );
}

interface SoldOutRowProps {
  product: Product;
  monthSaleCount: number;
}

export function SoldOutRow({ product, monthSaleCount }: SoldOutRowProps): ReactElement {
  const isStacked = useStackedLayout();
  return (
    <View style={!isStacked && styles.row}>
      <View style={!isStacked && layoutStyles.fill}>
        <ListItem
          leading={<RecordThumbnail record={product} />}
          title={product.name}
          subtitle={homeStrings.soldThisMonth(monthSaleCount)}
          onPress={() => router.navigate(`/product/${product.id}`)}
        />
      </View>
      <View style={isStacked ? styles.stackedAction : styles.action}>
        <Chip
          label={productionStrings.make}
          accessibilityLabel={productionStrings.makeProduct(product.name)}
          onPress={() => router.navigate(`/product/${product.id}/make`)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { justifyContent: 'center', paddingRight: layout.rowPadding },
  stackedAction: { paddingHorizontal: layout.rowPadding, paddingBottom: spacing.md },
});
