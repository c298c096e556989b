import Bugsnag, { type Event } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { z } from 'zod';

/** Bugsnag takes the `name` of any thrown object as its class, and a lead has one. */
const ERROR_CLASS_PATTERN = /^\w*(Error|Exception)$/;
/** Bugsnag can mistake a line of a multi-line message for a frame. Real frames are in the bundle. */
const BUNDLE_FILE_PATTERN = /\.(js)?bundle\b/;
/** The constant that `AppError`, Firebase and Expo put on their errors, such as `auth/internal-error`. */
const codedErrorSchema = z.object({ code: z.string().regex(/^[A-Za-z_/-]+$/) });

/** Error messages can quote a customer's name, number or text, so a report keeps only the class, code and stack. */
function removeCustomerData(event: Event): void {
  const { originalError } = event;
  const code = originalError instanceof Error ? codedErrorSchema.safeParse(originalError).data?.code : undefined;
  for (const [index, error] of event.errors.entries()) {
    if (!ERROR_CLASS_PATTERN.test(error.errorClass)) error.errorClass = 'Error';
    error.errorMessage = (index === 0 && code) || '';
    error.stacktrace = error.stacktrace.filter(({ file }) => BUNDLE_FILE_PATTERN.test(file));
  }
}

/** Starts Bugsnag, which also catches unhandled errors and rejections. Returns the reporter for handled ones. */
export function startCrashReports(apiKey: string): (error: unknown) => void {
  // Bugsnag subscribes to NetInfo, which on iOS would otherwise poll a Google address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    maxBreadcrumbs: 0,
    enabledBreadcrumbTypes: [],
    // Matches every metadata section. Bugsnag copies a thrown value or a cause that is not an Error into one.
    redactedKeys: [/./],
    onError: removeCustomerData,
  });
  return (error) =>
    Bugsnag.notify(error instanceof Error ? error : new Error('A value that is not an Error was thrown'));
}
