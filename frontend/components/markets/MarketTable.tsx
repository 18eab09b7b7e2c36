import type { SavedScan } from '@thrift/core';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui';
import { useEntitlement } from '@/services/billing/entitlement';
import { LockedTable } from './LockedTable';
import { MarketRow } from './MarketRow';
import { MissingPrices } from './MissingPrices';

/** Rows that were fetched with Premium stay when the subscription ends. */
export function MarketTable({ scan }: { scan: SavedScan }): ReactElement {
  const { isPremium } = useEntitlement();
  const rows = scan.marketEstimates;
  if (rows.length === 0 && !isPremium) return <LockedTable />;
  return (
    <Card title="Marketplaces">
      {rows.map((estimate) => (
        <MarketRow key={estimate.sourceUrl} estimate={estimate} />
      ))}
      {rows.length === 0 && <MissingPrices scan={scan} />}
    </Card>
  );
}
