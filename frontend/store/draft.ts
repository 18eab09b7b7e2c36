import { categorySchema, PHOTO_SLOTS, type Category, type PhotoSlot } from '@thrift/core';
import * as z from 'zod';
import { create } from 'zustand';
import { newId } from '@/services/ids';
import { deletePhotos } from '@/services/photos';
import { findScan, photosInHistory, useHistory } from './history';
import { persisted } from './persisted';

const slotSchema = z.enum(PHOTO_SLOTS);

const draftSchema = z.object({
  /** New whenever the photos or the category change, since the server replays the answer to a known id. */
  scanId: z.uuid(),
  photos: z.partialRecord(slotSchema, z.string()),
  category: categorySchema,
  /** Analyze was tapped on this very draft, so its answer may be waiting on the server. */
  sent: z.boolean(),
  /** The slot that the open camera or gallery is for, in case Android kills the app meanwhile. */
  pickingSlot: slotSchema.nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

const stored = persisted('draft', draftSchema);

function emptyDraft(): Draft {
  return { scanId: newId(), photos: {}, category: 'other', sent: false, pickingSlot: null };
}

export const useDraft = create<Draft>(emptyDraft);

/** The item first. */
export function draftPhotoNames({ photos }: Draft): string[] {
  return PHOTO_SLOTS.flatMap((slot) => photos[slot] ?? []);
}

/** Never rejects: a full device must not stop a scan, and the draft stays whole in memory. */
async function change(changes: Partial<Draft>): Promise<void> {
  const before = draftPhotoNames(useDraft.getState());
  useDraft.setState(changes);
  const draft = useDraft.getState();
  const inUse = [...draftPhotoNames(draft), ...photosInHistory()];
  const dropped = before.filter((name) => !inUse.includes(name));
  await Promise.allSettled([stored.write(draft), dropped.length > 0 && deletePhotos(dropped)]);
}

/** Call after the history has loaded: the app may have been killed between saving a scan and clearing its draft. */
export async function loadDraft(): Promise<void> {
  const draft = await stored.read();
  useDraft.setState(draft && !findScan(draft.scanId) ? draft : emptyDraft());
}

export function setDraftPhoto(slot: PhotoSlot, name: string | null): Promise<void> {
  const { [slot]: _replaced, ...others } = useDraft.getState().photos;
  return change({ photos: name ? { ...others, [slot]: name } : others, scanId: newId(), sent: false });
}

export async function setDraftCategory(category: Category): Promise<void> {
  if (category !== useDraft.getState().category) await change({ category, scanId: newId(), sent: false });
}

export function setPickingSlot(pickingSlot: PhotoSlot | null): Promise<void> {
  return change({ pickingSlot });
}

export function setDraftSent(sent: boolean): Promise<void> {
  return change({ sent });
}

export function renewScanId(): Promise<void> {
  return change({ scanId: newId(), sent: false });
}

/** Starts over. Photos that a saved scan took over stay on the device. */
export function resetDraft(): Promise<void> {
  return change(emptyDraft());
}

// The draft of a scan that could not be written is kept, as the way to fetch that answer again for free.
// It has done its job once the scan is written or deleted.
useHistory.subscribe((now, before) => {
  const { scanId } = useDraft.getState();
  if (before.unsavedIds.includes(scanId) && !now.unsavedIds.includes(scanId)) void resetDraft();
});
