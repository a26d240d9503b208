import { useEffect, useState, type ReactElement } from 'react';

import { commonStrings } from '@/i18n/common';
import { upgradeStrings } from '@/i18n/upgrade';
import type { BillingPriceResult } from '@/platform/types';
import { useAdapters } from '@/providers/StoreProvider';
import { Button, type ButtonProps } from '@/ui/components/Button';

import { PurchaseNotice } from './PurchaseNotice';
import { usePurchase } from './usePurchase';

/** Buy at the store's price, Restore, and the reason when either does not unlock the app. */
export function PurchaseActions(): ReactElement {
  const { billing } = useAdapters();
  const { runningOperation, failure, runOperation } = usePurchase();
  // Null while loading.
  const [priceResult, setPriceResult] = useState<BillingPriceResult | null>(null);

  useEffect(() => {
    if (priceResult === null) void billing.getPrice().then(setPriceResult);
  }, [billing, priceResult]);

  function getMainButtonProps(): ButtonProps {
    const onPress = (): Promise<void> => runOperation('buy');
    if (priceResult === null) return { label: upgradeStrings.loadingPrice, isBusy: true, onPress };
    if (priceResult.status !== 'ok')
      return { label: commonStrings.tryAgain, onPress: () => setPriceResult(null) };
    if (runningOperation === 'buy') return { label: upgradeStrings.buying, isBusy: true, onPress };
    return { label: upgradeStrings.buy(priceResult.price), onPress };
  }

  const hasPriceFailed = priceResult !== null && priceResult.status !== 'ok';
  const shownFailure = failure ?? (hasPriceFailed ? 'unavailable' : null);
  return (
    <>
      {shownFailure && <PurchaseNotice failure={shownFailure} />}
      <Button isDisabled={runningOperation === 'restore'} {...getMainButtonProps()} />
      <Button
        variant="text"
        label={upgradeStrings.restore}
        isBusy={runningOperation === 'restore'}
        isDisabled={runningOperation === 'buy'}
        onPress={() => runOperation('restore')}
      />
    </>
  );
}
