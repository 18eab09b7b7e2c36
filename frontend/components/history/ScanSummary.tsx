import type { SavedScan } from '@thrift/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo, Text, VerdictChip } from '@/components/ui';
import { formatUsd } from '@/services/format';
import { scanDay } from './scan-day';

export function ScanSummary({ scan }: { scan: SavedScan }): ReactElement {
  return (
    <>
      <Photo name={scan.photoUris[0]} className="h-16 w-16 rounded-control" />
      <View className="shrink grow basis-[8rem] gap-1">
        <Text variant="smallStrong" numberOfLines={2}>
          {scan.title}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full">
            <Text variant="heading" maxFontSizeMultiplier={1.5}>
              {formatUsd(scan.medianUsd)}
            </Text>
            <Text variant="caption" tone="muted">
              {scanDay(scan.createdAt, new Date())}
            </Text>
          </View>
          <VerdictChip verdict={scan.verdict} />
        </View>
      </View>
    </>
  );
}
