import { existsSync } from 'node:fs';
import { encoderFile } from '../src/analysis/read/image-model/install.ts';
import { loadSettings } from '../src/config/settings.ts';

const file = encoderFile(loadSettings(process.env).analyzer.modelDir);

/** The image encoder that `npm test` set up, or null where it could not be downloaded. */
export const IMAGE_MODEL_FILE = existsSync(file) ? file : null;
