import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { download, hasChecksum, writeWhole, type HubFile, type ModelStore } from './download.ts';
import { openWeights, type WeightReader } from './safetensors.ts';
import { SiglipGraph } from './siglip-graph.ts';
import { HUB_FILES, IMAGE_MODEL_NAME } from './source.ts';

/** The conversion is deterministic. A change to the graph changes this, and every install then converts again. */
export const ENCODER_SHA256 = '1d01362aee488b359998a9589de1800dc6cb6003b9e3564164e11e1728473d84';

export function encoderFile(modelDir: string): string {
  return path.join(modelDir, 'siglip-base-patch16-224-image-int8.onnx');
}

export async function downloadWeights(
  part: HubFile,
  store: ModelStore,
): Promise<{ read: WeightReader; files: string[] }> {
  const header = await download(HUB_FILES.header, store);
  const weights = await download(part, store);
  return { read: openWeights(header, weights, part.bytes[0]), files: [header, weights] };
}

/** Downloads and converts the image encoder once. Returns its file, or null after reporting why there is none. */
export async function installImageModel(store: ModelStore): Promise<string | null> {
  const file = encoderFile(store.modelDir);
  if (await hasChecksum(file, ENCODER_SHA256)) return file;
  try {
    store.report(`Setting up the image model ${IMAGE_MODEL_NAME} in ${store.modelDir}. This happens once.`);
    const { read, files } = await downloadWeights(HUB_FILES.imageWeights, store);
    await writeWhole(file, (draft) => writeFile(draft, new SiglipGraph(read, 'int8').imageEncoder()));
    await Promise.all(files.map((downloaded) => rm(downloaded, { force: true })));
    return file;
  } catch (error) {
    store.report(
      `The image model could not be set up (${(error as Error).message}). ` +
        'Items will be identified from their text, barcode and category alone. The next start tries again.',
    );
    return null;
  }
}
