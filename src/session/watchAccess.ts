import { isEqual } from 'es-toolkit';
import { getErrorCode } from '@/domain/errors';
import { accessSchema } from '@/domain/linking/access';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getServices } from '@/services/services';
import { reportServerReachability } from '@/sync/connectivity';
import { getSession } from './sessionStore';

const ACCESS_RETRY_DELAY_MS = 5_000;

interface AccessListener {
  /** The server's record differs from the session's. After a rejection it is called again. */
  onChanged(): Promise<void>;
  onRefused(): Promise<void>;
}

/** Listens to `access/{uid}`, which the rules let only the current device read. */
export function watchAccess({ onChanged, onRefused }: AccessListener): Unsubscribe {
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe();

  function handleError(error: unknown): void {
    if (isStopped) return;
    if (['forbidden', 'unauthenticated'].includes(getErrorCode(error))) {
      onRefused().catch(reportUnexpectedError);
      return;
    }
    reportUnexpectedError(error);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      unsubscribe();
      unsubscribe = subscribe();
    }, ACCESS_RETRY_DELAY_MS);
  }

  function subscribe(): Unsubscribe {
    return getServices().backend.database.watchDocument(`access/${getSession().uid}`, {
      onSnapshot(document, isFromCache) {
        reportServerReachability(!isFromCache);
        const isCurrent = isEqual(accessSchema.safeParse(document?.fields).data, getSession().access);
        if (!isFromCache && !isCurrent) onChanged().catch(handleError);
      },
      onError: handleError,
    });
  }

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
