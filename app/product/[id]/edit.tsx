import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditProductScreen } from '@/ui/productForm/EditProductScreen';
import { RecordGate } from '@/ui/shell/RecordGate';

export default function EditProductRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordGate collection="products" id={id} screen={EditProductScreen} />;
}
