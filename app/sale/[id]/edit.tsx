import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditSaleScreen } from '@/ui/sales/EditSaleScreen';
import { RecordGate } from '@/ui/shell/RecordGate';

export default function EditSaleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordGate collection="sales" id={id} screen={EditSaleScreen} />;
}
