import type { Call } from '@/domain/calls/call';
import type { AudioRoutes, MicrophonePermission } from '@/services/phone';
import type { SipClient, SipRegistration } from '@/services/sip/sipClient';
import { createScopedStore } from '@/session/scopedStore';
import type { LiveCall } from './machine/liveCall';

export type Registration = SipRegistration | 'connecting' | 'not_configured' | 'suspended';

export interface PhoneState {
  sipClient: SipClient | null;
  registration: Registration;
  /** Incremented to fetch the SIP account and register again. */
  retryCount: number;
  /** Null until the system has answered. */
  microphone: MicrophonePermission | null;
  /** True while the OS may suspend the app: an iPhone in the background, outside a call. */
  isSuspended: boolean;
  isOverLockScreen: boolean;
  isBatteryRestricted: boolean;
  call: LiveCall | null;
  /** The server's log of the call, once it has loaded. */
  callLog: Call | null;
  isMinimized: boolean;
  audioRoutes: AudioRoutes;
}

export const usePhoneStore = createScopedStore<PhoneState>(() => ({
  sipClient: null,
  registration: 'connecting',
  retryCount: 0,
  microphone: null,
  isSuspended: false,
  isOverLockScreen: false,
  isBatteryRestricted: false,
  call: null,
  callLog: null,
  isMinimized: false,
  audioRoutes: { available: ['earpiece', 'speaker'], current: 'earpiece' },
}));
