import Bugsnag from '@bugsnag/expo';
import { expect, test, vi } from 'vitest';
import { startCrashReports } from './crashReports';

vi.mock('@bugsnag/expo', () => ({ default: { start: vi.fn(), notify: vi.fn() } }));

const CUSTOMER_TEXT = 'Ayşe Demir +905551112233';
const STACK_FRAME = { file: 'index.bundle', method: 'saveCustomer', lineNumber: 12 };

/** Returns a report that quotes a customer in every part, after the app's `onError` callback has run. */
function createFilteredReport() {
  const report = {
    // The stack parser reads the later lines of a message as frames without a line number.
    errors: [
      { errorClass: 'TypeError', errorMessage: CUSTOMER_TEXT, stacktrace: [{ file: CUSTOMER_TEXT }, STACK_FRAME] },
    ],
    breadcrumbs: [{ message: CUSTOMER_TEXT }],
    context: CUSTOMER_TEXT,
    user: { name: CUSTOMER_TEXT },
    metadata: { 'error cause': { cause: CUSTOMER_TEXT } },
    setUser: (id, email, name) => Object.assign(report, { user: { id, email, name } }),
    clearMetadata: (section) => delete report.metadata[section],
  };
  startCrashReports('api-key');
  vi.mocked(Bugsnag.start).mock.lastCall[0].onError(report);
  return report;
}

test('a crash report holds no customer data', () => {
  expect(JSON.stringify(createFilteredReport())).not.toContain(CUSTOMER_TEXT);
});

test('a crash report keeps the error class and the stack', () => {
  expect(createFilteredReport().errors).toMatchObject([{ errorClass: 'TypeError', stacktrace: [STACK_FRAME] }]);
});

test('a thrown value that is not an Error is reported without its content', () => {
  startCrashReports('api-key')({ name: CUSTOMER_TEXT });
  expect(Bugsnag.notify).toHaveBeenLastCalledWith(new Error('A value that is not an Error was thrown'));
});
