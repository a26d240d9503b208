import { router } from 'expo-router';

import { useFreeLimitGuard } from '@/hooks/useFreeLimitGuard';

/** Returns a handler that opens the form for a new product, or the Upgrade sheet at the limit. */
export function useNewProductAction(): () => void {
  const runWithinLimit = useFreeLimitGuard('products');
  return () => runWithinLimit(() => router.navigate('/product/new'));
}
