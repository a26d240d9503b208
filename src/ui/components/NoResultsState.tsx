import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { commonStrings } from '@/i18n/common';

import { EmptyState } from './EmptyState';

export function NoResultsState({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={commonStrings.noResultsTitle}
      message={commonStrings.noResultsMessage}
      action={{ label: commonStrings.showAll, variant: 'outlined', onPress: onClear }}
    />
  );
}
