import { base64 } from '@scure/base';
import { buf as crc32 } from 'crc-32';
import { zlibSync } from 'fflate';
import { boundsOf, type Point, type Stroke } from './strokes';

// Four-bit grey at this size stays under the chart's image limit even when it cannot be compressed.
const LARGEST = { width: 600, height: 220 };
const WHITE = 15;
const PEN_RADIUS = 1.5;
const MARGIN = 4;

interface Bitmap {
  width: number;
  height: number;
  greys: Uint8Array;
}

/** Black ink on white, cropped to the strokes, as base64. The same code runs on every platform. */
export function signaturePng(strokes: readonly Stroke[]): string {
  return base64.encode(encodePng(rasterise(strokes)));
}

function rasterise(strokes: readonly Stroke[]): Bitmap {
  const { left, top, right, bottom } = boundsOf(strokes);
  const scale = Math.min(1, LARGEST.width / (right - left), LARGEST.height / (bottom - top));
  const width = Math.ceil((right - left) * scale) + 2 * MARGIN;
  const height = Math.ceil((bottom - top) * scale) + 2 * MARGIN;
  const bitmap = { width, height, greys: new Uint8Array(width * height).fill(WHITE) };
  for (const stroke of strokes) {
    const points = stroke.map(([x, y]): Point => [
      (x - left) * scale + MARGIN,
      (y - top) * scale + MARGIN,
    ]);
    points.forEach((point, position) => drawLine(bitmap, points[position - 1] ?? point, point));
  }
  return bitmap;
}

/** Shades each nearby pixel by its distance from the line, which rounds the ends and smooths it. */
function drawLine(bitmap: Bitmap, [x0, y0]: Point, [x1, y1]: Point): void {
  const { width, greys } = bitmap;
  const [dx, dy] = [x1 - x0, y1 - y0];
  // The box around a long diagonal is nearly all paper, so it is halved until it is small.
  if (Math.min(Math.abs(dx), Math.abs(dy)) > 4) {
    const middle: Point = [x0 + dx / 2, y0 + dy / 2];
    drawLine(bitmap, [x0, y0], middle);
    return drawLine(bitmap, middle, [x1, y1]);
  }
  const reach = PEN_RADIUS + 1;
  for (let y = Math.floor(Math.min(y0, y1) - reach); y <= Math.max(y0, y1) + reach; y++) {
    for (let x = Math.floor(Math.min(x0, x1) - reach); x <= Math.max(x0, x1) + reach; x++) {
      const along = clamp(((x - x0) * dx + (y - y0) * dy) / (dx * dx + dy * dy || 1));
      const distance = Math.hypot(x - x0 - along * dx, y - y0 - along * dy);
      const grey = Math.round(WHITE * clamp(distance - PEN_RADIUS + 0.5));
      greys[y * width + x] = Math.min(greys[y * width + x] ?? WHITE, grey);
    }
  }
}

function clamp(share: number): number {
  return Math.min(1, Math.max(0, share));
}

function encodePng({ width, height, greys }: Bitmap): Uint8Array {
  // Each line is a zero byte, for "no filter", then two pixels to a byte.
  const lineLength = 1 + Math.ceil(width / 2);
  const lines = new Uint8Array(lineLength * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x += 2) {
      const [first = WHITE, second = WHITE] = [greys[y * width + x], greys[y * width + x + 1]];
      lines[y * lineLength + 1 + x / 2] = (first << 4) | second;
    }
  }
  const fourBitGrey = [4, 0, 0, 0, 0];
  return Uint8Array.from([
    ...[0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
    ...chunk('IHDR', [...bigEndian(width), ...bigEndian(height), ...fourBitGrey]),
    ...chunk('IDAT', [...zlibSync(lines)]),
    ...chunk('IEND', []),
  ]);
}

function chunk(type: string, data: readonly number[]): number[] {
  const body = [...new TextEncoder().encode(type), ...data];
  return [...bigEndian(data.length), ...body, ...bigEndian(crc32(body))];
}

function bigEndian(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}
