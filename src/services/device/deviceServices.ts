import { getRandomBytes } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { Linking } from 'react-native';
import type { Backend } from '../backend';
import type { Services } from '../services';
import { asyncStorage } from './asyncStorage';
import { DateTimePicker } from './DateTimePicker';
import { createDeviceFiles } from './files/deviceFiles';
import { createDevicePhone } from './phone/devicePhone';
import { createDevicePush } from './push/devicePush';
import { secureStorage } from './secureStorage';
import { createDeviceWidgets } from './widgets/deviceWidgets';

/** The real iOS and Android adapters. */
export function createDeviceServices(backend: Backend): Omit<Services, 'reportError'> {
  return {
    backend,
    storage: asyncStorage,
    secretStorage: secureStorage,
    phone: createDevicePhone(),
    files: createDeviceFiles(),
    push: createDevicePush(backend),
    widgets: createDeviceWidgets(),
    DateTimePicker,
    watchNetwork(onChange) {
      const subscription = addNetworkStateListener(({ isConnected }) => onChange(isConnected !== false));
      return () => subscription.remove();
    },
    openSystemSettings: () => Linking.openSettings(),
    getRandomBytes,
  };
}
