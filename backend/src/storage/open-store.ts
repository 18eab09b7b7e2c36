import type { Settings } from '../config/settings.ts';
import { SetupError } from '../config/setup-error.ts';
import type { Store } from './store.ts';

/** Only the driver in use is loaded. */
export async function openStore({
  mongodbUri,
  dataDir,
}: Pick<Settings, 'mongodbUri' | 'dataDir'>): Promise<Store> {
  try {
    if (mongodbUri) return await (await import('./mongo-store.ts')).openMongoStore(mongodbUri);
    return (await import('./sqlite-store.ts')).openSqliteStore(dataDir);
  } catch (error) {
    throw new SetupError(
      `${mongodbUri ? 'MONGODB_URI' : 'DATA_DIR'} cannot be used: ${(error as Error).message}`,
    );
  }
}
