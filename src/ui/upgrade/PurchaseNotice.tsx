import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { upgradeStrings } from '@/i18n/upgrade';
import { Notice, type NoticeProps } from '@/ui/components/Notice';

import type { PurchaseFailure } from './usePurchase';

const NOTICE_STYLES: Record<PurchaseFailure, Omit<NoticeProps, 'message'>> = {
  unavailable: { icon: WifiOff, tone: 'error' },
  pending: { icon: Hourglass, tone: 'warning' },
  cancelled: { icon: Info },
  notPurchased: { icon: Info },
};

export function PurchaseNotice({ failure }: { failure: PurchaseFailure }): ReactElement {
  return <Notice message={upgradeStrings.notices[failure]} {...NOTICE_STYLES[failure]} />;
}
