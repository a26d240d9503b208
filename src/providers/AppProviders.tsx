import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DialogProvider } from './DialogProvider';
import { FormatterProvider } from './FormatterProvider';
import { MaterialRequestProvider } from './MaterialRequestProvider';
import { StoreProvider, type StoreProviderProps } from './StoreProvider';
import { ToastProvider } from './ToastProvider';
import { TodayProvider } from './TodayProvider';

export function AppProviders({ adapters, children }: StoreProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StoreProvider adapters={adapters}>
          <FormatterProvider>
            <TodayProvider>
              <ToastProvider>
                <DialogProvider>
                  <MaterialRequestProvider>{children}</MaterialRequestProvider>
                </DialogProvider>
              </ToastProvider>
            </TodayProvider>
          </FormatterProvider>
        </StoreProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
