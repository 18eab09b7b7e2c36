import type { SavedScan } from '@thrift/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { formatUsd } from '@/services/format';

export function RangeBar({ scan }: { scan: SavedScan }): ReactElement {
  const [low, high] = [formatUsd(scan.lowUsd), formatUsd(scan.highUsd)];
  const below = Number(scan.medianUsd) - Number(scan.lowUsd);
  const span = Number(scan.highUsd) - Number(scan.lowUsd);
  return (
    <View
      accessible
      role="group"
      aria-label={`Likely range ${low} to ${high}`}
      className="w-full flex-row flex-wrap items-center gap-x-2"
    >
      <Text variant="smallStrong" tone="surface">
        {low}
      </Text>
      <View className="h-3.5 grow basis-6 justify-center px-1.5">
        <View className="absolute inset-x-0 h-1.5 rounded-full bg-surface/25" />
        <View className="h-3.5">
          <View
            className="absolute -ml-[7px] h-3.5 w-3.5 rounded-full bg-gold"
            style={{ left: `${span > 0 ? (below / span) * 100 : 50}%` }}
          />
        </View>
      </View>
      <Text variant="smallStrong" tone="surface" className="ml-auto">
        {high}
      </Text>
    </View>
  );
}
