import type { AlertContent, PushMessage } from '@/services/push';
import { createScopedStore } from '@/session/scopedStore';

interface AlertState {
  lastMessage: PushMessage;
  /** The subjects of the focused screens. */
  focusedSubjectPaths: string[];
  banner: AlertContent | null;
  /** The subject of a tapped alert, until its screen has been opened. */
  tappedSubjectPath: string | null;
}

export const useAlertStore = createScopedStore<AlertState>(() => ({
  lastMessage: { notifications: [], hasMore: false },
  focusedSubjectPaths: [],
  banner: null,
  tappedSubjectPath: null,
}));

export function hideBanner(): void {
  useAlertStore.setState({ banner: null });
}

export function handleAlertTap(subjectPath: string): void {
  useAlertStore.setState({ banner: null, tappedSubjectPath: subjectPath });
}
