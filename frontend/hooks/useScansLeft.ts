import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { scansLeft } from '@/services/daily-limit';
import { quotaQuery } from '@/services/queries';
import { useQuotaCache } from '@/store/quota';
import { useOffline } from './useOffline';

/** Today's remaining scans, asked for again whenever the screen, the app or the connection comes back. */
export function useScansLeft(): number | null {
  const quota = useQuotaCache((state) => state.quota);
  const focused = useIsFocused();
  const offline = useOffline();
  useQuery({ ...quotaQuery, enabled: focused && !offline, ...(quota === null && { staleTime: 0 }) });
  return scansLeft(quota, new Date());
}
