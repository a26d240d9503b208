import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditMaterialScreen } from '@/ui/materials/EditMaterialScreen';
import { RecordGate } from '@/ui/shell/RecordGate';

export default function EditMaterialRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordGate collection="materials" id={id} screen={EditMaterialScreen} />;
}
