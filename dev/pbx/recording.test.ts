import { expect, test } from 'vitest';
import { WaveFile } from 'wavefile';
import { isAudible } from './audio/signal';
import { findRecordingScript, TEAMMATE_SCRIPT } from './callerScripts';
import { createScriptRecording } from './recording';

test('a script becomes an audible WAV file that leads back to the script', async () => {
  const { wav, durationSec } = await createScriptRecording(TEAMMATE_SCRIPT);
  expect(isAudible(new WaveFile(wav).getSamples())).toBe(true);
  expect(durationSec).toBeGreaterThan(3);
  expect(findRecordingScript(Buffer.from(wav))).toBe(TEAMMATE_SCRIPT);
});
