import { usePhoneStore } from './phoneStore';

/** Returns which full-screen call view covers the app, if any. It is also called while the phone is unlinked. */
export function useCallOverlay(): 'incoming' | 'in_call' | null {
  return usePhoneStore(({ call, isMinimized, isOverLockScreen }) => {
    if ((!call || isMinimized) && !isOverLockScreen) return null;
    return call?.leg.phase === 'incoming' ? 'incoming' : 'in_call';
  });
}

/** True while Android draws the app over its lock screen, where nothing but the call may show. */
export function useIsOverLockScreen(): boolean {
  return usePhoneStore(({ isOverLockScreen }) => isOverLockScreen);
}
