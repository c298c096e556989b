import { noop } from 'es-toolkit';
import { translate } from '@/i18n/i18n';
import { applyTimeout } from '@/lib/timeout';
import { hideToast, showToast } from '@/lib/toast';
import { createId } from '@/services/ids';
import { getServices } from '@/services/services';
import { getSession } from '@/session/sessionStore';
import { isOffline } from '@/sync/connectivity';
import { parseDialTarget } from './dialTarget';
import { dispatchCallEvent } from './dispatchCallEvent';
import { isLineBusy } from './machine/liveCall';
import { ensureMicrophoneAccess } from './microphoneAccess';
import { usePhoneStore } from './phoneStore';

/** A call from a widget or a notification can arrive while the app is still registering. */
const REGISTRATION_TIMEOUT_MS = 10_000;

export interface CallRequest {
  /** As typed or stored: a phone number, an extension or an emergency number. */
  number: string;
  /** Shown on the call screen until the server has matched the number. */
  name?: string;
}

type Refusal =
  'invalidNumber' | 'ownExtension' | 'lineBusy' | 'offline' | 'notConfigured' | 'unregistered' | 'noDialer';

function refuseCall(refusal: Refusal): false {
  showToast(translate(`phone.refusals.${refusal}`), 'negative');
  return false;
}

function findLineRefusal(): Refusal | null {
  const { call, registration } = usePhoneStore.getState();
  if (isLineBusy(call)) return 'lineBusy';
  if (isOffline()) return 'offline';
  return registration === 'not_configured' ? 'notConfigured' : null;
}

async function waitForRegistration(): Promise<void> {
  const isPending = () => ['connecting', 'suspended'].includes(usePhoneStore.getState().registration);
  if (!isPending()) return;
  showToast(translate('phone.connectingToPbx'));
  let unsubscribe = noop;
  const settled = new Promise<void>((resolve) => {
    unsubscribe = usePhoneStore.subscribe(() => isPending() || resolve());
  });
  await applyTimeout(settled, REGISTRATION_TIMEOUT_MS).catch(noop);
  unsubscribe();
  hideToast();
}

/** The mobile network routes an emergency call by the caller's location, which a PBX does not know. */
async function openEmergencyDialer(number: string): Promise<boolean> {
  try {
    await getServices().phone.openSystemDialer(number);
    return true;
  } catch {
    return refuseCall('noDialer');
  }
}

/** Starts a call. Resolves to false, after telling the user why, when it cannot be placed. */
export async function placeCall({ number, name }: CallRequest): Promise<boolean> {
  const { company, user } = getSession();
  const target = parseDialTarget(number, company.defaultCountry);
  if (!target) return refuseCall('invalidNumber');
  if (target.kind === 'emergency') return openEmergencyDialer(target.number);
  if (target.number === user.extensionNumber) return refuseCall('ownExtension');

  if (!findLineRefusal()) {
    if (!(await ensureMicrophoneAccess())) return false;
    await waitForRegistration();
  }
  const refusal = findLineRefusal();
  if (refusal) return refuseCall(refusal);
  if (usePhoneStore.getState().registration !== 'registered') return refuseCall('unregistered');

  dispatchCallEvent({ type: 'dial', legId: createId(), number: target.number, name: name ?? null });
  return true;
}
