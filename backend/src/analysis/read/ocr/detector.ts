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

/** The network takes its planes in blue, green, red order. */
function toPlanes({ data, width, height }: Pixels): Float32Array {
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let plane = 0; plane < 3; plane++) {
    const gain = 1 / (255 * DEVIATION[plane]!);
    const offset = MEAN[plane]! / DEVIATION[plane]!;
    for (let index = 0; index < area; index++) {
      planes[plane * area + index] = data[3 * index + 2 - plane]! * gain - offset;
    }
  }
  return planes;
}

/** Finds the lines of text in a photo, in the photo's own pixels. */
export async function detectText(network: Network, photo: Pixels): Promise<TextBox[]> {
  const scale = Math.min(MAX_ENLARGEMENT, Math.sqrt(DETECTION_AREA / (photo.width * photo.height)));
  const [width, height] = [photo.width, photo.height].map(
    (side) => Math.max(1, Math.round((side * scale) / SIZE_STEP)) * SIZE_STEP,
  ) as [number, number];
  const copy = await toPixels(fromPixels(photo).resize(width, height, { fit: 'fill', kernel: 'linear' }));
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
