import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useStoreSelector } from '@/providers/StoreProvider';
import { AppThemeProvider } from '@/ui/shell/AppThemeProvider';
import { DialogViewport } from '@/ui/shell/DialogViewport';
import { RootNavigator } from '@/ui/shell/RootNavigator';
import { fontAssets } from '@/ui/typography';

import { LoadFailureScreen } from './LoadFailureScreen';

/** Keeps the splash screen until the fonts and data load. No screen mounts over unreadable data. */
export function StartupGate(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const loadStatus = useStoreSelector((state) => state.loadStatus);
  const isStarting = loadStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  if (isStarting) return null;
  return (
    <AppThemeProvider>
      {loadStatus === 'ready' ? <RootNavigator /> : <LoadFailureScreen />}
      <DialogViewport />
    </AppThemeProvider>
  );
}
