import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { AppProviders } from '@/providers/AppProviders';
import { seedDevice } from '@test/createTestStore';
import { createFakeAdapters } from '@test/fakes/fakeAdapters';

import { flushPendingWork } from './interactions';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// React captures a stack trace for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 12;

/** Launches the real routes on a phone that has `data` saved, under fake timers. */
export async function renderApp({
  data,
  adapters = createFakeAdapters(),
  initialUrl = '/',
  windowMetrics,
} = {}) {
  if (data) await seedDevice(adapters, data);
  Dimensions.set({ window: { ...PHONE_WINDOW, ...windowMetrics } });
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>,
  });
  await flushPendingWork();
  return { adapters };
}

/** Quits the running app and launches it again on the storage and files of `adapters`. */
export async function restartApp({ adapters, initialUrl }) {
  screen.unmount();
  await renderApp({ adapters, initialUrl });
}

// `renderRouter` leaves fake timers on, which would stall the next test's asynchronous setup.
beforeEach(() => {
  jest.useRealTimers();
});
