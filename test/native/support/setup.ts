import { installNativeModules } from './nativeModules';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  isRunningInExpoGo: () => false,
}));
// In development it opens a socket to the bundler.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), release: jest.fn() })),
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-widgets', () => {
  const widgetsByName = {};
  const createWidget = (name, layout) =>
    (widgetsByName[name] = { layout, updateSnapshot: jest.fn(), getTimeline: async () => [] });
  return { widgetsByName, createWidget: jest.fn(createWidget) };
});

installNativeModules();

// React Native defines it at startup, and Node.js only from version 21.
globalThis.navigator ??= {};

// No test may reach the network.
globalThis.fetch = jest.fn(async () => ({ ok: true, text: async () => '' }));
