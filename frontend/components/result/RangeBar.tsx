import { CONFIDENCE_LABELS, type SavedScan } from '@thrift/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { formatUsd } from '@/services/format';

export function RangeBar({ scan }: { scan: SavedScan }): ReactElement {
  const [low, high] = [formatUsd(scan.lowUsd), formatUsd(scan.highUsd)];
  const below = Number(scan.medianUsd) - Number(scan.lowUsd);
  const span = Number(scan.highUsd) - Number(scan.lowUsd);
  const confidence = `${CONFIDENCE_LABELS[scan.confidence]} confidence`;
  return (
    <View className="w-full gap-1.5">
      <View
        accessible
        role="img"
        aria-label={`Likely range ${low} to ${high}`}
        className="h-4 justify-center px-2"
      >
        <View className="absolute inset-x-0 h-1.5 rounded-full bg-surface/25" />
        <View className="h-4">
          <View
            className="absolute -ml-2 h-4 w-4 rounded-full bg-gold"
            style={{ left: `${span > 0 ? (below / span) * 100 : 50}%` }}
          />
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="smallStrong" tone="surface">
          {low}
        </Text>
        <Text variant="small" tone={scan.confidence === 'low' ? 'gold' : 'on-primary-muted'}>
          {confidence}
        </Text>
        <Text variant="smallStrong" tone="surface">
          {high}
        </Text>
      </View>
    </View>
  );
}
