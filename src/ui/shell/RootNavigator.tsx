import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { usePurchaseSync } from '@/hooks/usePurchaseSync';
import { commonStrings } from '@/i18n/common';
import { screenTitles } from '@/i18n/screenTitles';
import { HeaderButton } from '@/ui/components/HeaderButton';
import { IconButton } from '@/ui/components/IconButton';
import { useTheme } from '@/ui/theme';
import { ANIMATION_DURATION_MS } from '@/ui/tokens';
import { typography } from '@/ui/typography';

function CancelButton(): ReactElement {
  const closeScreen = useCloseScreen();
  if (Platform.OS === 'android') {
    return <IconButton icon={X} label={commonStrings.cancel} onPress={closeScreen} />;
  }
  return <HeaderButton label={commonStrings.cancel} onPress={closeScreen} />;
}

function getModalOptions(title: string): NativeStackNavigationOptions {
  return { title, presentation: 'modal', headerLeft: () => <CancelButton /> };
}

const OVERLAY_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: ANIMATION_DURATION_MS,
  headerShown: false,
  contentStyle: { backgroundColor: 'transparent' },
};

export function RootNavigator(): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography.sectionTitle;
  usePurchaseSync();

  return (
    <Stack
      screenOptions={{
        title: '',
        headerShadowVisible: false,
        headerTitleAlign: 'center',
        headerTitleStyle: { fontFamily, fontSize },
        headerTintColor: colors.textPrimary,
        headerBackButtonDisplayMode: 'minimal',
      }}
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false, title: commonStrings.appName }} />
      <Stack.Screen name="product/[id]/index" />
      <Stack.Screen name="sales" options={{ title: screenTitles.sales }} />
      <Stack.Screen name="dashboard" options={{ title: screenTitles.dashboard }} />
      <Stack.Screen name="report/[year]" options={{ title: screenTitles.yearReport }} />
      <Stack.Screen name="expenses" options={{ title: screenTitles.expenses }} />
      <Stack.Screen name="settings/index" options={{ title: screenTitles.settings }} />
      <Stack.Screen name="settings/currency" options={{ title: screenTitles.currency }} />
      <Stack.Screen name="settings/fees" options={{ title: screenTitles.fees }} />
      <Stack.Screen name="settings/backup" options={{ title: screenTitles.backup }} />
      <Stack.Screen name="settings/privacy" options={{ title: screenTitles.privacy }} />

      <Stack.Screen name="material/new" options={getModalOptions(screenTitles.newMaterial)} />
      <Stack.Screen
        name="material/[id]/edit"
        options={getModalOptions(screenTitles.editMaterial)}
      />
      <Stack.Screen name="material/select" options={getModalOptions(screenTitles.selectMaterial)} />
      <Stack.Screen name="product/new" options={getModalOptions(screenTitles.newProduct)} />
      <Stack.Screen name="product/[id]/edit" options={getModalOptions(screenTitles.editProduct)} />
      <Stack.Screen name="sale/new" options={getModalOptions(screenTitles.newSale)} />
      <Stack.Screen name="sale/[id]/edit" options={getModalOptions(screenTitles.editSale)} />
      <Stack.Screen name="expense/new" options={getModalOptions(screenTitles.newExpense)} />
      <Stack.Screen name="expense/[id]/edit" options={getModalOptions(screenTitles.editExpense)} />
      <Stack.Screen name="settings/fee-rule" options={getModalOptions(screenTitles.feeRule)} />

      <Stack.Screen name="product/[id]/sell" options={OVERLAY_OPTIONS} />
      <Stack.Screen name="product/[id]/make" options={OVERLAY_OPTIONS} />
      <Stack.Screen name="material/[id]/restock" options={OVERLAY_OPTIONS} />
      <Stack.Screen name="settings/edit/[name]" options={OVERLAY_OPTIONS} />
      <Stack.Screen name="settings/export-sales" options={OVERLAY_OPTIONS} />
      <Stack.Screen name="upgrade" options={OVERLAY_OPTIONS} />
      <Stack.Screen name="photo" options={OVERLAY_OPTIONS} />
    </Stack>
  );
}
