import type { Unsubscribe } from '@/services/backend';

const TONE_PATTERNS = {
  ringtone: { frequenciesHz: [660, 880], durationSec: 0.8, periodMs: 2_400 },
  // The European ringback tone.
  ringback: { frequenciesHz: [425], durationSec: 1, periodMs: 5_000 },
};
const TONE_GAIN = 0.05;

export function playTone(name: keyof typeof TONE_PATTERNS): Unsubscribe {
  const { frequenciesHz, durationSec, periodMs } = TONE_PATTERNS[name];
  let context: AudioContext | undefined;

  function playBurst(): void {
    context ??= new AudioContext();
    for (const frequency of frequenciesHz) {
      const oscillator = new OscillatorNode(context, { frequency });
      oscillator.connect(new GainNode(context, { gain: TONE_GAIN })).connect(context.destination);
      oscillator.start();
      oscillator.stop(context.currentTime + durationSec);
    }
    timer = setTimeout(playBurst, periodMs);
  }

  // Opening the audio device blocks the main thread, so the call screen is painted first.
  let timer = setTimeout(playBurst, 100);
  return () => {
    clearTimeout(timer);
    void context?.close();
  };
}
