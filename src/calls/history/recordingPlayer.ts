import { clamp } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { createStore } from 'zustand';
import { AppError } from '@/domain/errors';
import { getNow } from '@/lib/clock';
import { applyTimeout } from '@/lib/timeout';
import { reportUnexpectedError } from '@/services/errorReporting';

const SPEEDS = [1, 1.5, 2, 0.75];

const PLAYER_OPTIONS = {
  updateInterval: 100,
  // Otherwise iOS deactivates the audio session shortly after a pause, which would silence a call that has just begun.
  keepAudioSessionActive: true,
};

export interface PlaybackState {
  phase: 'paused' | 'loading' | 'playing' | 'failed';
  positionSec: number;
  /** Null until the audio has loaded. */
  durationSec: number | null;
  speed: number;
}

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (error) reject(new AppError('unavailable', `The recording did not load: ${error}`));
      else if (isLoaded) resolve();
    });
  });
}

/** Plays the audio behind a short-lived link. Nothing is downloaded before `play`; `stop` frees the native player. */
export function createRecordingPlayer(fetchLink: () => Promise<{ url: string; expiresAt: number }>) {
  const store = createStore<PlaybackState>(() => ({ phase: 'paused', positionSec: 0, durationSec: null, speed: 1 }));
  let player: AudioPlayer | null = null;
  let linkExpiresAt = 0;
  /** Incremented by `stop`, so that a `play` in progress can tell that it was cancelled. */
  let generation = 0;

  function stop(phase: PlaybackState['phase'] = 'paused'): void {
    generation += 1;
    player?.removeAllListeners('playbackStatusUpdate');
    player?.pause();
    player?.release();
    player = null;
    store.setState({ phase });
  }

  function handleStatus(status: AudioStatus): void {
    const wasPlaying = store.getState().phase === 'playing';
    if (status.error) {
      // The store refuses the next range request once the link has expired.
      if (getNow() < linkExpiresAt) stop('failed');
      else if (wasPlaying) void play();
      else stop();
    } else if (status.didJustFinish) {
      stop();
      store.setState({ positionSec: 0 });
    } else {
      // The system pauses playback by itself, such as when headphones are unplugged.
      const isPlaying = player?.playing || (wasPlaying && status.isBuffering);
      store.setState({ phase: isPlaying ? 'playing' : 'paused', positionSec: status.currentTime });
    }
  }

  async function loadAndPlay(isCancelled: () => boolean): Promise<void> {
    const [link] = await Promise.all([
      fetchLink(),
      setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }),
    ]);
    if (isCancelled()) return;
    linkExpiresAt = link.expiresAt;
    const newPlayer = createAudioPlayer(link.url, PLAYER_OPTIONS);
    player = newPlayer;
    await applyTimeout(waitUntilLoaded(newPlayer));
    await newPlayer.seekTo(store.getState().positionSec);
    if (isCancelled()) return;
    newPlayer.addListener('playbackStatusUpdate', handleStatus);
    store.setState({ durationSec: newPlayer.duration || null });
    resume(newPlayer);
  }

  function resume(loadedPlayer: AudioPlayer): void {
    loadedPlayer.setPlaybackRate(store.getState().speed, 'high');
    loadedPlayer.play();
    store.setState({ phase: 'playing' });
  }

  async function play(): Promise<void> {
    if (player && getNow() < linkExpiresAt) return resume(player);
    stop('loading');
    const startGeneration = generation;
    const isCancelled = () => generation !== startGeneration;
    try {
      await loadAndPlay(isCancelled);
    } catch (error) {
      if (isCancelled()) return;
      reportUnexpectedError(error);
      stop('failed');
    }
  }

  function pause(): void {
    if (store.getState().phase === 'loading') return stop();
    player?.pause();
    store.setState({ phase: 'paused' });
  }

  function seek(targetSec: number): void {
    const positionSec = clamp(targetSec, 0, store.getState().durationSec ?? Infinity);
    store.setState({ positionSec });
    player?.seekTo(positionSec).catch(reportUnexpectedError);
  }

  function cycleSpeed(): void {
    const speed = SPEEDS[SPEEDS.indexOf(store.getState().speed) + 1] ?? 1;
    store.setState({ speed });
    player?.setPlaybackRate(speed, 'high');
  }

  return { store, play, pause, seek, cycleSpeed, stop: () => stop() };
}
