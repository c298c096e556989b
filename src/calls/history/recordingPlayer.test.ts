import { createAudioPlayer } from 'expo-audio';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { AppError } from '@/domain/errors';
import { FakeAudioPlayer } from '@test/doubles/fakeAudioPlayer';
import { createRecordingPlayer } from './recordingPlayer';

vi.mock('expo-audio', () => ({ createAudioPlayer: vi.fn(), setAudioModeAsync: vi.fn() }));

const LINK_TTL_MS = 600_000;

let nativePlayers;
let fetchLink;
let player;

beforeEach(() => {
  vi.useFakeTimers();
  nativePlayers = [];
  createAudioPlayer.mockImplementation((url) => {
    nativePlayers.push(new FakeAudioPlayer(url));
    return nativePlayers.at(-1);
  });
  fetchLink = vi.fn(async () => ({ url: `link${nativePlayers.length}`, expiresAt: Date.now() + LINK_TTL_MS }));
  player = createRecordingPlayer(fetchLink);
});

afterEach(() => vi.useRealTimers());

const flushPromises = () => vi.advanceTimersByTimeAsync(0);

async function finishLoading() {
  await flushPromises();
  nativePlayers.at(-1).emitStatus();
  await flushPromises();
  return nativePlayers.at(-1);
}

function startPlayback() {
  player.play();
  return finishLoading();
}

test('a position and a speed chosen before loading apply to the playback', async () => {
  player.seek(12);
  player.cycleSpeed();
  expect(await startPlayback()).toMatchObject({ playing: true, currentTime: 12, playbackRate: 1.5 });
});

test('resuming after a pause reuses the link', async () => {
  const nativePlayer = await startPlayback();
  player.pause();
  await player.play();
  expect([nativePlayer.playing, fetchLink.mock.calls.length]).toEqual([true, 1]);
});

test('a stop while the link is on its way loads nothing', async () => {
  player.play();
  player.stop();
  await flushPromises();
  expect(nativePlayers).toEqual([]);
});

test('a stop while the audio loads neither plays nor fails', async () => {
  player.play();
  await flushPromises();
  player.stop();
  await finishLoading();
  await vi.runAllTimersAsync();
  expect([nativePlayers[0].playing, player.store.getState().phase]).toEqual([false, 'paused']);
});

test('a link that expires during playback is replaced at the same position', async () => {
  const nativePlayer = await startPlayback();
  nativePlayer.emitStatus({ currentTime: 40 });
  vi.advanceTimersByTime(LINK_TTL_MS);
  nativePlayer.emitStatus({ error: '403' });
  expect(await finishLoading()).toMatchObject({ url: 'link1', playing: true, currentTime: 40 });
});

test('an error with a valid link fails the playback', async () => {
  (await startPlayback()).emitStatus({ error: 'Connection lost' });
  expect(player.store.getState().phase).toBe('failed');
});

test('audio that never loads fails the playback', async () => {
  player.play();
  await vi.runAllTimersAsync();
  expect(player.store.getState().phase).toBe('failed');
});

test('a failed link request can be retried', async () => {
  fetchLink.mockRejectedValueOnce(new AppError('unavailable', 'No reply'));
  await player.play();
  expect((await startPlayback()).playing).toBe(true);
});

test('the end of the audio returns to its start', async () => {
  (await startPlayback()).emitStatus({ currentTime: 60, didJustFinish: true });
  expect(player.store.getState()).toMatchObject({ phase: 'paused', positionSec: 0 });
});

test('a pause by the system is shown', async () => {
  const nativePlayer = await startPlayback();
  nativePlayer.pause();
  nativePlayer.emitStatus();
  expect(player.store.getState().phase).toBe('paused');
});
