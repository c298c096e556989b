import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import RNCallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import { RTCAudioSession } from 'react-native-webrtc';
import { createStore } from 'zustand';
import { reportUnexpectedError } from '@/services/errorReporting';
import type { AudioRoutes, CallAudio } from '@/services/phone';
import { readAudioPorts, toAudioRoutes } from './audioPorts';

/** InCallManager's ringback on iOS is the Marimba ringtone, and it turns Bluetooth off in the audio session. */
function playRingback(): AudioPlayer {
  const player = createAudioPlayer(require('../../../../../assets/ringback.wav'), { keepAudioSessionActive: true });
  player.loop = true;
  player.play();
  return player;
}

/** CallKit rings and owns the audio session, so `InCallManager.start`, which configures its own, is never called. */
export function createCallAudio(): CallAudio {
  const routeStore = createStore<AudioRoutes>(() => ({ available: [], current: 'earpiece' }));
  let isInCall = false;
  let isSessionActive = false;
  let ringback: AudioPlayer | null = null;

  async function refreshRoutes(): Promise<void> {
    if (!isInCall || !isSessionActive) return;
    const routes = toAudioRoutes(await readAudioPorts());
    if (!isInCall) return;
    if (routes.current === 'earpiece') InCallManager.startProximitySensor();
    else InCallManager.stopProximitySensor();
    routeStore.setState(routes);
  }
  const handleRouteChange = () => void refreshRoutes().catch(reportUnexpectedError);

  RNCallKeep.addEventListener('didChangeAudioRoute', handleRouteChange);
  RNCallKeep.addEventListener('didActivateAudioSession', () => {
    isSessionActive = true;
    RTCAudioSession.audioSessionDidActivate();
    handleRouteChange();
  });
  RNCallKeep.addEventListener('didDeactivateAudioSession', () => {
    isSessionActive = false;
    RTCAudioSession.audioSessionDidDeactivate();
  });

  return {
    setMode(mode) {
      isInCall = mode === 'ringback' || mode === 'call';
      ringback?.pause();
      ringback?.release();
      ringback = mode === 'ringback' ? playRingback() : null;
      if (isInCall) handleRouteChange();
      else InCallManager.stopProximitySensor();
    },

    async selectRoute(route) {
      // CallKeep can set the speaker override but cannot clear it.
      InCallManager.setForceSpeakerphoneOn(route === 'speaker');
      const port = (await readAudioPorts()).find((candidate) => candidate.route === route);
      // The call id is unused on iOS, and the promise never settles for a name that is not listed.
      if (port) await RNCallKeep.setAudioRoute('', port.name);
      await refreshRoutes();
    },

    watchRoutes: (onChange) => routeStore.subscribe((routes) => onChange(routes)),
  };
}
