import { useMutation } from '@tanstack/react-query';
import { restoreSubscription } from '@/services/billing/entitlement';
import { showNotice } from '@/store/notice';

export function useRestore(onRestored?: () => void): { restore(): void; restoring: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: restoreSubscription,
    onSuccess: ({ isPremium }) =>
      showNotice(isPremium ? 'Premium restored.' : 'No active subscription to restore.'),
    onError: () => showNotice("Your subscription couldn't be checked. Try again."),
  });
  return {
    restore: () => mutate(undefined, { onSuccess: ({ isPremium }) => isPremium && onRestored?.() }),
    restoring: isPending,
  };
}
