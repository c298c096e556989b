import { registerDevMenuItems } from 'expo-dev-client';
import { createDeviceServices } from '@/services/device/deviceServices';
import { createFirebaseClients } from '@/services/device/firebaseClients';
import { startApp } from '@/startApp';
import { createEmulatorBackend, EMULATOR_OPTIONS } from '../emulatorBackend';
import { createLocalPushChannel } from '../push/localPushChannel';

const host = process.env.EXPO_PUBLIC_DEV_HOST;
if (!host) throw new Error('Start the phone bundler with `AHIZE_DEV_HOST=<LAN address> npm run dev`.');

const services = createDeviceServices(createEmulatorBackend(createFirebaseClients(EMULATOR_OPTIONS), host));
const push = createLocalPushChannel(services.push);

void registerDevMenuItems([{ name: 'Send a test alert', callback: () => push.emitTestEvent() }]);

startApp({ ...services, push, reportError: console.error });
