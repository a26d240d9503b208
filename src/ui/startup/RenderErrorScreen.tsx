import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { commonStrings } from '@/i18n/common';
import { recoveryStrings } from '@/i18n/recovery';
import { EmptyState } from '@/ui/components/EmptyState';
import { AppThemeProvider } from '@/ui/shell/AppThemeProvider';
import { ScrollScreen } from '@/ui/shell/ScrollScreen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppThemeProvider>
      <ScrollScreen navigationBar="none">
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={recoveryStrings.crashTitle}
          message={recoveryStrings.crashMessage}
          action={{ label: commonStrings.tryAgain, onPress: retry }}
        />
      </ScrollScreen>
    </AppThemeProvider>
  );
}
