import AsyncStorage from '@react-native-async-storage/async-storage';
import { withCosts } from '@thrift/core';
import { deleteAllScans } from '@/services/local-data';
import { listPhotos } from '@/services/photos';
import { aScanWithPhoto, fillDevice, wipeDevice } from '@/test/device';
import { setDraftPhoto } from './draft';
import { addScan, deleteScan, loadHistory, retryUnsaved, updateScan, useHistory } from './history';

beforeEach(wipeDevice);

async function afterRelaunch() {
  useHistory.setState(useHistory.getInitialState());
  await loadHistory();
  return useHistory.getState();
}

async function addScans(count) {
  const scans = Array.from({ length: count }, (_, minute) =>
    aScanWithPhoto({ createdAt: new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString() }),
  );
  for (const scan of scans) await addScan(scan);
  return scans.reverse();
}

it('keeps scans and their edits, newest first', async () => {
  const [newer, older] = await addScans(2);
  await updateScan(older.id, (scan) => withCosts(scan, { paidUsd: '30.00' }));
  expect((await afterRelaunch()).scans).toEqual([newer, { ...older, paidUsd: '30.00', verdict: 'skip' }]);
});

it('drops the oldest scan and its photo for the 51st', async () => {
  const kept = (await addScans(51)).slice(0, 50);
  expect((await afterRelaunch()).scans).toEqual(kept);
  expect((await listPhotos()).sort()).toEqual(kept.flatMap((scan) => scan.photoUris).sort());
});

it('opens the other scans when one is damaged, and leaves that one on the device', async () => {
  const [first, damaged, last] = await addScans(3);
  await AsyncStorage.setItem(`scan:${damaged.id}`, '{"version":1,"sc');
  expect(await afterRelaunch()).toMatchObject({ scans: [first, last], unreadableCount: 1 });
  await addScans(1);
  expect(await AsyncStorage.getItem(`scan:${damaged.id}`)).toBe('{"version":1,"sc');
});

it('reports a failed write, evicts nothing for it, and saves on a retry', async () => {
  await addScans(50);
  const scan = aScanWithPhoto({ createdAt: '2027-02-01T00:00:00.000Z' });
  const freeSpace = fillDevice();
  expect(await addScan(scan)).toBe(false);
  expect(useHistory.getState().unsavedIds).toEqual([scan.id]);
  expect(useHistory.getState().scans).toHaveLength(51);

  freeSpace();
  await retryUnsaved();
  expect(useHistory.getState().unsavedIds).toEqual([]);
  const { scans } = await afterRelaunch();
  expect([scans.length, scans[0]]).toEqual([50, scan]);
});

it('deletes one scan with its photo', async () => {
  const [kept, deleted] = await addScans(2);
  await deleteScan(deleted.id);
  expect((await afterRelaunch()).scans).toEqual([kept]);
  expect(await listPhotos()).toEqual(kept.photoUris);
});

it("deletes all scans but not the draft's photo", async () => {
  await addScans(2);
  const [draftPhoto] = aScanWithPhoto().photoUris;
  await setDraftPhoto('item', draftPhoto);
  await deleteAllScans();
  expect((await afterRelaunch()).scans).toEqual([]);
  expect(await listPhotos()).toEqual([draftPhoto]);
});
