import { combineCleanups } from '@/lib/combineCleanups';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { getServices } from '@/services/services';
import { setPresenceSuspended } from '@/session/heartbeat';
import { isLineBusy } from './machine/liveCall';
import { observePhone } from './observePhone';
import { usePhoneStore } from './phoneStore';

/** Keeps the app reachable while the agent is on shift, and takes them out of routing when the OS is about to suspend it. */
export function startReachability(): Unsubscribe {
  let isSuspendable = false;

  function updateSuspension(): void {
    const state = usePhoneStore.getState();
    const isSuspended = isSuspendable && !isLineBusy(state.call);
    if (isSuspended === state.isSuspended) return;
    usePhoneStore.setState({ isSuspended });
    setPresenceSuspended(isSuspended).catch(reportUnexpectedError);
  }

  function setSuspendable(value: boolean): void {
    isSuspendable = value;
    updateSuspension();
  }

  return combineCleanups(
    observePhone(({ call }) => isLineBusy(call), updateSuspension),
    observePhone(
      (_, { user }) => user.availability !== 'off_shift',
      (isOnShift) => (isOnShift ? getServices().phone.keepReachable(setSuspendable) : setSuspendable(false)),
    ),
  );
}
