import { View } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's testing library substitutes this module for Reanimated, so the additions go here.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  ...jest.requireActual('./reanimatedMockAdditions'),
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The bottom sheet warns when its scroll view has no native view tag.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

/** Jest has no layout. With this size for every view, a virtualized list renders its first rows. */
const VIEW_SIZE = { width: 390, height: 72 };

View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
  onSuccess(0, 0, VIEW_SIZE.width, VIEW_SIZE.height),
);
