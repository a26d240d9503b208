import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isNumericSettingName, NumericSettingScreen } from '@/ui/settings/NumericSettingScreen';
import { NotFoundScreen } from '@/ui/shell/NotFoundScreen';

export default function NumericSettingRoute(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  return isNumericSettingName(name) ? <NumericSettingScreen name={name} /> : <NotFoundScreen />;
}
