import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { beforeEach, expect, test, vi } from 'vitest';
import { createDeviceFiles } from './deviceFiles';

const { handle, upload } = vi.hoisted(() => ({ handle: { readBytes: vi.fn(), close: vi.fn() }, upload: vi.fn() }));

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-image', () => ({ Image: {} }));
vi.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: vi.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));
vi.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  UploadType: { BINARY_CONTENT: 0 },
  File: class {
    name = 'cached.jpg';
    size = 400;
    open = () => handle;
    upload = upload;
  },
}));

const FILE = { uri: 'file:///cache/cached.jpg', name: 'chair.jpg', contentType: 'image/jpeg', byteCount: 400 };
const files = createDeviceFiles();

beforeEach(() => {
  vi.resetAllMocks();
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickDocument()).toBeNull();
});

test('a photo that the picker does not describe takes its name and size from the cached copy', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: FILE.uri, fileName: null }] });
  expect(await files.pickPhoto()).toEqual({ ...FILE, name: 'cached.jpg', contentType: 'application/octet-stream' });
});

test('the file handle is closed when a read fails', async () => {
  handle.readBytes.mockImplementation(() => {
    throw new Error('I/O error');
  });
  await expect(files.readLeadingBytes(FILE, 64)).rejects.toThrow('I/O error');
  expect(handle.close).toHaveBeenCalledOnce();
});

test('an upload is a PUT that reports its progress as a fraction', async () => {
  upload.mockImplementation(async (_url, options) => {
    options.onProgress({ bytesSent: 100, totalBytes: 400 });
    return { status: 200 };
  });
  const onProgress = vi.fn();
  await files.uploadFile(FILE, { url: 'https://files.example/a', headers: {}, onProgress });
  expect(upload).toHaveBeenCalledWith('https://files.example/a', expect.objectContaining({ httpMethod: 'PUT' }));
  expect(onProgress).toHaveBeenCalledWith(0.25);
});
