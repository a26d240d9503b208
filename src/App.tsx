import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { PlatformAdapters } from '@/platform/types';
import { AppProviders } from '@/providers/AppProviders';

// StartupGate hides the splash screen once the fonts and the data have loaded.
void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('../app');

export function App({ adapters }: { adapters: PlatformAdapters }): ReactElement {
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
