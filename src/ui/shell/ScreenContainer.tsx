import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '@/ui/components/ActionBar';
import { layoutStyles, useTheme } from '@/ui/theme';

import { ToastViewport } from './ToastViewport';

export interface ScreenContainerProps {
  /** The navigation bar that covers a safe-area inset: the header at the top, or the tab bar. */
  navigationBar?: 'header' | 'tabBar' | 'none';
  /** Pinned at the bottom in an `ActionBar`. */
  actions?: ReactNode;
  children: ReactNode;
}

export function ScreenContainer({
  navigationBar = 'header',
  actions,
  children,
}: ScreenContainerProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasBottomBar = navigationBar === 'tabBar' || Boolean(actions);
  const style = {
    backgroundColor: colors.background,
    paddingTop: navigationBar === 'header' ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View testID="screen" style={[layoutStyles.fill, style]}>
      <View style={layoutStyles.fill}>
        {children}
        <ToastViewport position="bottom" inset={hasBottomBar ? 0 : insets.bottom} />
      </View>
      {actions ? <ActionBar>{actions}</ActionBar> : null}
    </View>
  );
}
