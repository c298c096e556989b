const mockKeychain = new Map<string, string>();
let mockInstallationTime: Date;

jest.mock('expo-application', () => ({ getInstallationTimeAsync: async () => mockInstallationTime }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

/** Loads the adapter as a new process of the app that was installed on `installationDate` does. */
function loadSecureStorage(installationDate: string) {
  mockInstallationTime = new Date(installationDate);
  let secureStorage;
  jest.isolateModules(() => ({ secureStorage } = jest.requireActual('@/services/device/secureStorage')));
  return secureStorage;
}

beforeEach(async () => {
  mockKeychain.clear();
  await loadSecureStorage('2027-01-04').setItem('session', 'token');
});

test('a secret survives a restart', async () => {
  expect(await loadSecureStorage('2027-01-04').getItem('session')).toBe('token');
});

test('after a reinstall, a secret is absent and leaves the Keychain', async () => {
  expect(await loadSecureStorage('2027-02-01').getItem('session')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('a removal follows the write that was requested before it', async () => {
  const secureStorage = loadSecureStorage('2027-01-04');
  await Promise.all([secureStorage.setItem('session', 'renewed'), secureStorage.removeItem('session')]);
  expect(mockKeychain.size).toBe(0);
});
