import { clamp } from 'es-toolkit';
import { WaveFile } from 'wavefile';
import { SAMPLE_RATE } from './audio/signal';
import { loadSpeech } from './audio/speech';
import { registerRecordingScript, type CallerScript } from './callerScripts';

export interface Recording {
  wav: Uint8Array<ArrayBuffer>;
  durationSec: number;
}

/** A frame that is later than this follows a pause, such as a hold. An earlier one continues its speaker's audio. */
const MAX_JITTER_SAMPLES = SAMPLE_RATE / 2;

function encodeRecording(samples: Int16Array, script: CallerScript): Recording {
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', samples);
  const wav = new Uint8Array(wave.toBuffer());
  registerRecordingScript(wav, script);
  return { wav, durationSec: Math.max(1, Math.round(samples.length / SAMPLE_RATE)) };
}

/** Returns a recording of `script` alone, for a sample call in the past. */
export async function createScriptRecording(script: CallerScript): Promise<Recording> {
  return encodeRecording(await loadSpeech(script), script);
}

/** Mixes the speakers of one call into a single channel, from the moment of its creation. */
export class Recorder {
  private readonly startedAt = performance.now();
  private readonly frames: { offset: number; samples: Int16Array }[] = [];
  private readonly nextOffsets = new Map<object, number>();

  addFrame(speaker: object, samples: Int16Array): void {
    const elapsedSamples = this.countElapsedSamples();
    const nextOffset = this.nextOffsets.get(speaker) ?? 0;
    const offset = elapsedSamples - nextOffset > MAX_JITTER_SAMPLES ? elapsedSamples : nextOffset;
    this.frames.push({ offset, samples });
    this.nextOffsets.set(speaker, offset + samples.length);
  }

  finish(script: CallerScript): Recording {
    const mix = new Int16Array(this.countElapsedSamples());
    for (const { offset, samples } of this.frames) {
      const section = mix.subarray(offset, offset + samples.length);
      section.set(section.map((mixed, index) => clamp(mixed + (samples[index] ?? 0), -32_768, 32_767)));
    }
    return encodeRecording(mix, script);
  }

  private countElapsedSamples(): number {
    return Math.ceil(((performance.now() - this.startedAt) * SAMPLE_RATE) / 1000);
  }
}
