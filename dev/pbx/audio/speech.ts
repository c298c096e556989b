import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { memoize } from 'es-toolkit';
import spawn from 'nano-spawn';
import type { CallerScript } from '../callerScripts';

const CACHE_DIRECTORY = '.cache/speech';

/** Returns the spoken lines of a script. Synthesis would stall every call's audio, so another process does it. */
export const loadSpeech = memoize(async ({ language, lines }: CallerScript): Promise<Int16Array> => {
  const text = lines.join('\n\n');
  const filePath = `${CACHE_DIRECTORY}/${language}-${createHash('sha256').update(text).digest('hex')}.pcm`;
  if (!existsSync(filePath)) {
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await spawn(process.execPath, ['--import=tsx', 'dev/pbx/audio/synthesize.ts', language, text, filePath]);
  }
  return new Int16Array(new Uint8Array(await readFile(filePath)).buffer);
});
