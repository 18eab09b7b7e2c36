import { focusManager, QueryClient, queryOptions } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { getQuota } from '@/services/api';
import { syncEntitlement } from '@/services/billing/entitlement';

// The screens watch the connection themselves. Left to react-query, an offline request would wait unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: 1 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));

/** The entitlement goes first, because the limit depends on it. */
export const quotaQuery = queryOptions({
  queryKey: ['quota'],
  queryFn: () => syncEntitlement().then(getQuota),
  staleTime: 30_000,
});
