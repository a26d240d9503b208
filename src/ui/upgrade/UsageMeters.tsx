import type { ReactElement } from 'react';

import { canCreateRecord, FREE_LIMITS } from '@/core/limits';
import type { AppData } from '@/core/schema';
import { upgradeStrings } from '@/i18n/upgrade';
import { MeterRow } from '@/ui/components/MeterRow';

const COLLECTIONS = ['products', 'materials'] as const;

export function UsageMeters({ data }: { data: AppData }): ReactElement[] {
  return COLLECTIONS.map((collection) => (
    <MeterRow
      key={collection}
      label={upgradeStrings.collections[collection]}
      value={upgradeStrings.usage(data[collection].length, FREE_LIMITS[collection])}
      fraction={data[collection].length / FREE_LIMITS[collection]}
      color={canCreateRecord(data, collection) ? 'chartProfit' : 'chartOther'}
    />
  ));
}
