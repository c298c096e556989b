import { invert } from 'es-toolkit';
import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { z } from 'zod';
import { parseStoredJson } from '@/lib/json';
import type { AudioRoute, CallAudio } from '@/services/phone';

const ROUTES_BY_DEVICE: Record<string, AudioRoute> = {
  EARPIECE: 'earpiece',
  SPEAKER_PHONE: 'speaker',
  WIRED_HEADSET: 'wired',
  BLUETOOTH: 'bluetooth',
};
const DEVICES_BY_ROUTE = invert(ROUTES_BY_DEVICE);

/** Pairs of pause and pulse. InCallManager plays a pattern once, so this one outlasts the longest ring timeout. */
const VIBRATION_PATTERN_MS = Array.from({ length: 60 }, (_, index) => [index === 0 ? 0 : 1600, 800]).flat();
const RING_UNTIL_STOPPED = -1;

interface AudioDeviceEvent {
  /** A JSON array, in no stable order. */
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

/** `InCallManager.start` takes audio focus, follows headsets and runs the proximity sensor. Repeating it keeps the route. */
export function createCallAudio(): CallAudio {
  return {
    setMode(mode) {
      if (mode === 'ringback' || mode === 'call') InCallManager.start({ media: 'audio' });
      else InCallManager.stop();

      if (mode === 'ringtone')
        InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_UNTIL_STOPPED);
      else InCallManager.stopRingtone();

      if (mode === 'ringback') InCallManager.startRingback('_DTMF_');
      else InCallManager.stopRingback();
    },

    async selectRoute(route) {
      await InCallManager.chooseAudioRoute(DEVICES_BY_ROUTE[route]);
    },

    watchRoutes(onChange) {
      const subscription = DeviceEventEmitter.addListener('onAudioDeviceChanged', (event: AudioDeviceEvent) => {
        const devices = parseStoredJson(event.availableAudioDeviceList, z.array(z.string())) ?? [];
        const available = Object.values(ROUTES_BY_DEVICE).filter((route) => devices.includes(DEVICES_BY_ROUTE[route]));
        const current = ROUTES_BY_DEVICE[event.selectedAudioDevice];
        if (current) onChange({ available, current });
      });
      return () => subscription.remove();
    },
  };
}
