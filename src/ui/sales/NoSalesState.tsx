import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { saleStrings } from '@/i18n/sales';
import { EmptyState } from '@/ui/components/EmptyState';

export function NoSalesState({ message }: { message: string }): ReactElement {
  return (
    <EmptyState
      icon={ChartColumn}
      title={saleStrings.emptyTitle}
      message={message}
      action={{
        label: saleStrings.recordFirst,
        icon: Tag,
        variant: 'accent',
        onPress: () => router.navigate('/sale/new'),
      }}
    />
  );
}
