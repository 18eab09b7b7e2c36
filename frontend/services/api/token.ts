import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

/** A token restored from a backup cannot be decrypted, which counts as having none. */
export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY).catch(() => null);
}

export function writeToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, token);
}

export function deleteToken(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY);
}
