import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { UNKNOWN_CONTENT_TYPE, type FileServices, type PickedFile } from '@/services/files';

/** Where the pickers put their copies. The rest of the cache holds files that are in use, such as fonts. */
const PICKER_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker'];

/** The size comes from the cached copy: the pickers may omit it, and the upload URL signs the exact length. */
function describeFile(uri: string, name: string | null | undefined, contentType: string | undefined): PickedFile {
  const file = new File(uri);
  return { uri, name: name ?? file.name, contentType: contentType ?? UNKNOWN_CONTENT_TYPE, byteCount: file.size };
}

export function createDeviceFiles(): FileServices {
  return {
    // The system's photo picker runs outside the app, so it needs no permission.
    async pickPhoto() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        // iOS converts HEIC, which most browsers cannot show, to JPEG.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      const asset = assets?.[0];
      return asset ? describeFile(asset.uri, asset.fileName, asset.mimeType) : null;
    },

    async pickDocument() {
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset ? describeFile(asset.uri, asset.name, asset.mimeType) : null;
    },

    // `File.slice` would read the whole file into memory.
    async readLeadingBytes({ uri }, byteCount) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },

    async uploadFile({ uri, byteCount }, { url, headers, signal, onProgress }) {
      const { status } = await new File(uri).upload(url, {
        httpMethod: 'PUT',
        uploadType: UploadType.BINARY_CONTENT,
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent / byteCount),
      });
      return status;
    },

    async clearCache() {
      for (const name of PICKER_DIRECTORY_NAMES) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
      await Image.clearDiskCache();
    },
  };
}
