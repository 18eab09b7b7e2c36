import { quotaSchema, type Quota } from '@thrift/core';
import { create } from 'zustand';
import { persisted } from './persisted';

const stored = persisted('quota', quotaSchema);

/** The server's last word on the quota, kept for offline launches. */
export const useQuotaCache = create<{ quota: Quota | null }>(() => ({ quota: null }));

export async function loadQuota(): Promise<void> {
  useQuotaCache.setState({ quota: await stored.read() });
}

export function rememberQuota(quota: Quota): Quota {
  useQuotaCache.setState({ quota });
  // Only a cache: the server is asked again at the next launch.
  stored.write(quota).catch(() => undefined);
  return quota;
}

export async function clearQuota(): Promise<void> {
  useQuotaCache.setState({ quota: null });
  await stored.clear();
}
