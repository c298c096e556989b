import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { AppError } from '@/domain/errors';
import { startCrashReports } from '@/services/device/crashReports';
import { flushPromises } from './support/nativeModules';

const CUSTOMER_DATA = /Ayşe|5551112233/;
const LEAD = { name: 'Ayşe', message: 'Call +905551112233', '+905551112233': true };

function createHermesError(message: string, options?: ErrorOptions) {
  const error = new TypeError(message, options);
  error.stack = `TypeError: ${message}\n    at saveLead (address at index.android.bundle:1:2345)`;
  return error;
}

async function readSentReport() {
  await flushPromises();
  expect(fetch).toHaveBeenCalledTimes(1);
  return fetch.mock.lastCall[1].body;
}

let reportError;
let reportRejection;
let netInfoConfiguration;

beforeAll(async () => {
  for (const method of ['debug', 'info', 'warn', 'log']) jest.spyOn(console, method).mockImplementation();
  ErrorUtils.setGlobalHandler(jest.fn());
  globalThis.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: ({ onUnhandled }) => (reportRejection = (reason) => onUnhandled(1, reason)),
  };
  reportError = startCrashReports('0'.repeat(32));
  netInfoConfiguration = NetInfo.configure.mock.lastCall[0];
  // A fatal error is otherwise written to a file, and sent at the next start.
  Bugsnag.addOnError((event) => void (event.attemptImmediateDelivery = true));
  await flushPromises();
});

describe.each([
  ['a handled error', (value) => reportError(value)],
  ['an uncaught error', (value) => ErrorUtils.getGlobalHandler()(value, true)],
  ['an unhandled rejection', (value) => reportRejection(value)],
])('the report of %s', (_path, throwValue) => {
  test.each([
    ['a message', createHermesError('No lead named Ayşe')],
    ['a line that looks like a frame', createHermesError('Invalid note:\n at Ayşe’s office 10:30:15')],
    ['a cause that is an Error', createHermesError('Failed', { cause: createHermesError('Ayşe') })],
    ['a cause that is an object', createHermesError('Failed', { cause: { Ayşe: '+905551112233' } })],
    ['a thrown string', 'Ayşe'],
    ['a thrown record', { phones: ['+905551112233'] }],
    ['a thrown record with a name and a message', LEAD],
  ])('has no customer data from %s', async (_source, value) => {
    throwValue(value);
    expect(await readSentReport()).not.toMatch(CUSTOMER_DATA);
  });
});

test('a report has no breadcrumbs, which would quote logs, URLs and earlier errors', async () => {
  console.log('Ayşe');
  reportError(new Error());
  expect(JSON.parse(await readSentReport()).events[0].breadcrumbs).toEqual([]);
});

test('a report keeps the class and the stack', async () => {
  reportError(createHermesError('Ayşe'));
  expect(JSON.parse(await readSentReport()).events[0].exceptions).toMatchObject([
    { errorClass: 'TypeError', stacktrace: [{ method: 'saveLead', lineNumber: 1, columnNumber: 2345 }] },
  ]);
});

test('an error’s code takes the place of its message', async () => {
  reportError(new AppError('internal', 'Ayşe'));
  expect(JSON.parse(await readSentReport()).events[0].exceptions[0].message).toBe('internal');
});

test('NetInfo polls no third-party address', () => {
  expect(netInfoConfiguration.reachabilityShouldRun()).toBe(false);
});
