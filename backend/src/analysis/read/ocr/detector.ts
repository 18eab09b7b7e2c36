import { fromPixels, toPixels } from '../photo.ts';
import type { Network } from '../runtime.ts';
import type { Pixels, TextBox } from '../types.ts';
import { findTextBoxes } from './text-boxes.ts';

/** Lines are found on a copy of about this many pixels, then read from the full photo. */
const DETECTION_AREA = 800 ** 2;
const MAX_ENLARGEMENT = 1.5;
const SIZE_STEP = 32;
const MEAN = [0.485, 0.456, 0.406];
const DEVIATION = [0.229, 0.224, 0.225];
const LEVELS = MEAN.map((mean, plane) =>
  Float32Array.from({ length: 256 }, (_, value) => (value / 255 - mean) / DEVIATION[plane]!),
);

/** Reused, since fresh memory of this size costs more than filling it. A process reads one photo at a time. */
let spare = new Float32Array(0);

/** The network takes its planes in blue, green, red order. */
function toPlanes({ data, width, height }: Pixels): Float32Array {
  const area = width * height;
  if (spare.length < 3 * area) spare = new Float32Array(3 * area);
  const planes = spare.subarray(0, 3 * area);
  const [blue, green, red] = LEVELS as [Float32Array, Float32Array, Float32Array];
  for (let index = 0; index < area; index++) {
    planes[index] = blue[data[3 * index + 2]!]!;
    planes[area + index] = green[data[3 * index + 1]!]!;
    planes[2 * area + index] = red[data[3 * index]!]!;
  }
  return planes;
}

export function toDetectionCopy(photo: Pixels): Promise<Pixels> {
  const scale = Math.min(MAX_ENLARGEMENT, Math.sqrt(DETECTION_AREA / (photo.width * photo.height)));
  const [width, height] = [photo.width, photo.height].map(
    (side) => Math.max(1, Math.round((side * scale) / SIZE_STEP)) * SIZE_STEP,
  );
  return toPixels(fromPixels(photo).resize(width, height, { fit: 'fill', kernel: 'linear' }));
}

/** Finds the lines of text in a photo's detection copy, and gives them in the photo's own pixels. */
export async function detectText(network: Network, photo: Pixels, copy: Pixels): Promise<TextBox[]> {
  const { width, height } = copy;
  const scores = await network(toPlanes(copy), [1, 3, height, width]);

  const [scaleX, scaleY] = [photo.width / width, photo.height / height];
  return findTextBoxes(scores.values, width).map((box) => {
    const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
    return {
      x: box.x * scaleX,
      y: box.y * scaleY,
      width: box.width * Math.hypot(cos * scaleX, sin * scaleY),
      height: box.height * Math.hypot(sin * scaleX, cos * scaleY),
      angle: Math.atan2(sin * scaleY, cos * scaleX),
      bend: box.bend / scaleX,
    };
  });
}
