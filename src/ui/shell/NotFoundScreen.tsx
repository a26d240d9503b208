import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { commonStrings } from '@/i18n/common';
import { EmptyState } from '@/ui/components/EmptyState';

import { ScrollScreen } from './ScrollScreen';

export function NotFoundScreen(): ReactElement {
  return (
    <ScrollScreen navigationBar="none">
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={commonStrings.notFoundTitle}
        message={commonStrings.notFoundMessage}
        action={{ label: commonStrings.goHome, onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
