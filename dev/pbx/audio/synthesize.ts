import { writeFile } from 'node:fs/promises';
import { WaveFile } from 'wavefile';
import { SAMPLE_RATE } from './signal';

// Usage: synthesize.ts <language> <text> <output path>. Writes raw 16-bit samples at SAMPLE_RATE.

const WORDS_PER_MINUTE = 155;

async function writeSpeech([language = '', text = '', outputPath = '']: string[]): Promise<void> {
  const { default: loadEspeak } = await import('@echogarden/espeak-ng-emscripten');
  const synthesizer = new (await loadEspeak()).eSpeakNGWorker();
  synthesizer.set_voice(language);
  synthesizer.set_rate(WORDS_PER_MINUTE);
  const samples: number[] = [];
  synthesizer.synthesize(text, (chunk) => {
    samples.push(...chunk);
  });

  const wave = new WaveFile();
  wave.fromScratch(1, synthesizer.get_samplerate(), '16', samples);
  wave.toSampleRate(SAMPLE_RATE);
  await writeFile(outputPath, Int16Array.from(wave.getSamples()));
}

void writeSpeech(process.argv.slice(2));
