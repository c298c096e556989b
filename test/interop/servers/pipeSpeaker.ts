import { closeSync, constants, openSync, readSync } from 'node:fs';
import { attempt, delay } from 'es-toolkit';
import spawn from 'nano-spawn';
import { detectTone, FRAME_LENGTH, FRAME_MS, SAMPLE_RATE } from '@dev/pbx/audio/signal';

/** At this data rate, a pipe's 64 KiB buffer delays the audio by only a third of a second. */
export const SPEAKER_FORMAT = { sampleRate: 48_000, channelCount: 2 };

const DECIMATION_FACTOR = (SPEAKER_FORMAT.sampleRate * SPEAKER_FORMAT.channelCount) / SAMPLE_RATE;
const SAMPLING_MS = 250;

/** Creates a named pipe that consumes 16-bit samples in real time, as a sound card would. */
export async function createPipeSpeaker(pipePath: string) {
  await spawn('mkfifo', [pipePath]);
  const descriptor = openSync(pipePath, constants.O_RDWR | constants.O_NONBLOCK);
  let playedSamples: number[] = [];

  const timer = setInterval(() => {
    const frame = new Int16Array(FRAME_LENGTH * DECIMATION_FACTOR);
    // An empty pipe throws EAGAIN, and the frame stays silent.
    attempt(() => readSync(descriptor, frame));
    playedSamples.push(...frame.filter((_sample, index) => index % DECIMATION_FACTOR === 0));
  }, FRAME_MS).unref();

  return {
    /** Returns the frequency that is playing, or null for silence. */
    async measureTone(): Promise<number | null> {
      playedSamples = [];
      await delay(SAMPLING_MS);
      return detectTone(Int16Array.from(playedSamples));
    },
    close() {
      clearInterval(timer);
      closeSync(descriptor);
    },
  };
}
