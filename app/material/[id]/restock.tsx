import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RestockScreen } from '@/ui/restock/RestockScreen';
import { RecordGate } from '@/ui/shell/RecordGate';

export default function RestockRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordGate collection="materials" id={id} screen={RestockScreen} />;
}
