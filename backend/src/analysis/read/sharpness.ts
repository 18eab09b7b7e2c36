import type { Pixels } from './types.ts';

/** A small item on a plain ground has few edges, so only the sharpest pixels are asked. */
const SHARPEST_SHARE = 0.003;
/** Keeps a nearly blank photo's compression noise from counting as detail. */
const LEAST_CONTRAST = 40;

/** How abrupt a thumbnail's sharpest edges are against its range of brightness: near 0 for a blur or a blank. */
export function measureSharpness({ data, width, height }: Pixels): number {
  const counts = new Uint32Array(4 * 255 + 1);
  let [darkest, lightest] = [255, 0];
  const row = 3 * width;
  for (let y = 1; y < height - 1; y++) {
    for (let green = y * row + 4; green < (y + 1) * row - 3; green += 3) {
      const value = data[green]!;
      counts[
        Math.abs(4 * value - data[green - 3]! - data[green + 3]! - data[green - row]! - data[green + row]!)
      ]!++;
      darkest = Math.min(darkest, value);
      lightest = Math.max(lightest, value);
    }
  }
  let edge = counts.length - 1;
  for (let above = 0; edge > 0 && above < SHARPEST_SHARE * width * height; edge--) above += counts[edge]!;
  return edge / Math.max(LEAST_CONTRAST, lightest - darkest);
}
