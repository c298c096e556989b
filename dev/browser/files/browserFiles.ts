import { UNKNOWN_CONTENT_TYPE, type FileServices, type PickedFile, type UploadRequest } from '@/services/files';

const objectUrls: string[] = [];

function describeFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  objectUrls.push(uri);
  return {
    uri,
    name: file.name,
    contentType: file.type || UNKNOWN_CONTENT_TYPE,
    byteCount: file.size,
  };
}

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ? describeFile(input.files[0]) : null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function readBlob({ uri }: PickedFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** `fetch` reports no upload progress. */
function uploadBlob(blob: Blob, { url, headers, signal, onProgress }: UploadRequest): Promise<number> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.addEventListener('progress', ({ loaded }) => onProgress(loaded / blob.size));
    request.addEventListener('load', () => resolve(request.status));
    request.addEventListener('error', () => reject(new Error('The upload request failed')));
    request.addEventListener('abort', () => reject(signal.reason));
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

export function createBrowserFiles(): FileServices {
  return {
    pickPhoto: () => pickFile('image/*'),
    pickDocument: () => pickFile(''),
    readLeadingBytes: async (file, byteCount) =>
      new Uint8Array(await (await readBlob(file)).slice(0, byteCount).arrayBuffer()),
    uploadFile: async (file, request) => uploadBlob(await readBlob(file), request),
    async clearCache() {
      for (const uri of objectUrls.splice(0)) URL.revokeObjectURL(uri);
    },
  };
}
