import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session-token';

/** Browsers have no keychain, so the token lives in the origin's own storage. */
export function readToken(): Promise<string | null> {
  return AsyncStorage.getItem(KEY).catch(() => null);
}

export function writeToken(token: string): Promise<void> {
  return AsyncStorage.setItem(KEY, token);
}

export function deleteToken(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
