import { DEFAULT_SHIPPING_USD, ebayFee, withCosts, type SavedScan } from '@thrift/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, CardRow, Text } from '@/components/ui';
import { formatCost, formatPercent, formatUsd } from '@/services/format';
import { updateScan } from '@/store/history';
import { PriceRow } from './PriceRow';
import { netLine } from './wording';

export function ProfitPanel({ scan }: { scan: SavedScan }): ReactElement {
  const net = netLine(scan);
  const usualShipping = DEFAULT_SHIPPING_USD[scan.category];
  const assumed = scan.paidUsd === null ? scan.thriftUsd : null;
  const save = (costs: Parameters<typeof withCosts>[1]): void =>
    void updateScan(scan.id, (current) => withCosts(current, costs));

  return (
    <Card>
      <PriceRow
        prominent
        label="Price paid"
        caption={assumed === null ? undefined : `Assuming a typical ${formatUsd(assumed)}`}
        value={scan.paidUsd}
        placeholder={scan.thriftUsd ?? '0.00'}
        onChange={(paidUsd) => save({ paidUsd })}
      />
      <CardRow>
        <Text variant="small" tone="muted">
          eBay fee
        </Text>
        <Text>{formatCost(ebayFee(scan.medianUsd))}</Text>
      </CardRow>
      <PriceRow
        label="Shipping"
        value={scan.shippingUsd}
        placeholder={usualShipping}
        onChange={(shippingUsd) => save({ shippingUsd: shippingUsd ?? usualShipping })}
      />
      {net === null ? (
        <CardRow>
          <Text variant="small" tone="muted">
            Enter the price to see your profit.
          </Text>
        </CardRow>
      ) : (
        <CardRow>
          <View className="max-w-full">
            <Text variant="bodyStrong">{net.label}</Text>
            {net.marginPct !== null && (
              <Text variant="caption" tone="muted">
                {formatPercent(net.marginPct)} margin
              </Text>
            )}
          </View>
          <Text variant="heading" tone={net.loss ? 'skip' : 'ink'}>
            {formatUsd(net.netUsd)}
          </Text>
        </CardRow>
      )}
    </Card>
  );
}
