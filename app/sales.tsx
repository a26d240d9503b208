import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SalesScreen } from '@/ui/sales/SalesScreen';

export default function SalesRoute(): ReactElement {
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  return <SalesScreen productId={productId} />;
}
