import { without } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useCallOverlay } from '@/calls/useCallOverlay';
import { clearVisibleAlerts } from './alertDelivery';
import { useAlertStore } from './alertStore';

/**
 * Declares that the calling screen shows the document at `subjectPath`, such as `chats/{id}`. While the screen is
 * focused and the app is active, the user's alerts about that document are cleared instead of shown.
 */
export function useSubjectOnScreen(subjectPath: string | null): void {
  const isFocused = useIsFocused();
  const isCoveredByCall = useCallOverlay() !== null;

  useEffect(() => {
    if (!subjectPath || !isFocused || isCoveredByCall) return;
    useAlertStore.setState((state) => ({ focusedSubjectPaths: [...state.focusedSubjectPaths, subjectPath] }));
    clearVisibleAlerts();
    return () =>
      useAlertStore.setState((state) => ({ focusedSubjectPaths: without(state.focusedSubjectPaths, subjectPath) }));
  }, [subjectPath, isFocused, isCoveredByCall]);
}
