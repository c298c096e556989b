import { router, type Href } from 'expo-router';
import { showErrorToast } from '@/lib/toast';
import { createId } from '@/services/ids';
import type { AudioRoute } from '@/services/phone';
import { getServices } from '@/services/services';
import { dispatchCallEvent } from './dispatchCallEvent';
import { usePhoneStore } from './phoneStore';

const PRIVATE_ROUTES_BY_PREFERENCE: readonly AudioRoute[] = ['bluetooth', 'wired', 'earpiece'];

export const answerCall = () => dispatchCallEvent({ type: 'answer' });
export const endCall = () => dispatchCallEvent({ type: 'hangUp' });
export const setCallHeld = (isHeld: boolean) => dispatchCallEvent({ type: 'setHeld', isHeld });
export const setCallMuted = (isMuted: boolean) => dispatchCallEvent({ type: 'setMuted', isMuted });
export const sendTones = (tones: string) => dispatchCallEvent({ type: 'sendTones', tones });
export const cancelTransfer = () => dispatchCallEvent({ type: 'cancelTransfer' });
export const completeTransfer = () => dispatchCallEvent({ type: 'completeTransfer' });
export const minimizeCall = () => usePhoneStore.setState({ isMinimized: true });
export const expandCall = () => usePhoneStore.setState({ isMinimized: false });

export function startTransfer(extensionNumber: string, name: string): void {
  dispatchCallEvent({ type: 'startTransfer', legId: createId(), number: extensionNumber, name });
}

/** Opens a screen of the app, with the call in its bar. */
export function openDuringCall(href: Href): void {
  minimizeCall();
  router.push(href);
}

export function openCustomerForm(phone: string): void {
  openDuringCall({ pathname: '/customer-form', params: { phone } });
}

export function selectAudioRoute(route: AudioRoute): void {
  getServices().phone.audio.selectRoute(route).catch(showErrorToast);
}

/** Returns the route that turning the speaker off selects. A tablet without a headset has none. */
export function findPrivateRoute(available: readonly AudioRoute[]): AudioRoute | undefined {
  return PRIVATE_ROUTES_BY_PREFERENCE.find((route) => available.includes(route));
}

export async function requestUnlock(): Promise<void> {
  const isUnlocked = await getServices().phone.lockScreen?.requestUnlock().catch(showErrorToast);
  if (isUnlocked) usePhoneStore.setState({ isOverLockScreen: false });
}
