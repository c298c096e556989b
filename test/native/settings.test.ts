import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { SETTINGS } from './support/settings';

jest.mock('@/services/device/crashReports', () => ({ startCrashReports: jest.fn() }));
jest.mock('@/services/device/deviceServices', () => ({}));
jest.mock('@/services/device/firebaseClients', () => ({}));
jest.mock('@/services/firebase/firebaseBackend', () => ({}));
jest.mock('@/startApp', () => ({}));

test.each(Object.keys(SETTINGS))('the production entry stops with the name of a missing %s', (name) => {
  Object.assign(process.env, SETTINGS, { [name]: '' });
  jest.isolateModules(() => expect(() => jest.requireActual('../../index')).toThrow(`${name} is not set`));
});

test('.env.example lists the settings that the entry needs', () => {
  expect(Object.keys(parseEnv(readFileSync('.env.example', 'utf8'))).sort()).toEqual(Object.keys(SETTINGS).sort());
});
