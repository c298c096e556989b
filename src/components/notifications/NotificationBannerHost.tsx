import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { minimizeCall } from '@/calls/callControls';
import { useCallOverlay } from '@/calls/useCallOverlay';
import { closeDialog } from '@/lib/dialog';
import { useAlertStore } from '@/notifications/alertStore';
import { getSubjectRoute } from '@/notifications/subjectRoute';
import { closeSheet } from '../overlays/sheet';
import { NotificationBanner } from './NotificationBanner';

/** A tap during an incoming call waits until the call has been answered or has ended. */
function useTappedAlertNavigation(isRinging: boolean): void {
  const subjectPath = useAlertStore(({ tappedSubjectPath }) => tappedSubjectPath);
  // On a cold start the router first redirects to Home, which would replace a screen opened earlier.
  const hasReachedHome = useSegments()[0] === '(linked)';

  useEffect(() => {
    if (!subjectPath || !hasReachedHome || isRinging) return;
    useAlertStore.setState({ tappedSubjectPath: null });
    const route = getSubjectRoute(subjectPath);
    if (!route) return;
    closeDialog(false);
    closeSheet();
    minimizeCall();
    router.navigate(route);
  }, [subjectPath, hasReachedHome, isRinging]);
}

/** Shows the latest alert while the app is in the foreground, and opens the subject of any tapped alert. */
export function NotificationBannerHost() {
  const banner = useAlertStore((state) => state.banner);
  const callOverlay = useCallOverlay();
  useTappedAlertNavigation(callOverlay === 'incoming');
  return banner && !callOverlay ? <NotificationBanner alert={banner} /> : null;
}
