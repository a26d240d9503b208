import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProductsScreen } from '@/ui/products/ProductsScreen';

export default function ProductsRoute(): ReactElement {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return <ProductsScreen filterName={filter} />;
}
