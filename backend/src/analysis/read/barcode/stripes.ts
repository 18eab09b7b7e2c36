import type { Pixels } from '../types.ts';

const BLOCKS_PER_LONG_EDGE = 28;
const SAMPLE_STEP = 3;
/** How nearly all edges in a block must run one way. */
const MIN_COHERENCE = 0.7;
/** The mean step in brightness from one pixel to the next. */
const MIN_SLOPE = 6;
/** Stripes go from dark to light as often as back, which the one edge of a box or a table does not. */
const MAX_IMBALANCE = 0.2;

interface Stripes {
  slope: number;
  angle: number;
}

function measureBlock({ data, width }: Pixels, left: number, top: number, side: number): Stripes | null {
  const row = 3 * width;
  let [xx, yy, xy, sumX, sumY, total, samples] = [0, 0, 0, 0, 0, 0, 0];
  for (let y = top; y < top + side; y += SAMPLE_STEP) {
    // Staggered, so that the samples do not fall in step with upright bars.
    for (let x = left + (((y / SAMPLE_STEP) % SAMPLE_STEP) | 0); x < left + side; x += SAMPLE_STEP) {
      const at = y * row + 3 * x + 1;
      const falling = data[at + row + 3]! - data[at]!;
      const rising = data[at + 3]! - data[at + row]!;
      const dx = (falling + rising) / 2;
      const dy = (falling - rising) / 2;
      xx += dx * dx;
      yy += dy * dy;
      xy += dx * dy;
      sumX += dx;
      sumY += dy;
      total += Math.sqrt(dx * dx + dy * dy);
      samples++;
    }
  }
  const isStriped =
    total > MIN_SLOPE * samples &&
    Math.hypot(xx - yy, 2 * xy) > MIN_COHERENCE * (xx + yy) &&
    Math.hypot(sumX, sumY) < MAX_IMBALANCE * total;
  return isStriped ? { slope: total / samples, angle: (Math.atan2(2 * xy, xx - yy) * 90) / Math.PI } : null;
}

/** The angle, in degrees, across the strongest patch of parallel stripes; null if there is none. */
export function findStripeAngle(photo: Pixels): number | null {
  const side = Math.ceil(Math.max(photo.width, photo.height) / BLOCKS_PER_LONG_EDGE);
  let strongest: Stripes | null = null;
  for (let top = 0; top + side < photo.height; top += side) {
    for (let left = 0; left + side < photo.width; left += side) {
      const stripes = measureBlock(photo, left, top, side);
      if (stripes && stripes.slope > (strongest?.slope ?? 0)) strongest = stripes;
    }
  }
  return strongest?.angle ?? null;
}
