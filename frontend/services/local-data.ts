import { forgetSession } from '@/services/api';
import { deletePhotos, listPhotos } from '@/services/photos';
import { draftPhotoNames, resetDraft, useDraft } from '@/store/draft';
import { clearHistory } from '@/store/history';
import { clearQuota } from '@/store/quota';

/** Every saved scan and its photos, those of unreadable records too. The draft stays. */
export async function deleteAllScans(): Promise<void> {
  await clearHistory();
  const inDraft = draftPhotoNames(useDraft.getState());
  await deletePhotos((await listPhotos()).filter((name) => !inDraft.includes(name)));
}

/** History, photos, the draft, the session token and the cached quota. */
export async function clearLocalData(): Promise<void> {
  await resetDraft();
  await Promise.all([deleteAllScans(), forgetSession(), clearQuota()]);
}
