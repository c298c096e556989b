import { expect, test } from 'vitest';
import { assertRecordingAllowed, MAX_RECORDING_BYTES } from './audioFormats';

const buildFile = (contentType: string, leadingText: string, bytes = 1000) => ({
  bytes,
  contentType,
  leadingBytes: Buffer.from(leadingText, 'latin1'),
});

test.each([
  ['audio/x-wav', 'RIFF\n\r\0\0WAVEfmt '],
  ['audio/mpeg', 'ID3\x04'],
  ['audio/mpeg', '\xff\xfb\x90'],
  ['audio/mp4', '\0\0\0\x1cftypM4A '],
  ['audio/flac', 'fLaC'],
])('%s that starts with %j is allowed at the size limit', (contentType, leadingText) => {
  expect(() => assertRecordingAllowed(buildFile(contentType, leadingText, MAX_RECORDING_BYTES))).not.toThrow();
});

test.each(['', '<html>', 'fLaC'])('a WAV file that starts with %j is refused', (leadingText) => {
  expect(() => assertRecordingAllowed(buildFile('audio/wav', leadingText))).toThrow('not audio/wav');
});
