import { router } from 'expo-router';
import Hammer from 'lucide-react-native/icons/hammer';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { findRecord } from '@/core/records';
import type { Product } from '@/core/schema';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import { commonStrings } from '@/i18n/common';
import { productionStrings } from '@/i18n/production';
import { productStrings } from '@/i18n/products';
import { useActions } from '@/providers/StoreProvider';
import { selectMaterialsById, selectProductPricing, selectProductSales } from '@/store/selectors';
import { Button } from '@/ui/components/Button';
import { ButtonPair } from '@/ui/components/ButtonPair';
import type { RecordScreenProps } from '@/ui/shell/RecordGate';
import { ScrollScreen } from '@/ui/shell/ScrollScreen';
import { spacing } from '@/ui/tokens';

import { CostBreakdownCard } from './CostBreakdownCard';
import { PriceGuideSection } from './PriceGuideSection';
import { ProductHeaderActions } from './ProductHeaderActions';
import { ProductHeading } from './ProductHeading';
import { ProductSalesSection } from './ProductSalesSection';

export function ProductDetailScreen({
  record: product,
  data,
}: RecordScreenProps<Product>): ReactElement {
  const actions = useActions();
  const pricing = selectProductPricing(data, product);
  const sales = selectProductSales(data, product.id);
  const deleteProduct = useConfirmedDeletion({
    title: commonStrings.deleteTitle(product.name),
    message: productStrings.deleteMessage(sales.length),
    successText: productStrings.deleted,
    performDeletion: () => actions.deleteProduct(product.id),
    onDeleted: useCloseScreen(),
  });

  const mainActions = (
    <ButtonPair
      secondary={{
        icon: Hammer,
        label: productionStrings.make,
        onPress: () => router.navigate(`/product/${product.id}/make`),
      }}
      primary={{
        variant: 'accent',
        icon: Tag,
        label: productStrings.sold,
        onPress: () => router.navigate(`/product/${product.id}/sell`),
      }}
    />
  );

  return (
    <ScrollScreen actions={mainActions}>
      <ProductHeaderActions productId={product.id} />
      <ProductHeading product={product} photo={findRecord(data.photos, product.photoId)} />
      <CostBreakdownCard
        product={product}
        pricing={pricing}
        materialsById={selectMaterialsById(data)}
      />
      <PriceGuideSection
        settings={data.settings}
        totalCost={pricing.totalCost}
        sellingPrice={product.sellingPrice}
      />
      <ProductSalesSection productId={product.id} sales={sales} />
      <Button
        variant="destructive"
        icon={Trash}
        label={productStrings.delete}
        onPress={deleteProduct}
        style={styles.deleteButton}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: spacing.md },
});
