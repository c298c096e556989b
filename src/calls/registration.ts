import { extensionSchema, type ExtensionStatus } from '@/domain/directory/extension';
import { getSipAccountAction } from '@/domain/linking/actions';
import { combineCleanups } from '@/lib/combineCleanups';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getServices } from '@/services/services';
import type { SipEvent } from '@/services/sip/sipClient';
import { getSession } from '@/session/sessionStore';
import { callAction } from '@/sync/callAction';
import { updateDocument } from '@/sync/companyDatabase';
import { requestConnectionProbe, useConnectivityStore } from '@/sync/connectivity';
import { watchDocument } from '@/sync/watchDocument';
import { parseDialTarget } from './dialTarget';
import { dispatchCallEvent } from './dispatchCallEvent';
import { isLineBusy } from './machine/liveCall';
import { observePhone } from './observePhone';
import { usePhoneStore, type Registration } from './phoneStore';

const ACCOUNT_RETRY_DELAY_MS = 3_000;

function setRegistration(registration: Registration): void {
  // The SIP socket is often the first to notice that the network is gone.
  if (registration === 'unreachable' && usePhoneStore.getState().registration === 'registered')
    requestConnectionProbe();
  usePhoneStore.setState({ registration });
}

function handleSipEvent(event: SipEvent): void {
  if (!('party' in event)) return dispatchCallEvent(event);
  // Trunks send national and international forms, and a word such as `anonymous` for a withheld number.
  const number = parseDialTarget(event.party.number, getSession().company.defaultCountry)?.number ?? '';
  dispatchCallEvent({ ...event, party: { ...event.party, number } });
}

function connectToPbx(): Unsubscribe {
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function registerAccount(): Promise<void> {
    try {
      const account = await callAction(getSipAccountAction, {});
      if (isStopped) return;
      if (!account) return setRegistration('not_configured');
      const listener = { onRegistration: setRegistration, onEvent: handleSipEvent };
      usePhoneStore.setState({ sipClient: getServices().phone.connectSip(account, listener) });
    } catch (error) {
      if (isStopped) return;
      reportUnexpectedError(error);
      setRegistration('unreachable');
      retryTimer = setTimeout(registerAccount, ACCOUNT_RETRY_DELAY_MS);
    }
  }

  setRegistration('connecting');
  void registerAccount();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    usePhoneStore.getState().sipClient?.stop();
    usePhoneStore.setState({ sipClient: null });
  };
}

/** Stays registered with the current SIP account. A change of account waits for the end of the call in progress. */
export function startRegistration(): Unsubscribe {
  let accountVersion = '';
  let hasBeenOnline = false;
  const stopWatchingOutages = useConnectivityStore.subscribe(({ phase }, previousState) => {
    if (phase !== 'online') return;
    // An outage may have left the SIP socket open but dead. A slow start has not, and a call may be on its way.
    const isSocketFresh = !hasBeenOnline && usePhoneStore.getState().registration === 'registered';
    if (previousState.phase === 'offline' && !isSocketFresh) retryRegistration();
    hasBeenOnline = true;
  });
  const stopObserving = observePhone(
    ({ call, isSuspended, retryCount }, { company, user }) => {
      if (!isLineBusy(call)) accountVersion = `${company.sipUpdatedAt}/${user.extensionNumber}/${retryCount}`;
      return { accountVersion, isSuspended };
    },
    ({ isSuspended }) => {
      if (getSession().company.sipUpdatedAt === null) return setRegistration('not_configured');
      return isSuspended ? setRegistration('suspended') : connectToPbx();
    },
  );
  return combineCleanups(stopWatchingOutages, stopObserving);
}

export function retryRegistration(): void {
  usePhoneStore.setState(({ retryCount }) => ({ retryCount: retryCount + 1 }));
}

/** Keeps the extension's status equal to the registration, also after the server has marked it offline. */
export function startExtensionStatusSync(): Unsubscribe {
  const path = `extensions/${getSession().extensionId}`;
  let storedStatus: ExtensionStatus | undefined;

  function correctStatus(): void {
    const { registration } = usePhoneStore.getState();
    if (!storedStatus || registration === 'connecting') return;
    const isRegistered = registration === 'registered';
    if (isRegistered === (storedStatus === 'registered')) return;
    storedStatus = isRegistered ? 'registered' : 'offline';
    updateDocument(path, { status: storedStatus }).catch(reportUnexpectedError);
  }

  return combineCleanups(
    observePhone(({ registration }) => registration, correctStatus),
    watchDocument(path, extensionSchema, (extension) => {
      storedStatus = extension?.status;
      correctStatus();
    }),
  );
}
