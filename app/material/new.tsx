import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewMaterialScreen } from '@/ui/materials/NewMaterialScreen';

export default function NewMaterialRoute(): ReactElement {
  const { name = '', source } = useLocalSearchParams<{ name?: string; source?: string }>();
  return <NewMaterialScreen initialName={name} isFromPicker={source === 'picker'} />;
}
