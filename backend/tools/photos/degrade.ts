import sharp from 'sharp';

const TILTS = [-14, 9, -7, 12];

/** A copy as a hurried shopper would take it: tilted, at 55% brightness, out of focus and heavily compressed. */
export async function degrade(photo: Buffer, caseNumber: number): Promise<Buffer> {
  const { width, height } = await sharp(photo).metadata();
  return sharp(photo, { autoOrient: true })
    .rotate(TILTS[caseNumber % TILTS.length], { background: '#8a8378' })
    .linear(0.55, 0)
    .blur(Math.max(0.6, Math.max(width, height) / 900))
    .jpeg({ quality: 60 })
    .toBuffer();
}
