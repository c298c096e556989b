import type { Language } from '@/domain/fields';
import type { Unsubscribe } from './backend';
import type { ConnectSip } from './sip/sipClient';

/** `undetermined` means that the system would still show its prompt. */
export type MicrophonePermission = 'granted' | 'undetermined' | 'denied';

export interface Microphone {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
}

export type AudioRoute = 'earpiece' | 'speaker' | 'wired' | 'bluetooth';

export interface AudioRoutes {
  available: readonly AudioRoute[];
  /** The route in use, as the system reports it, which is not always the last one selected. */
  current: AudioRoute;
}

/**
 * `ringtone` rings and vibrates, unless the system's call UI does. `ringback` is `call` plus the ringback tone.
 * `call` holds the voice audio session, and the proximity sensor while the route is the earpiece.
 */
export type AudioMode = 'idle' | 'ringtone' | 'ringback' | 'call';

export interface CallAudio {
  /** Called with `idle` when a session starts, then whenever the mode changes. `idle` forgets the selected route. */
  setMode(mode: AudioMode): void;
  selectRoute(route: AudioRoute): Promise<void>;
  /** Reports the routes when a call starts, after `selectRoute`, and when a headset is plugged in or unplugged. */
  watchRoutes(onChange: (routes: AudioRoutes) => void): Unsubscribe;
}

/** A transfer's consultation is not shown: the system sees one call that is not held. */
export interface SystemCall {
  /** A lowercase UUID, constant for the whole call. */
  id: string;
  /** An incoming call goes from `ringing` to `connected`, and an outgoing one from `dialing`. */
  phase: 'ringing' | 'dialing' | 'connected';
  /** Translated and never empty. */
  title: string;
  /** Empty when withheld. */
  number: string;
  isMuted: boolean;
  isHeld: boolean;
}

/** Commands are idempotent, so an adapter may pass on the system's echo of a change that `showCall` made. */
export type SystemCallCommand =
  | { type: 'answer' }
  | { type: 'hangUp' }
  | { type: 'setMuted'; isMuted: boolean }
  | { type: 'setHeld'; isHeld: boolean }
  | { type: 'sendTones'; tones: string };

/** CallKit on iOS. On Android, the full-screen ring and the call's foreground service. */
export interface SystemCallUi {
  /** Called whenever a field changes, and with null when a session starts and between any two calls. */
  showCall(call: SystemCall | null): void;
  /** The app ignores a command whose `callId` is not the current `SystemCall.id`. */
  watchCommands(onCommand: (callId: string, command: SystemCallCommand) => void): Unsubscribe;
}

export interface LockScreen {
  /** Reports, at once and on each change, whether the app is over the lock screen, where it hides all CRM data. */
  watchLock(onChange: (isLocked: boolean) => void): Unsubscribe;
  /** Shows the system's unlock prompt. Resolves to true once the device is unlocked. */
  requestUnlock(): Promise<boolean>;
}

export interface BatteryOptimization {
  /** Reports, at once and on each return to the foreground, whether the system may cut the idle app off the network. */
  watchRestriction(onChange: (isRestricted: boolean) => void): Unsubscribe;
  /** Opens the system screen in which the user exempts the app. */
  openSettings(): Promise<void>;
}

export interface Speech {
  speak(text: string, language: Language): void;
  stop(): Promise<void>;
}

export interface PhoneServices {
  connectSip: ConnectSip;
  microphone: Microphone;
  audio: CallAudio;
  systemCalls: SystemCallUi;
  /** Null where the app is never drawn over the lock screen. */
  lockScreen: LockScreen | null;
  /** Null where the user cannot exempt an app from power saving. */
  batteryOptimization: BatteryOptimization | null;
  speech: Speech;
  /**
   * Keeps the app reachable in the background until unsubscribed; it is held while the agent is on shift.
   * Android runs a foreground service. iOS has no equivalent, and reports instead when the app enters and leaves the
   * background, where it is suspended unless a call is in progress.
   */
  keepReachable(onSuspendableChange: (isSuspendable: boolean) => void): Unsubscribe;
  /** Opens the device's own dialer. Rejects on a device that has none. */
  openSystemDialer(number: string): Promise<void>;
}
