import { isLineBusy } from './machine/liveCall';
import { usePhoneStore } from './phoneStore';

/** Returns which full-screen call view covers the app, if any. It is also called while the phone is unlinked. */
export function useCallOverlay(): 'incoming' | 'in_call' | null {
  return usePhoneStore(({ call, isMinimized, isOverLockScreen }) => {
    if (!call || (isMinimized && !isOverLockScreen)) return null;
    return call.leg.phase === 'incoming' ? 'incoming' : 'in_call';
  });
}

/** True while a call rings, dials or is connected. */
export function useIsLineBusy(): boolean {
  return usePhoneStore(({ call }) => isLineBusy(call));
}
