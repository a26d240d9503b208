import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, DeviceEventEmitter } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { dispatchEvent, flushPendingWork } from './interactions';
import { queryDialog } from './queries';

const appStateListeners = new Set();

AppState.addEventListener.mockImplementation((_eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export async function returnToForeground() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await flushPendingWork();
}

/** Android sends Back to an open Modal, and to the BackHandler listeners otherwise. */
export async function pressAndroidBack() {
  const dialog = queryDialog();
  if (dialog) return dispatchEvent(dialog, 'requestClose');
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  return flushPendingWork();
}

export function reportSafeAreaInsets({ top, bottom }) {
  const [nativeProvider] = screen.UNSAFE_getByType(SafeAreaProvider).children;
  return dispatchEvent(nativeProvider, 'insetsChange', {
    nativeEvent: { insets: { top, bottom, left: 0, right: 0 } },
  });
}

/** Stands in for the native header's back button and the iOS swipe, which Jest does not render. */
export async function navigateBack() {
  act(() => router.back());
  await flushPendingWork();
}
