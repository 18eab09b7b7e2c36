import type { TextBox } from '../types.ts';

const TEXT_PIXEL_SCORE = 0.15;
const MIN_BOX_SCORE = 0.35;
const MIN_BOX_SIDE = 3;
/** The detector marks a shrunken core of each line; this grows it back. */
const GROWTH = 1.6;
/** A blob this close to square has no direction of its own, and is taken as level. */
const MIN_ELONGATION = 1.6;
/** A line is taken as an arc when that makes it this much thinner. */
const MAX_ARC_THICKNESS = 0.8;

/** Collects the patch of text pixels around `start` into `members`, and clears it from the map. */
function takePatch(
  scores: Float32Array,
  width: number,
  start: number,
  members: Int32Array,
): [number, number] {
  let count = 0;
  let total = 0;
  const take = (index: number): void => {
    if (index < 0 || index >= scores.length || scores[index]! < TEXT_PIXEL_SCORE) return;
    total += scores[index]!;
    scores[index] = 0;
    members[count++] = index;
  };
  take(start);
  for (let next = 0; next < count; next++) {
    const index = members[next]!;
    if (index % width > 0) take(index - 1);
    if (index % width < width - 1) take(index + 1);
    take(index - width);
    take(index + width);
  }
  return [count, total / count];
}

/** The direction in which the pixels spread most. */
function mainAngle(members: Int32Array, width: number): number {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (const index of members) {
    const x = index % width;
    const y = (index - x) / width;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const xx = sumXX - (sumX * sumX) / members.length;
  const yy = sumYY - (sumY * sumY) / members.length;
  const xy = sumXY - (sumX * sumY) / members.length;
  const gap = Math.hypot(xx - yy, 2 * xy);
  return xx + yy + gap < MIN_ELONGATION ** 2 * (xx + yy - gap) ? 0 : Math.atan2(2 * xy, xx - yy) / 2;
}

/** The least-squares parabola through points, as the multiple of their squared distance from the middle. */
function fitBend(along: Float32Array, across: Float32Array, middle: number): number {
  let [sumD, sumDD, sumY, sumDY] = [0, 0, 0, 0];
  for (let index = 0; index < along.length; index++) {
    const squared = (along[index]! - middle) ** 2;
    sumD += squared;
    sumDD += squared * squared;
    sumY += across[index]!;
    sumDY += squared * across[index]!;
  }
  return (along.length * sumDY - sumD * sumY) / (along.length * sumDD - sumD * sumD) || 0;
}

function extent(values: Float32Array): { middle: number; size: number } {
  let [least, most] = [Infinity, -Infinity];
  for (const value of values) {
    if (value < least) least = value;
    if (value > most) most = value;
  }
  return { middle: (least + most) / 2, size: most - least + 1 };
}

function enclose(members: Int32Array, width: number): TextBox {
  const angle = mainAngle(members, width);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = new Float32Array(members.length);
  const across = new Float32Array(members.length);
  for (let index = 0; index < members.length; index++) {
    const x = members[index]! % width;
    const y = (members[index]! - x) / width;
    along[index] = x * cos + y * sin;
    across[index] = y * cos - x * sin;
  }
  const length = extent(along);
  const straight = extent(across);
  const bend = fitBend(along, across, length.middle);
  const curved = extent(across.map((value, index) => value - bend * (along[index]! - length.middle) ** 2));
  const isArc = curved.size < MAX_ARC_THICKNESS * straight.size;
  const thickness = isArc ? curved : straight;
  return {
    x: length.middle * cos - thickness.middle * sin + 0.5,
    y: length.middle * sin + thickness.middle * cos + 0.5,
    width: length.size,
    height: thickness.size,
    angle,
    bend: isArc ? bend : 0,
  };
}

/** Turns the detector's map of per-pixel text scores, which it uses up, into boxes around lines. */
export function findTextBoxes(scores: Float32Array, width: number): TextBox[] {
  const members = new Int32Array(scores.length);
  const boxes: TextBox[] = [];
  for (let index = 0; index < scores.length; index++) {
    if (scores[index]! < TEXT_PIXEL_SCORE) continue;
    const [count, score] = takePatch(scores, width, index, members);
    const core = enclose(members.subarray(0, count), width);
    if (score < MIN_BOX_SCORE || Math.min(core.width, core.height) < MIN_BOX_SIDE) continue;
    const margin = (GROWTH * core.width * core.height) / (core.width + core.height);
    boxes.push({ ...core, width: core.width + margin, height: core.height + margin });
  }
  return boxes;
}
