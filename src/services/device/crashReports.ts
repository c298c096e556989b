import Bugsnag, { type Event } from '@bugsnag/expo';

/** Error messages can quote a customer's name, number or text, so a report keeps only the class and the stack. */
function removeCustomerData(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
    error.stacktrace = error.stacktrace.filter((frame) => frame.lineNumber !== undefined);
  }
  event.breadcrumbs = [];
  event.context = undefined;
  event.setUser();
  // The sections in which Bugsnag attaches a thrown value that is not an Error.
  for (const section of [
    'notify()',
    'unhandledrejection handler',
    'promise rejection tracking',
    'ErrorUtils globalHandler',
    'error cause',
  ]) {
    event.clearMetadata(section);
  }
}

/** Starts Bugsnag, which also catches unhandled errors and rejections. Returns the reporter for handled ones. */
export function startCrashReports(apiKey: string): (error: unknown) => void {
  Bugsnag.start({ apiKey, autoTrackSessions: false, enabledBreadcrumbTypes: [], onError: removeCustomerData });
  return (error) =>
    Bugsnag.notify(error instanceof Error ? error : new Error('A value that is not an Error was thrown'));
}
