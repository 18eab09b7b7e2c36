import AsyncStorage from '@react-native-async-storage/async-storage';
import { decodeScan, encodeScan, HISTORY_LIMIT, type SavedScan } from '@thrift/core';
import { create } from 'zustand';
import { deletePhotos } from '@/services/photos';

/** Each scan has a key of its own, so a damaged record or a failed write touches no other. */
const KEY_PREFIX = 'scan:';

interface HistoryState {
  loaded: boolean;
  /** Newest first. */
  scans: SavedScan[];
  /** Records that this release cannot read. They are left on the device untouched. */
  unreadableCount: number;
  /** Scans whose last write failed. They are whole in memory until `retryUnsaved` succeeds. */
  unsavedIds: string[];
}

export const useHistory = create<HistoryState>(() => ({
  loaded: false,
  scans: [],
  unreadableCount: 0,
  unsavedIds: [],
}));

export function findScan(id: string): SavedScan | undefined {
  return useHistory.getState().scans.find((scan) => scan.id === id);
}

export function useScan(id: string): SavedScan | undefined {
  return useHistory((state) => state.scans.find((scan) => scan.id === id));
}

export function photosInHistory(): string[] {
  return useHistory.getState().scans.flatMap((scan) => scan.photoUris);
}

async function storedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

export async function loadHistory(): Promise<void> {
  try {
    const records = await Promise.all(
      (await storedKeys()).map((key) => AsyncStorage.getItem(key).catch(() => null)),
    );
    const scans = records.flatMap((text) => decodeScan(text ?? '') ?? []);
    scans.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
    useHistory.setState({ scans, unreadableCount: records.length - scans.length, unsavedIds: [] });
  } finally {
    useHistory.setState({ loaded: true });
  }
}

async function write(scan: SavedScan): Promise<boolean> {
  const saved = await AsyncStorage.setItem(KEY_PREFIX + scan.id, encodeScan(scan)).then(
    () => true,
    () => false,
  );
  const { unsavedIds } = useHistory.getState();
  if (saved === unsavedIds.includes(scan.id)) {
    useHistory.setState({
      unsavedIds: saved ? unsavedIds.filter((id) => id !== scan.id) : [...unsavedIds, scan.id],
    });
  }
  // The oldest goes only once the newest is safe. If that fails, the next write trims again.
  if (saved) await remove(useHistory.getState().scans.slice(HISTORY_LIMIT)).catch(() => undefined);
  return saved;
}

async function remove(scans: SavedScan[]): Promise<void> {
  if (scans.length === 0) return;
  const ids = scans.map((scan) => scan.id);
  await AsyncStorage.multiRemove(ids.map((id) => KEY_PREFIX + id));
  useHistory.setState((state) => ({
    scans: state.scans.filter((scan) => !ids.includes(scan.id)),
    unsavedIds: state.unsavedIds.filter((id) => !ids.includes(id)),
  }));
  const inUse = photosInHistory();
  await deletePhotos(scans.flatMap((scan) => scan.photoUris).filter((name) => !inUse.includes(name)));
}

/** Resolves to whether the scan reached the device's storage. It is in the list either way. */
export function addScan(scan: SavedScan): Promise<boolean> {
  useHistory.setState(({ scans }) => ({ scans: [scan, ...scans.filter(({ id }) => id !== scan.id)] }));
  return write(scan);
}

export async function updateScan(id: string, change: (scan: SavedScan) => SavedScan): Promise<void> {
  const current = findScan(id);
  if (!current) return;
  const changed = change(current);
  useHistory.setState(({ scans }) => ({ scans: scans.map((scan) => (scan === current ? changed : scan)) }));
  await write(changed);
}

export async function retryUnsaved(): Promise<void> {
  const { scans, unsavedIds } = useHistory.getState();
  await Promise.all(scans.filter(({ id }) => unsavedIds.includes(id)).map(write));
}

/** Removes a scan and its photos. Rejects if the device refuses. */
export function deleteScan(id: string): Promise<void> {
  return remove(useHistory.getState().scans.filter((scan) => scan.id === id));
}

/** Removes every record, readable or not. Screens call `deleteAllScans` in services/local-data. */
export async function clearHistory(): Promise<void> {
  await AsyncStorage.multiRemove(await storedKeys());
  useHistory.setState({ scans: [], unreadableCount: 0, unsavedIds: [] });
}
