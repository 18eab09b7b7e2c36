import { fromPixels, toPixels } from '../photo.ts';
import type { Network, Runtime } from '../runtime.ts';
import type { Pixels } from '../types.ts';
import { Labels } from './labels.ts';

const SIDE = 224;
const PATCH = 16;
const PATCHES_PER_ROW = SIDE / PATCH;
const PATCH_VALUES = 3 * PATCH * PATCH;

function toUnitLength(vector: Float32Array): Float32Array {
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}

/** The whole photo is squeezed into the square, as in the model's training. */
export function toThumbnail(photo: Pixels): Promise<Pixels> {
  return toPixels(fromPixels(photo).resize(SIDE, SIDE, { fit: 'fill', kernel: 'cubic' }));
}

export async function embedThumbnail(encoder: Network, { data }: Pixels): Promise<Float32Array> {
  const patches = new Float32Array(data.length);
  for (let y = 0; y < SIDE; y++) {
    for (let x = 0; x < SIDE; x++) {
      const patch = Math.floor(y / PATCH) * PATCHES_PER_ROW + Math.floor(x / PATCH);
      const place = patch * PATCH_VALUES + (y % PATCH) * PATCH + (x % PATCH);
      for (let channel = 0; channel < 3; channel++) {
        patches[place + channel * PATCH * PATCH] = data[3 * (y * SIDE + x) + channel]! / 127.5 - 1;
      }
    }
  }
  return toUnitLength((await encoder(patches, [1, PATCHES_PER_ROW ** 2, PATCH_VALUES])).values);
}

/** From a photo's thumbnail to the scores of all labels. */
export type ImageModel = (thumbnail: Pixels) => Promise<Float32Array>;

export async function loadImageModel(runtime: Runtime, encoderFile: string): Promise<ImageModel> {
  const encoder = await runtime.load(encoderFile);
  const scorer = await runtime.load(new Labels().scorer());
  return async (thumbnail) => {
    const embedding = await embedThumbnail(encoder, thumbnail);
    return (await scorer(embedding, [1, embedding.length])).values;
  };
}
