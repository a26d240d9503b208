import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo, Product } from '@/core/schema';
import { photoStrings } from '@/i18n/photos';
import { productStrings } from '@/i18n/products';
import { useFormatter } from '@/providers/FormatterProvider';
import { PriceTag } from '@/ui/components/PriceTag';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { SplitRow } from '@/ui/components/SplitRow';
import { ThemedText } from '@/ui/components/ThemedText';
import { Touchable } from '@/ui/components/Touchable';
import { openPhotoViewer } from '@/ui/photos/openPhotoViewer';
import { RecordThumbnail } from '@/ui/photos/RecordThumbnail';
import { layoutStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

interface ProductHeadingProps {
  product: Product;
  photo: Photo | undefined;
}

export function ProductHeading({ product, photo }: ProductHeadingProps): ReactElement {
  const priceText = useFormatter().formatMoney(product.sellingPrice);
  const thumbnail = <RecordThumbnail record={product} size={72} />;
  const priceTag = (
    <View accessible aria-label={productStrings.priceOf(priceText)} style={styles.price}>
      <PriceTag text={priceText} isLarge />
    </View>
  );

  return (
    <View style={styles.heading}>
      {photo ? (
        <Touchable aria-label={photoStrings.view(1)} onPress={() => openPhotoViewer(photo)}>
          {thumbnail}
        </Touchable>
      ) : (
        thumbnail
      )}
      <View style={layoutStyles.fill}>
        <SplitRow trailing={product.sellingPrice > 0 && priceTag}>
          <ThemedText variant="detailTitle" role="heading">
            {product.name}
          </ThemedText>
          <SecondaryText color={product.finishedStock === 0 ? 'warning' : 'textSecondary'}>
            {productStrings.stockLevel(product.finishedStock)}
          </SecondaryText>
        </SplitRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  price: { maxWidth: '100%' },
});
