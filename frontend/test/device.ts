import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { clearLocalData } from '@/services/local-data';
import { aScan } from './fixtures';

export async function wipeDevice() {
  await clearLocalData();
  await AsyncStorage.clear();
}

/** A scan whose photo file exists. */
export function aScanWithPhoto(overrides = {}) {
  const scan = aScan(overrides);
  new Directory(Paths.document, 'photos').create({ idempotent: true });
  new File(Paths.document, 'photos', scan.photoUris[0]).write('jpeg');
  return scan;
}

/** Makes writes of saved scans fail, as on a full device, until the returned function is called. */
export function fillDevice() {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation();
  setItem.mockImplementation((key, value) =>
    key.startsWith('scan:') ? Promise.reject(new Error('Disk full')) : working(key, value),
  );
  return () => setItem.mockImplementation(working);
}
