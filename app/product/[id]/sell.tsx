import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordSaleScreen } from '@/ui/sales/RecordSaleScreen';
import { RecordGate } from '@/ui/shell/RecordGate';

export default function RecordSaleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordGate collection="products" id={id} screen={RecordSaleScreen} />;
}
