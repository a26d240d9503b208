import Check from 'lucide-react-native/icons/check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';

import { FREE_LIMITS } from '@/core/limits';
import { useAppData } from '@/hooks/useAppData';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { upgradeStrings } from '@/i18n/upgrade';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { IconTile } from '@/ui/components/IconTile';
import { Notice } from '@/ui/components/Notice';
import { ThemedText } from '@/ui/components/ThemedText';
import { SheetScreen } from '@/ui/shell/SheetScreen';

import { PurchaseActions } from './PurchaseActions';
import { UsageMeters } from './UsageMeters';

function getOfferText(reachedLimit: string | undefined): string {
  if (reachedLimit !== 'materials' && reachedLimit !== 'products') return upgradeStrings.offer;
  return `${upgradeStrings.limitReached(FREE_LIMITS[reachedLimit], reachedLimit)} ${upgradeStrings.offer}`;
}

/** `reachedLimit` names the collection whose limit opened the sheet. */
export function UpgradeScreen({ reachedLimit }: { reachedLimit?: string }): ReactElement {
  const data = useAppData();
  const closeScreen = useCloseScreen();
  const icon = <IconTile icon={InfinityIcon} iconColor="accent" />;

  if (data.settings.proUnlocked) {
    return (
      <SheetScreen
        title={upgradeStrings.unlockedTitle}
        leading={icon}
        actions={<Button label={upgradeStrings.continue} onPress={closeScreen} />}
      >
        <Notice icon={Check} tone="success" message={upgradeStrings.unlockedMessage} />
      </SheetScreen>
    );
  }
  return (
    <SheetScreen title={upgradeStrings.title} leading={icon} actions={<PurchaseActions />}>
      <ThemedText color="textSecondary">{getOfferText(reachedLimit)}</ThemedText>
      <Card>
        <UsageMeters data={data} />
      </Card>
      <Notice icon={Check} tone="success" message={upgradeStrings.freeFeatures} />
    </SheetScreen>
  );
}
