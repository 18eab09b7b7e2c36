import { waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { loadDraft, setDraftCategory, setDraftSent, useDraft } from '@/store/draft';
import { useScanScreen } from '@/store/scan-screen';
import { wipeDevice } from '@/test/device';
import { picked } from '@/test/picker';
import { collectPendingPhoto, pickPhoto } from './capture';
import { listPhotos } from './photos';

jest.mock('expo-image-manipulator', () => jest.requireActual('@/test/manipulator'));
jest.mock('expo-image-picker', () => jest.requireActual('@/test/picker'));

beforeEach(wipeDevice);

async function pick(slot) {
  const outcome = await pickPhoto(slot, 'camera');
  await waitFor(() => expect(useScanScreen.getState().preparing).toEqual([]));
  return outcome;
}

async function relaunch() {
  useDraft.setState(useDraft.getInitialState());
  await loadDraft();
  await collectPendingPhoto();
  return useDraft.getState();
}

it('keeps the draft and its scan id when the app is killed', async () => {
  await pick('item');
  await setDraftCategory('vinyl_records');
  await setDraftSent(true);
  const draft = useDraft.getState();
  expect(await relaunch()).toEqual(draft);
});

it.each([
  ['a photo', picked('800x600'), ['item', 'tag']],
  ['nothing', null, ['item']],
  ['an error', { code: 'ERR', message: 'No photo' }, ['item']],
])('collects %s after Android kills the app behind the camera', async (_case, pending, slots) => {
  await pick('item');
  await new Promise((cameraOpened) => {
    ImagePicker.launchCameraAsync.mockImplementationOnce(() => new Promise(() => cameraOpened()));
    void pickPhoto('tag', 'camera');
  });
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(pending);

  const draft = await relaunch();
  expect(Object.keys(draft.photos)).toEqual(slots);
  expect(draft.pickingSlot).toBeNull();
});

it('gives a changed draft a new scan id, and deletes the replaced photo', async () => {
  await pick('item');
  await setDraftSent(true);
  const before = useDraft.getState();
  await pick('item');
  const after = useDraft.getState();
  expect(after.scanId).not.toBe(before.scanId);
  expect(after.sent).toBe(false);
  expect(await listPhotos()).toEqual([after.photos.item]);
});

it('keeps the old photo when the new one is cancelled or unreadable', async () => {
  await pick('item');
  const before = useDraft.getState();
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pick('item')).toBe('cancelled');
  ImagePicker.launchCameraAsync.mockResolvedValueOnce(picked('broken'));
  await pick('item');
  expect(useDraft.getState()).toEqual(before);
  expect(useScanScreen.getState().problem.title).toBe("That photo couldn't be added");
});
