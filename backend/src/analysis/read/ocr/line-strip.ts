import type { Pixels, TextBox } from '../types.ts';

export const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 1280;
const MAX_CONTRAST_GAIN = 3;

export function stripWidth(box: TextBox): number {
  return Math.min(
    MAX_STRIP_WIDTH,
    Math.max(STRIP_HEIGHT, Math.round((STRIP_HEIGHT * box.width) / box.height)),
  );
}

/** Scales to the network's range of -1 to 1, stretching the contrast of dim or faded print. */
function normalize(strip: Float32Array): void {
  let [darkest, lightest] = [255, 0];
  for (let index = 0; index < strip.length; index++) {
    const value = strip[index]!;
    if (value < darkest) darkest = value;
    if (value > lightest) lightest = value;
  }
  const gain = Math.min(MAX_CONTRAST_GAIN / 127.5, 2 / (lightest - darkest));
  const middle = (darkest + lightest) / 2;
  for (let index = 0; index < strip.length; index++) strip[index] = (strip[index]! - middle) * gain;
}

/** Cuts a box out of the photo as the level strip that the recogniser takes: blue, green and red planes. */
export function cutStrip({ data, width, height }: Pixels, box: TextBox): Float32Array {
  const columns = stripWidth(box);
  const area = columns * STRIP_HEIGHT;
  const strip = new Float32Array(3 * area);
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];

  for (let column = 0; column < columns; column++) {
    const distance = ((column + 0.5) / columns - 0.5) * box.width;
    // Letters in an arc stand square to the arc, not to the box.
    const lean = Math.atan(2 * box.bend * distance);
    const [leanCos, leanSin] = [Math.cos(lean), Math.sin(lean)];
    for (let row = 0; row < STRIP_HEIGHT; row++) {
      const offset = ((row + 0.5) / STRIP_HEIGHT - 0.5) * box.height;
      const along = distance - offset * leanSin;
      const across = box.bend * distance * distance + offset * leanCos;
      const x = Math.max(0, Math.min(width - 1, box.x - 0.5 + along * cos - across * sin));
      const y = Math.max(0, Math.min(height - 1, box.y - 0.5 + along * sin + across * cos));
      const partX = x - Math.floor(x);
      const partY = y - Math.floor(y);
      const corner = 3 * (Math.floor(y) * width + Math.floor(x));
      const right = partX > 0 ? 3 : 0;
      const down = partY > 0 ? 3 * width : 0;
      for (let plane = 0; plane < 3; plane++) {
        const at = corner + 2 - plane;
        const upper = data[at]! + (data[at + right]! - data[at]!) * partX;
        const lower = data[at + down]! + (data[at + down + right]! - data[at + down]!) * partX;
        strip[plane * area + row * columns + column] = upper + (lower - upper) * partY;
      }
    }
  }
  normalize(strip);
  return strip;
}
