import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { hasRecords } from '@/core/appData';
import { getMonthKey } from '@/core/dates';
import { useAppData } from '@/hooks/useAppData';
import { commonStrings } from '@/i18n/common';
import { formatMonthName } from '@/i18n/dateFormat';
import { screenTitles } from '@/i18n/screenTitles';
import { useTodayKey } from '@/providers/TodayProvider';
import { IconButton } from '@/ui/components/IconButton';
import { ScreenHeader } from '@/ui/components/ScreenHeader';
import { ScrollScreen } from '@/ui/shell/ScrollScreen';

import { FirstRunContent } from './FirstRunContent';
import { OverviewContent } from './OverviewContent';

export function HomeScreen(): ReactElement {
  const data = useAppData();
  const monthName = formatMonthName(getMonthKey(useTodayKey()));
  const isFirstRun = !hasRecords(data);

  const header = (
    <ScreenHeader
      title={isFirstRun ? commonStrings.appName : monthName}
      action={
        <IconButton
          icon={Settings}
          variant="outlined"
          label={screenTitles.settings}
          onPress={() => router.navigate('/settings')}
        />
      }
    />
  );

  return (
    <ScrollScreen navigationBar="tabBar" header={header}>
      {isFirstRun ? <FirstRunContent data={data} /> : <OverviewContent data={data} />}
    </ScrollScreen>
  );
}
