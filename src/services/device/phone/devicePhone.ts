import { AppState, DeviceEventEmitter, Linking } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { registerGlobals } from 'react-native-webrtc';
import { createStore } from 'zustand';
import type { AudioRoutes, CallAudio, PhoneServices, SystemCall, SystemCallUi } from '@/services/phone';
import { connectJssip } from '@/services/sip/jssipClient';
import { microphone } from './microphone';
import { speech } from './speech';

function createCallAudio(): CallAudio {
  const routeStore = createStore<AudioRoutes>(() => ({ available: ['earpiece', 'speaker'], current: 'earpiece' }));
  return {
    setMode(mode) {
      InCallManager.stopRingtone();
      InCallManager.stopRingback();
      if (mode === 'idle') InCallManager.stop();
      else if (mode === 'ringtone') InCallManager.startRingtone('_DEFAULT_', [0, 800, 1600], 'default', -1);
      else InCallManager.start({ media: 'audio' });
      if (mode === 'ringback') InCallManager.startRingback('_DTMF_');
      if (mode === 'idle') routeStore.setState({ current: 'earpiece' });
    },
    async selectRoute(route) {
      InCallManager.setForceSpeakerphoneOn(route === 'speaker');
      routeStore.setState({ current: route });
    },
    watchRoutes: routeStore.subscribe,
  };
}

function createHeadsetControls(): SystemCallUi {
  let currentCall: SystemCall | null = null;
  return {
    showCall(call) {
      currentCall = call;
    },
    watchCommands(onCommand) {
      const subscription = DeviceEventEmitter.addListener('MediaButton', () => {
        if (currentCall) onCommand(currentCall.id, { type: 'answer' });
      });
      return () => subscription.remove();
    },
  };
}

export function createDevicePhone(): PhoneServices {
  registerGlobals();
  return {
    connectSip: connectJssip,
    microphone,
    audio: createCallAudio(),
    systemCalls: createHeadsetControls(),
    lockScreen: null,
    speech,
    keepReachable(onSuspendableChange) {
      const subscription = AppState.addEventListener('change', (state) => onSuspendableChange(state === 'background'));
      return () => subscription.remove();
    },
    openSystemDialer: (number) => Linking.openURL(`tel:${number}`),
  };
}
