import { AppState, NativeModules, Platform } from 'react-native';

/** Stands in for a library's native half, so that its JavaScript half, with its validation, runs for real. */
function createNativeModule(implementations = {}) {
  return new Proxy(
    {},
    {
      get: (methods, name) =>
        name === 'then' ? undefined : (methods[name] ??= jest.fn(implementations[name] ?? (async () => undefined))),
    },
  );
}

export const inCallManager = createNativeModule();
export const webRtc = createNativeModule();
export const callKeep = createNativeModule();
export const notifyKit = createNativeModule({ getConstants: () => ({ ANDROID_API_LEVEL: 35 }) });
export const androidWidget = createNativeModule({ getWidgetInfo: async () => [{ widgetId: 1 }] });

// jest-expo copies an Expo module's own properties, so these list their methods.
export const deviceModule = {
  isDeviceLocked: jest.fn(() => false),
  setWakeLockHeld: jest.fn(),
  setShowWhenLocked: jest.fn(),
  requestUnlock: jest.fn(),
};
const EXPO_MODULES = {
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => ({ status: 'granted' }) },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => null,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  ExpoNetwork: {},
  ExpoSecureStore: {
    getValueWithKeyAsync: async () => null,
    getValueWithKeySync: () => null,
    setValueWithKeySync: jest.fn(),
  },
};

/** Each platform gets only the modules that it links, so loading the other platform's library fails. */
export function installNativeModules() {
  Object.assign(globalThis.expo.modules, EXPO_MODULES);
  Object.assign(NativeModules, { InCallManager: inCallManager, WebRTCModule: webRtc });
  if (Platform.OS === 'ios') {
    NativeModules.RNCallKeep = callKeep;
    return;
  }
  globalThis.expo.modules.AhizeDevice = deviceModule;
  Object.assign(NativeModules, {
    NotifeeApiModule: notifyKit,
    AndroidWidget: androidWidget,
    RNCTimePicker: createNativeModule(),
    RNCDatePicker: createNativeModule(),
    RNCMaterialDatePicker: createNativeModule(),
    RNCMaterialTimePicker: createNativeModule(),
  });
}

export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Notifies the listeners that were added during the current test. */
export async function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  for (const [type, listener] of AppState.addEventListener.mock.calls) if (type === 'change') listener(state);
  await flushPromises();
}
