import { HOST } from './addresses';
import { PORTS, PROJECT_ID } from './ports';

// Points the Admin SDK of this process at the emulators. Import it before any module of functions/src.
Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  // Without it, Google's auth library probes the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
});
