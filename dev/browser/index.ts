import { initializeApp } from 'firebase/app';
import { browserSessionPersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { enableScreens } from 'react-native-screens';
import { FUNCTIONS_REGION } from '@/domain/action';
import { showToast } from '@/lib/toast';
import { startApp } from '@/startApp';
import { createEmulatorBackend, EMULATOR_OPTIONS } from '../emulatorBackend';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { suppressClicksAfterDrags } from './dragClicks';
import { createBrowserFiles } from './files/browserFiles';
import { createBrowserPhone } from './phone/browserPhone';
import { createBrowserPush } from './push/browserPush';
import { serveQrDecoderLocally } from './qrDecoder';
import { tabSecretStorage, tabStorage } from './tabStorage';
import { skipVibrationUntilFirstTap } from './vibration';
import { createBrowserWidgets } from './widgets/browserWidgets';
import './page.css';

// A browser allows six connections a host and each tab's Firestore holds two, so every tab gets its own loopback name.
const host = process.env.EXPO_PUBLIC_DEV_HOST || `tab-${crypto.randomUUID().slice(0, 8)}.localhost`;

const app = initializeApp(EMULATOR_OPTIONS);
const auth = initializeAuth(app, { persistence: browserSessionPersistence });
const backend = createEmulatorBackend({ auth, functions: getFunctions(app, FUNCTIONS_REGION) }, host);

// Detaches the inactive tabs, which is the default only on a phone.
enableScreens();
serveQrDecoderLocally();
skipVibrationUntilFirstTap();
suppressClicksAfterDrags();

startApp({
  backend,
  storage: tabStorage,
  secretStorage: tabSecretStorage,
  phone: createBrowserPhone(),
  files: createBrowserFiles(),
  push: createBrowserPush(backend),
  widgets: createBrowserWidgets(),
  DateTimePicker: BrowserDateTimePicker,
  watchNetwork(onChange) {
    const controller = new AbortController();
    for (const type of ['online', 'offline'])
      window.addEventListener(type, () => onChange(type === 'online'), { signal: controller.signal });
    return () => controller.abort();
  },
  openSystemSettings: async () => showToast('In a browser, change this site’s permissions from the address bar.'),
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  reportError: console.error,
});
