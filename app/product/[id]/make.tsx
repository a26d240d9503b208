import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProductionScreen } from '@/ui/production/ProductionScreen';
import { RecordGate } from '@/ui/shell/RecordGate';

export default function ProductionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordGate collection="products" id={id} screen={ProductionScreen} />;
}
