import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { AppState } from 'react-native';
import { createDeviceServices } from '@/services/device/deviceServices';
import { startApp } from '@/startApp';
import { createStrictSecureStore } from '@test/doubles/strictSecureStore';

const ACCESS = { companyId: 'acme', userId: 'deniz', deviceId: 'device', role: 'manager', departmentIds: ['sales'] };
const SESSION = {
  uid: 'uid',
  access: ACCESS,
  extensionId: 'extension',
  company: {
    id: 'acme',
    name: 'Acme',
    defaultCountry: 'TR',
    timeZone: 'Europe/Istanbul',
    language: 'en',
    mailEnabled: false,
    sipUpdatedAt: 1,
  },
  user: {
    id: 'deniz',
    name: 'Deniz Arslan',
    sortName: 'deniz arslan',
    email: 'deniz@acme.example',
    role: ACCESS.role,
    departmentIds: ACCESS.departmentIds,
    language: 'en',
    deleted: false,
    extensionNumber: '101',
    availability: 'available',
    notificationSettings: { calls: true, chats: true, leads: true, team: true },
    favoriteIds: [],
    isOnline: true,
    hasMicrophone: true,
  },
};

function emitSnapshot(listener, value) {
  queueMicrotask(() => listener.onSnapshot(value, false));
  return jest.fn();
}

/** A reachable server that holds no records. */
function createEmptyBackend() {
  return {
    database: {
      watchDocument: (path, listener) => emitSnapshot(listener, path === 'access/uid' ? { fields: ACCESS } : null),
      watchQuery: (_query, _range, listener) => emitSnapshot(listener, []),
      fetchQuery: async () => [],
      fetchDocument: async () => null,
      setDocument: async () => undefined,
      updateDocument: async () => undefined,
    },
    async callFunction(_name, { action }) {
      if (action === 'getServerTime') return Date.now();
      if (action !== 'getSipAccount') return null;
      return { url: 'wss://pbx.example', domain: 'pbx.example', extensionNumber: '101', password: 'password' };
    },
    signOut: async () => undefined,
  };
}

/** Starts the app, linked, on the platform's real adapters. Only the server and the SIP client are replaced. */
export async function renderLinkedApp() {
  const services = {
    ...createDeviceServices(createEmptyBackend()),
    secretStorage: createStrictSecureStore(),
    reportError: jest.fn(),
  };
  const sipClient = { answer: jest.fn(), end: jest.fn(), setMedia: jest.fn(), stop: jest.fn() };
  const connectSip = jest.spyOn(services.phone, 'connectSip').mockReturnValue(sipClient);
  await services.secretStorage.setItem('ahize-session-v1', JSON.stringify(SESSION));
  AppState.currentState = 'active';
  startApp(services);

  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
  await screen.findByRole('tab', { name: /Calls/ }, { timeout: 60_000 });
  await waitFor(() => expect(connectSip).toHaveBeenCalled(), { timeout: 10_000 });
  return { reportError: services.reportError, sipClient, sipListener: connectSip.mock.lastCall[1] };
}
