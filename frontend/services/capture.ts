import type { PhotoSlot } from '@thrift/core';
import * as ImagePicker from 'expo-image-picker';
import { importPhoto } from '@/services/photos';
import { setDraftPhoto, setPickingSlot, useDraft } from '@/store/draft';
import { setPreparing, setProblem } from '@/store/scan-screen';

export type PhotoSource = 'camera' | 'gallery';

export type PickOutcome = 'picked' | 'cancelled' | 'denied' | 'failed';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  cameraType: ImagePicker.CameraType.back,
};

/** Resizes now, while the shopper looks for the tag, so that Analyze only uploads. */
async function fillSlot(slot: PhotoSlot, pickedUri: string): Promise<void> {
  setPreparing(slot, true);
  try {
    await setDraftPhoto(slot, await importPhoto(pickedUri));
  } catch {
    setProblem({
      title: "That photo couldn't be added",
      message: 'Choose another photo, and check that this device has free space.',
    });
  } finally {
    setPreparing(slot, false);
  }
}

/** Resolves when the camera or gallery closes. The slot fills a moment later. */
export async function pickPhoto(slot: PhotoSlot, source: PhotoSource): Promise<PickOutcome> {
  try {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
    await setPickingSlot(slot);
    const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const photo = (await launch(PICKER_OPTIONS)).assets?.[0];
    if (!photo) return 'cancelled';
    void fillSlot(slot, photo.uri);
    return 'picked';
  } catch {
    return 'failed';
  } finally {
    await setPickingSlot(null);
  }
}

/** Android may kill the app while the camera is open. The photo then waits for the next launch. */
export async function collectPendingPhoto(): Promise<void> {
  const slot = useDraft.getState().pickingSlot;
  if (slot === null) return;
  const pending = await ImagePicker.getPendingResultAsync().catch(() => null);
  const photo = pending && 'assets' in pending ? pending.assets?.[0] : undefined;
  await setPickingSlot(null);
  if (photo) await fillSlot(slot, photo.uri);
}
