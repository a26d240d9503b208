import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { IsDarkContext, useTheme } from '@/ui/theme';
import { typography } from '@/ui/typography';

const TITLE_FONT = {
  fontFamily: typography.sectionTitle.fontFamily,
  fontWeight: 'normal',
} as const;

/** Applies the app's colors and font to the native headers, the status bar and the root view. */
function NavigationThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { colors, isDark } = useTheme();

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors]);

  const theme = useMemo(
    (): Theme => ({
      dark: isDark,
      fonts: { ...DefaultTheme.fonts, medium: TITLE_FONT, bold: TITLE_FONT },
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.textPrimary,
        border: colors.divider,
        notification: colors.error,
      },
    }),
    [colors, isDark],
  );

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}

/** Follows the phone's light or dark scheme. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <IsDarkContext value={useColorScheme() === 'dark'}>
      <NavigationThemeProvider>{children}</NavigationThemeProvider>
    </IsDarkContext>
  );
}
