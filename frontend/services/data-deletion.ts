import { requestAccountDeletion } from '@/services/api';
import { forgetEntitlement } from '@/services/billing/entitlement';
import { clearLocalData, deleteAllScans } from '@/services/local-data';
import { discardReports } from '@/services/report/deliver';

/** A shared report holds a scan's photo and figures, so it goes too. */
export async function deleteScansAndReports(): Promise<void> {
  await deleteAllScans();
  discardReports();
}

/** The server goes first: without the token its records could never be deleted. Rejects with an `ApiError` if it fails. */
export async function deleteAllData(): Promise<void> {
  await requestAccountDeletion();
  await Promise.all([clearLocalData(), forgetEntitlement()]);
  discardReports();
}
