import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UpgradeScreen } from '@/ui/upgrade/UpgradeScreen';

export default function UpgradeRoute(): ReactElement {
  const { limit } = useLocalSearchParams<{ limit?: string }>();
  return <UpgradeScreen reachedLimit={limit} />;
}
