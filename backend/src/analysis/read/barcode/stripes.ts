import type { Pixels } from '../types.ts';

const BLOCKS_PER_LONG_EDGE = 24;
const SAMPLE_STEP = 3;
/** How nearly all edges in a block must run one way, and how strong they must be. */
const MIN_COHERENCE = 0.7;
const MIN_ENERGY = 150;

/** The angle, in degrees, across the strongest patch of parallel stripes; null if there is none. */
export function findStripeAngle({ data, width, height }: Pixels): number | null {
  const block = Math.ceil(Math.max(width, height) / BLOCKS_PER_LONG_EDGE);
  const samples = (block / SAMPLE_STEP) ** 2;
  let strongest = { energy: MIN_ENERGY, angle: null as number | null };

  for (let top = 0; top + block < height; top += block) {
    for (let left = 0; left + block < width; left += block) {
      let [xx, yy, xy] = [0, 0, 0];
      for (let y = top; y < top + block; y += SAMPLE_STEP) {
        for (let x = left; x < left + block; x += SAMPLE_STEP) {
          const green = 3 * (y * width + x) + 1;
          const falling = data[green + 3 * width + 3]! - data[green]!;
          const rising = data[green + 3]! - data[green + 3 * width]!;
          const [dx, dy] = [(falling + rising) / 2, (falling - rising) / 2];
          xx += dx * dx;
          yy += dy * dy;
          xy += dx * dy;
        }
      }
      const aligned = Math.hypot(xx - yy, 2 * xy);
      if (aligned / samples > strongest.energy && aligned > MIN_COHERENCE * (xx + yy)) {
        strongest = { energy: aligned / samples, angle: (Math.atan2(2 * xy, xx - yy) * 90) / Math.PI };
      }
    }
  }
  return strongest.angle;
}
