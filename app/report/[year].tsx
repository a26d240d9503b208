import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/ui/shell/NotFoundScreen';
import { YearReportScreen } from '@/ui/yearReport/YearReportScreen';

export default function YearReportRoute(): ReactElement {
  const { year } = useLocalSearchParams<{ year: string }>();
  return /^\d{4}$/.test(year) ? <YearReportScreen yearKey={year} /> : <NotFoundScreen />;
}
