import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProductsScreen } from '@/ui/products/ProductsScreen';

export default function ProductsRoute(): ReactElement {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  // The key resets the search text, which would otherwise hide rows of a newly chosen filter.
  return <ProductsScreen key={filter} filterName={filter} />;
}
