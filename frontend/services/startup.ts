import { onRegistration } from '@/services/api';
import { syncEntitlement } from '@/services/billing/entitlement';
import { collectPendingPhoto } from '@/services/capture';
import { queryClient, quotaQuery } from '@/services/queries';
import { loadDraft } from '@/store/draft';
import { loadHistory } from '@/store/history';
import { showNotice } from '@/store/notice';
import { loadQuota } from '@/store/quota';
import { loadSettings } from '@/store/settings';

/** Resolves once the device's own data is read. Nothing here waits for the network. */
export async function startApp(): Promise<void> {
  onRegistration(syncEntitlement);
  await Promise.allSettled([
    loadHistory()
      .catch(() => showNotice("Your saved scans couldn't be read. Close the app and open it again."))
      .then(loadDraft),
    loadQuota(),
    loadSettings(),
  ]);
  void collectPendingPhoto();
  void queryClient.prefetchQuery(quotaQuery);
}
