import type { Health } from '@thrift/core';
import { useQuery } from '@tanstack/react-query';
import { getHealth } from '@/services/api';

/** What the server can do, or undefined until it has said. */
export function useHealth(): Health | undefined {
  return useQuery({ queryKey: ['health'], queryFn: getHealth, staleTime: 5 * 60_000 }).data;
}
