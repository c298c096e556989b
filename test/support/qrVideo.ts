import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';

const FRAME_SIZE = 480;
const PIXELS_PER_MODULE = 10;
const LUMA = { black: 16, white: 235 };

/** Writes a one-frame Y4M video of `text` as a QR code, for Chromium's fake camera. */
export async function writeQrVideo(filePath: string, text: string) {
  const { modules } = QRCode.create(text);
  const margin = (FRAME_SIZE - modules.size * PIXELS_PER_MODULE) / 2;
  const toModuleIndex = (pixel: number) => Math.floor((pixel - margin) / PIXELS_PER_MODULE);
  const isInsideCode = (index: number) => index >= 0 && index < modules.size;

  const lumaPlane = Uint8Array.from({ length: FRAME_SIZE ** 2 }, (_, offset) => {
    const row = toModuleIndex(Math.floor(offset / FRAME_SIZE));
    const column = toModuleIndex(offset % FRAME_SIZE);
    return isInsideCode(row) && isInsideCode(column) && modules.get(row, column) ? LUMA.black : LUMA.white;
  });
  const chromaPlanes = Buffer.alloc(FRAME_SIZE ** 2 / 2, 128);
  await writeFile(filePath, [
    `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    lumaPlane,
    chromaPlanes,
  ]);
}
