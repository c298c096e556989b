import { z } from 'zod';
import { AppError } from '../errors';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
/** How many leading bytes `findFileRefusal` needs to recognize an executable. */
export const SIGNATURE_BYTE_COUNT = 64;

/** The `reason` of a refused file. */
export const fileRefusalSchema = z.enum(['too_large', 'empty', 'executable_name', 'executable_content']);
export type FileRefusal = z.infer<typeof fileRefusalSchema>;

const EXECUTABLE_EXTENSIONS = new Set(
  [
    'exe com scr pif msi msp msix msixbundle appx appxbundle dll sys cpl msc ocx xll gadget application',
    'bat cmd ps1 psm1 vb vbs vbe js jse wsf wsh hta lnk scf reg chm',
    'sh bash zsh csh ksh command run elf so dylib appimage deb rpm app dmg pkg',
    'apk apks xapk aab dex ipa jar jnlp class',
  ].flatMap((group) => group.split(' ')),
);

const EXECUTABLE_SIGNATURES = [
  [0x7f, 0x45, 0x4c, 0x46], // ELF
  [0xfe, 0xed, 0xfa, 0xce], // Mach-O, in both word sizes and byte orders
  [0xfe, 0xed, 0xfa, 0xcf],
  [0xce, 0xfa, 0xed, 0xfe],
  [0xcf, 0xfa, 0xed, 0xfe],
  [0xca, 0xfe, 0xba, 0xbe], // Universal Mach-O, Java class
  [0x64, 0x65, 0x78, 0x0a], // Dalvik
  [0x23, 0x21, 0x2f], // "#!/"
  [0x23, 0x21, 0x20, 0x2f], // "#! /"
];
/** "MZ". A text file can start with these letters too, but only an executable's header holds a zero byte. */
const WINDOWS_SIGNATURE = [0x4d, 0x5a];

/** Control characters, lone surrogates, and the format characters that can disguise an extension. */
const HIDDEN_CHARACTERS = /[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;

/** Removes directories and hidden characters, and the trailing dots and spaces that Windows drops on saving. */
export function normalizeFileName(fileName: string): string {
  const baseName = fileName.split(/[/\\]/).pop() ?? '';
  return baseName
    .replace(HIDDEN_CHARACTERS, '')
    .normalize()
    .replace(/[.\s]+$/, '')
    .trim();
}

export const fileNameSchema = z.string().max(1000).transform(normalizeFileName).pipe(z.string().min(1).max(255));

/** A media type without parameters. Pickers report none for an unknown extension. */
export const contentTypeSchema = z
  .string()
  .max(255)
  .nullish()
  .transform((text) => text?.split(';')[0]?.trim().toLowerCase() || 'application/octet-stream')
  .pipe(z.string().regex(/^[\w.+-]+\/[\w.+-]+$/, 'must be a media type, such as application/pdf'));

export interface FileFacts {
  fileName: string;
  bytes: number;
  /** The first `SIGNATURE_BYTE_COUNT` bytes, once the content is at hand. */
  leadingBytes?: Uint8Array;
}

function hasExecutableName(fileName: string): boolean {
  const extension = /\.([^.]+)$/.exec(normalizeFileName(fileName))?.[1] ?? '';
  return EXECUTABLE_EXTENSIONS.has(extension.toLowerCase());
}

function hasExecutableSignature(leadingBytes: Uint8Array): boolean {
  const hasPrefix = (signature: number[]) => signature.every((byte, index) => leadingBytes[index] === byte);
  return EXECUTABLE_SIGNATURES.some(hasPrefix) || (hasPrefix(WINDOWS_SIGNATURE) && leadingBytes.includes(0));
}

/** Returns why a file may not be sent, or null when it may. */
export function findFileRefusal({ fileName, bytes, leadingBytes }: FileFacts): FileRefusal | null {
  if (hasExecutableName(fileName)) return 'executable_name';
  if (bytes > MAX_FILE_BYTES) return 'too_large';
  if (bytes === 0) return 'empty';
  return leadingBytes && hasExecutableSignature(leadingBytes) ? 'executable_content' : null;
}

const MESSAGE_BY_REFUSAL: Record<FileRefusal, string> = {
  too_large: `bytes: the file is larger than 25 MB (${MAX_FILE_BYTES} bytes)`,
  empty: 'bytes: the file is empty',
  executable_name: 'fileName: executable file types are refused',
  executable_content: 'file: the content is an executable',
};

/** Throws an `AppError` whose `reason` is the `FileRefusal`, unless the file may be sent. */
export function assertFileAllowed(file: FileFacts): void {
  const refusal = findFileRefusal(file);
  if (!refusal) return;
  throw new AppError(refusal === 'too_large' ? 'too_large' : 'invalid_argument', MESSAGE_BY_REFUSAL[refusal], refusal);
}

/** True for the raster formats that are shown inline. SVG is excluded because it can carry scripts. */
export function isImageType(contentType: string | null): boolean {
  return /^image\/(png|jpeg|gif|webp|heic|heif|avif)$/.test(contentType ?? '');
}
