import { canReprice, type SavedScan } from '@thrift/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FieldError, Text } from '@/components/ui';
import { useOffline } from '@/hooks/useOffline';
import { syncEntitlement, useEntitlement } from '@/services/billing/entitlement';
import { repriceScan } from '@/services/reprice';
import { NO_PRICES, NO_PRICES_REASONS } from './wording';

export function MissingPrices({ scan }: { scan: SavedScan }): ReactElement {
  const offline = useOffline();
  const { isPremium } = useEntitlement();
  // A subscription bought offline is still news to the server.
  const lookup = useMutation({ mutationFn: () => syncEntitlement().then(() => repriceScan(scan)) });

  const locked = scan.marketSearch === 'locked';
  const worthAsking = isPremium && (locked || scan.marketSearch === 'failed');
  const canAsk = worthAsking && canReprice(scan, new Date());
  const reason = NO_PRICES_REASONS[scan.marketSearch];

  return (
    <View className="gap-row p-4">
      <View className="gap-1">
        {!locked && <Text variant="smallStrong">{NO_PRICES}</Text>}
        {reason !== null && (
          <Text variant="small" tone="muted">
            {reason}
            {canAsk && (offline ? ' Go online to look them up.' : ' Looking them up uses no scan.')}
            {worthAsking && !canAsk && ' Scan the item again to look them up.'}
          </Text>
        )}
      </View>
      {lookup.isError && <FieldError message={lookup.error.message} />}
      {canAsk && (
        <Button
          label="Get marketplace prices"
          variant="outline"
          disabled={offline}
          busy={lookup.isPending}
          onPress={() => lookup.mutate()}
        />
      )}
    </View>
  );
}
