import { maxBy, range } from 'es-toolkit';

/** G.711 carries 8,000 samples a second, in frames of 20 ms. */
export const SAMPLE_RATE = 8000;
export const FRAME_MS = 20;
export const FRAME_LENGTH = (SAMPLE_RATE * FRAME_MS) / 1000;

const TONE_AMPLITUDE = 12_000;
const AUDIBLE_AMPLITUDE = 200;
const DETECTABLE_FREQUENCIES_HZ = range(100, 3500, 10);

function getPhase(frequencyHz: number, sampleIndex: number): number {
  return (2 * Math.PI * frequencyHz * sampleIndex) / SAMPLE_RATE;
}

/** Returns one second of a sine wave, which loops without a click for an integer `frequencyHz`. */
export function createTone(frequencyHz: number): Int16Array {
  return Int16Array.from(
    { length: SAMPLE_RATE },
    (_, index) => TONE_AMPLITUDE * Math.sin(getPhase(frequencyHz, index)),
  );
}

export function isAudible(samples: Int16Array): boolean {
  return samples.some((sample) => Math.abs(sample) > AUDIBLE_AMPLITUDE);
}

function measureMagnitude(samples: Int16Array, frequencyHz: number): number {
  const correlate = (wave: (phase: number) => number) =>
    samples.reduce((total, sample, index) => total + sample * wave(getPhase(frequencyHz, index)), 0);
  return Math.hypot(correlate(Math.sin), correlate(Math.cos));
}

/** Returns the strongest frequency in `samples` to the nearest 10 Hz, or null for silence. */
export function detectTone(samples: Int16Array): number | null {
  if (!isAudible(samples)) return null;
  return maxBy(DETECTABLE_FREQUENCIES_HZ, (frequencyHz) => measureMagnitude(samples, frequencyHz)) ?? null;
}
