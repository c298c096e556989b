import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useCallOverlay } from './useCallOverlay';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while the calling screen is focused, the app is active and no call covers it. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isCoveredByCall = useCallOverlay() !== null;
  const isAppActive = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  return isFocused && isAppActive && !isCoveredByCall;
}
