import { createStore } from 'zustand';
import type { Unsubscribe } from '@/services/backend';
import type { AudioRoute, AudioRoutes, CallAudio } from '@/services/phone';
import { playTone } from './tones';

export function playTrack(track: MediaStreamTrack): Unsubscribe {
  const element = new Audio();
  element.autoplay = true;
  element.srcObject = new MediaStream([track]);
  document.body.append(element);
  return () => {
    element.srcObject = null;
    element.remove();
  };
}

/** A browser has one output, so routes are simulated: as on a phone, the last headset plugged in takes the call. */
export function createBrowserAudio() {
  let headsets: readonly AudioRoute[] = [];
  let stopTone: Unsubscribe | undefined;

  const getDefaultRoutes = (): AudioRoutes => ({
    available: headsets.includes('wired') ? ['speaker', ...headsets] : ['earpiece', 'speaker', ...headsets],
    current: headsets.at(-1) ?? 'earpiece',
  });
  const routeStore = createStore(getDefaultRoutes);

  const audio: CallAudio = {
    setMode(mode) {
      stopTone?.();
      stopTone = mode === 'ringtone' || mode === 'ringback' ? playTone(mode) : undefined;
      routeStore.setState(mode === 'idle' ? getDefaultRoutes() : {});
    },
    selectRoute: async (route) => routeStore.setState({ current: route }),
    watchRoutes: routeStore.subscribe,
  };

  function setHeadsets(pluggedHeadsets: readonly ('wired' | 'bluetooth')[]): void {
    headsets = pluggedHeadsets;
    routeStore.setState(getDefaultRoutes());
  }

  return { audio, setHeadsets };
}
