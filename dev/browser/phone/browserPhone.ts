import { createStore } from 'zustand';
import { showToast } from '@/lib/toast';
import { speech } from '@/services/device/phone/speech';
import type { PhoneServices, SystemCall, SystemCallCommand } from '@/services/phone';
import { connectJssip } from '@/services/sip/jssipClient';
import { createBrowserAudio, playTrack } from './browserAudio';
import { browserMicrophone } from './browserMicrophone';

/**
 * What a browser lacks is driven from `simulatedPhone`, in the console or a test:
 * `simulatedPhone.setHeadsets(['bluetooth'])`, `.setLocked(true)`, `.setSuspendable(true)`,
 * `.setBatteryRestricted(true)`, `.sendCommand({ type: 'answer' })`.
 */
export function createBrowserPhone(): PhoneServices {
  const { audio, setHeadsets } = createBrowserAudio();
  const lockStore = createStore(() => false);
  const suspendableStore = createStore(() => false);
  const batteryRestrictionStore = createStore(() => false);
  const commandStore = createStore<SystemCallCommand | null>(() => null);
  let systemCall: SystemCall | null = null;

  Object.assign(window, {
    simulatedPhone: {
      setHeadsets,
      setLocked: lockStore.setState,
      setSuspendable: suspendableStore.setState,
      setBatteryRestricted: batteryRestrictionStore.setState,
      sendCommand: (command: SystemCallCommand) => commandStore.setState(command, true),
      getSystemCall: () => systemCall,
    },
  });

  return {
    connectSip: (account, listener) => connectJssip(account, listener, playTrack),
    microphone: browserMicrophone,
    audio,
    systemCalls: {
      showCall(call) {
        systemCall = call;
      },
      watchCommands: (onCommand) =>
        commandStore.subscribe((command) => systemCall && command && onCommand(systemCall.id, command)),
    },
    lockScreen: {
      watchLock: lockStore.subscribe,
      async requestUnlock() {
        lockStore.setState(false);
        return true;
      },
    },
    batteryOptimization: {
      watchRestriction: batteryRestrictionStore.subscribe,
      openSettings: async () => batteryRestrictionStore.setState(false),
    },
    // expo-speech uses the browser's speechSynthesis.
    speech,
    keepReachable: suspendableStore.subscribe,
    openSystemDialer: async (number) => showToast(`On a phone, its own dialer opens with ${number}.`),
  };
}
