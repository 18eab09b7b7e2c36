import { DAILY_LIMIT_MESSAGE, FREE_DAILY_SCANS, remainingScans, utcDay, type Quota } from '@thrift/core';
import { router } from 'expo-router';
import { formatTime } from '@/services/format';
import { ROUTES } from '@/services/routes';
import { useQuotaCache } from '@/store/quota';
import { setProblem } from '@/store/scan-screen';

/** Null until the server has been heard. A count from an earlier day no longer applies. */
export function scansLeft(quota: Quota | null, now: Date): number | null {
  if (quota === null) return null;
  return quota.date < utcDay(now) ? quota.limit : remainingScans(quota);
}

/** The server's day is the UTC day, which ends in the afternoon or evening in the US. */
export function renewalNote(now: Date): string {
  const midnightUtc = new Date(now);
  midnightUtc.setUTCHours(24, 0, 0, 0);
  return `More scans at ${formatTime(midnightUtc)}.`;
}

/** A free shopper is offered Premium. A subscriber is told when the scans come back. */
export function showDailyLimit(): void {
  const limit = useQuotaCache.getState().quota?.limit ?? FREE_DAILY_SCANS;
  if (limit <= FREE_DAILY_SCANS) router.navigate(ROUTES.paywallAtLimit);
  else setProblem({ title: DAILY_LIMIT_MESSAGE, message: 'Your photos will wait here.' });
}
