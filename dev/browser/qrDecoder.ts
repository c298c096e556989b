import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** By default, expo-camera's decoder downloads its WebAssembly from a CDN. */
export function serveQrDecoderLocally(): void {
  const { uri } = Asset.fromModule(decoderAsset);
  prepareZXingModule({ overrides: { locateFile: () => uri } });
}
