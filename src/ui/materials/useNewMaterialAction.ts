import { router } from 'expo-router';

import { useFreeLimitGuard } from '@/hooks/useFreeLimitGuard';

/** Returns a handler that opens the form for a new material, or the Upgrade sheet at the limit. */
export function useNewMaterialAction(): () => void {
  const runWithinLimit = useFreeLimitGuard('materials');
  return () => runWithinLimit(() => router.navigate('/material/new'));
}
