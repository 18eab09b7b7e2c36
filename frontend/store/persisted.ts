import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

export interface Persisted<T> {
  /** Null where nothing is stored, or what is stored cannot be read. */
  read(): Promise<T | null>;
  write(value: T): Promise<void>;
  clear(): Promise<void>;
}

/** One stored value, with a format version, checked against its schema when read. */
export function persisted<T>(key: string, schema: z.ZodType<T>): Persisted<T> {
  const recordSchema = z.object({ version: z.literal(1), state: schema });
  return {
    read: () =>
      AsyncStorage.getItem(key)
        .then((text) => recordSchema.parse(JSON.parse(text ?? '')).state)
        .catch(() => null),
    write: (state) => AsyncStorage.setItem(key, JSON.stringify({ version: 1, state })),
    clear: () => AsyncStorage.removeItem(key),
  };
}
