import { crc32, deflateSync } from 'node:zlib';

const WIDTH = 480;
const HEIGHT = 320;

/** Painted in order, in shades of grey: walls, floor, window, door, table and chairs. */
const RECTANGLES = [
  { x: 20, y: 20, width: 440, height: 280, shade: 60 },
  { x: 28, y: 28, width: 424, height: 264, shade: 232 },
  { x: 140, y: 20, width: 200, height: 8, shade: 180 },
  { x: 380, y: 292, width: 52, height: 8, shade: 232 },
  { x: 110, y: 120, width: 260, height: 80, shade: 150 },
  ...[126, 175, 224, 273, 322].flatMap((x) => [84, 208].map((y) => ({ x, y, width: 32, height: 28, shade: 96 }))),
];

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/** Returns a meeting room's floor plan as an 8-bit greyscale PNG. */
export function drawFloorPlan(): Buffer<ArrayBuffer> {
  const rows = Array.from({ length: HEIGHT }, () => Buffer.alloc(WIDTH, 250));
  for (const { x, y, width, height, shade } of RECTANGLES) {
    for (const row of rows.slice(y, y + height)) row.fill(shade, x, x + width);
  }
  const noFilter = Buffer.of(0);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    encodeChunk('IHDR', Buffer.concat([encodeUint32(WIDTH), encodeUint32(HEIGHT), Buffer.of(8, 0, 0, 0, 0)])),
    encodeChunk('IDAT', deflateSync(Buffer.concat(rows.flatMap((row) => [noFilter, row])))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
