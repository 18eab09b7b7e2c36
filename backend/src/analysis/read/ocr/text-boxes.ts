import type { TextBox } from '../types.ts';

const TEXT_PIXEL_SCORE = 0.15;
const MIN_BOX_SCORE = 0.35;
const MIN_BOX_SIDE = 3;
/** The detector marks a shrunken core of each line; this grows it back. */
const GROWTH = 1.6;
/** A blob this close to square has no direction of its own, and is taken as level. */
const MIN_ELONGATION = 1.6;

/** Collects the patch of text pixels around `start` into `members`, and clears it from the map. */
function takePatch(scores: Float32Array, width: number, start: number, members: Int32Array): [number, number] {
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

function enclose(members: Int32Array, width: number): TextBox {
  const angle = mainAngle(members, width);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const index of members) {
    const x = index % width;
    const y = (index - x) / width;
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  const [along, across] = [(left + right) / 2, (top + bottom) / 2];
  return {
    x: along * cos - across * sin + 0.5,
    y: along * sin + across * cos + 0.5,
    width: right - left + 1,
    height: bottom - top + 1,
    angle,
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
