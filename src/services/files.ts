import { z } from 'zod';

/** A copy of a picked file in the app's cache, which the system may delete at any time. */
export const pickedFileSchema = z.object({
  uri: z.string(),
  name: z.string(),
  contentType: z.string(),
  byteCount: z.number(),
});
export type PickedFile = z.infer<typeof pickedFileSchema>;

export const UNKNOWN_CONTENT_TYPE = 'application/octet-stream';

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface FileServices {
  /** Opens the photo library. Resolves to null when the user cancels. */
  pickPhoto(): Promise<PickedFile | null>;
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedFile | null>;
  /** Reads at most `byteCount` bytes. Rejects when the file no longer exists. */
  readLeadingBytes(file: PickedFile, byteCount: number): Promise<Uint8Array>;
  /** Sends the file as the body of a PUT and resolves to the HTTP status. Rejects on a network failure or an abort. */
  uploadFile(file: PickedFile, request: UploadRequest): Promise<number>;
  /** Deletes the copies of picked files, and the downloaded images. */
  clearCache(): Promise<void>;
}
