import { AppError } from '@/domain/errors';

/** Nearly two hours of 16-bit telephone audio. The analysis holds a recording in memory. */
export const MAX_RECORDING_BYTES = 100 * 1024 * 1024;

/** The formats that iOS, Android and the transcription API all accept. `signature` matches the leading bytes as Latin-1. */
const AUDIO_FORMATS = [
  {
    extension: 'wav',
    contentTypes: ['audio/wav', 'audio/x-wav', 'audio/wave', 'audio/vnd.wave'],
    signature: /^RIFF.{4}WAVE/s,
  },
  { extension: 'mp3', contentTypes: ['audio/mpeg', 'audio/mp3'], signature: /^(ID3|\xff[\xe0-\xff])/ },
  { extension: 'm4a', contentTypes: ['audio/mp4', 'audio/m4a', 'audio/x-m4a'], signature: /^.{4}ftyp/s },
  { extension: 'flac', contentTypes: ['audio/flac', 'audio/x-flac'], signature: /^fLaC/ },
];

function getAudioFormat(contentType: string) {
  const format = AUDIO_FORMATS.find(({ contentTypes }) => contentTypes.includes(contentType));
  if (format) return format;
  const supportedTypes = AUDIO_FORMATS.map(({ contentTypes }) => contentTypes[0]);
  throw new AppError('invalid_argument', `contentType: must be one of ${supportedTypes.join(', ')}`);
}

/** The transcription API reads the format from the file name. */
export function getRecordingFileName(contentType: string): string {
  return `recording.${getAudioFormat(contentType).extension}`;
}

/** Checks a declared upload or, with `leadingBytes`, the stored file. */
export function assertRecordingAllowed(file: { bytes: number; contentType: string; leadingBytes?: Uint8Array }): void {
  const { signature } = getAudioFormat(file.contentType);
  if (file.bytes > MAX_RECORDING_BYTES) throw new AppError('too_large', `bytes: larger than ${MAX_RECORDING_BYTES}`);
  if (file.leadingBytes && !signature.test(Buffer.from(file.leadingBytes).toString('latin1'))) {
    throw new AppError('invalid_argument', `file: the content is not ${file.contentType}`);
  }
}
