import type { HubFile } from './download.ts';

export const IMAGE_MODEL_NAME = 'google/siglip-base-patch16-224';

export const EMBEDDING_SIZE = 768;
/** A cosine times the scale, plus the bias, is the log-odds that a sentence describes a photo. */
export const LOGIT_SCALE = 117.33;
export const LOGIT_BIAS = -12.93;

const WEIGHTS = `${IMAGE_MODEL_NAME}/resolve/main/model.safetensors`;

/** The publisher keeps both encoders in one file. Scans need only the image half, so each is fetched by range. */
export const HUB_FILES = {
  header: {
    path: WEIGHTS,
    bytes: [0, 48_440],
    sha256: 'e5616e023b256b912f3fd3fb2bf6f62aba5edabd74f333f57e315b6af47aba05',
  },
  textWeights: {
    path: WEIGHTS,
    bytes: [48_448, 441_135_424],
    sha256: '9b4c6dbb7c7c8ab334bcfef5512c41fa61e9a02b088a650d848d15a432094244',
  },
  imageWeights: {
    path: WEIGHTS,
    bytes: [441_135_424, 812_672_320],
    sha256: '89850951e5b57d1446b847d41cc1bbb5290aa0cf75d58d6df26b9ad3245cb632',
  },
  tokenizer: {
    path: `${IMAGE_MODEL_NAME}/resolve/main/tokenizer.json`,
    bytes: [0, 2_399_357],
    sha256: 'c6e405cb7c670d56636a9402c81023a55bc6c3c53d89cf02b92f5c5005bfe920',
  },
} satisfies Record<string, HubFile>;
