import { Keyboard } from 'react-native';
import { combineCleanups } from '@/lib/combineCleanups';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import type { SystemCall } from '@/services/phone';
import { getServices } from '@/services/services';
import { describeParty } from './describeParty';
import { dispatchCallEvent } from './dispatchCallEvent';
import { getAudioMode, isDialing, isLineBusy, type Leg, type LiveCall } from './machine/liveCall';
import { observePhone } from './observePhone';
import { usePhoneStore } from './phoneStore';

function getSystemPhase(leg: Leg): SystemCall['phase'] {
  if (leg.phase === 'incoming') return 'ringing';
  return isDialing(leg) ? 'dialing' : 'connected';
}

function toSystemCall(call: LiveCall | null): SystemCall | null {
  if (!call || !isLineBusy(call)) return null;
  const { leg, isHeld, isMuted } = call;
  return { id: leg.id, phase: getSystemPhase(leg), title: describeParty(leg), number: leg.number, isHeld, isMuted };
}

/** Mirrors the call to the device's audio and call UI, and their events back. */
export function startDeviceSync(): Unsubscribe {
  const { audio, systemCalls, lockScreen, batteryOptimization, speech } = getServices().phone;
  return combineCleanups(
    audio.watchRoutes((audioRoutes) => usePhoneStore.setState({ audioRoutes })),
    lockScreen?.watchLock((isOverLockScreen) => usePhoneStore.setState({ isOverLockScreen })),
    batteryOptimization?.watchRestriction((isBatteryRestricted) => usePhoneStore.setState({ isBatteryRestricted })),
    systemCalls.watchCommands((callId, command) => {
      if (callId === usePhoneStore.getState().call?.leg.id) dispatchCallEvent(command);
    }),
    observePhone(
      ({ call }) => toSystemCall(call),
      (systemCall) => systemCalls.showCall(systemCall),
    ),
    observePhone(
      ({ call }) => getAudioMode(call),
      (mode) => {
        if (mode === 'ringtone') Keyboard.dismiss();
        audio.setMode(mode);
      },
    ),
    // An announcement lasts no longer than the failure that it describes is on screen.
    observePhone(
      ({ call }) => call?.failure,
      (failure) => (failure ? () => void speech.stop().catch(reportUnexpectedError) : undefined),
    ),
  );
}
