import { MARKET_LABELS, PRICE_KIND_LABELS, type MarketEstimate } from '@thrift/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge, CardRow, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { formatUsd } from '@/services/format';
import { openPage } from '@/services/links';

export function MarketRow({ estimate }: { estimate: MarketEstimate }): ReactElement {
  const market = MARKET_LABELS[estimate.market];
  const value = formatUsd(estimate.valueUsd);
  const kind = PRICE_KIND_LABELS[estimate.kind];
  return (
    <Pressable
      role="link"
      aria-label={`${market}, ${value}, ${kind}. Open source page`}
      onPress={() => openPage(estimate.sourceUrl)}
      className="active:bg-input"
    >
      <CardRow className="min-h-12">
        <Text variant="small">{market}</Text>
        <View className="max-w-full flex-row flex-wrap items-center gap-2">
          <Text variant="smallStrong">{value}</Text>
          <View className="min-w-[5rem] items-center">
            <Badge label={kind} gold={estimate.kind === 'sold'} />
          </View>
          <ExternalLink size={18} color={colors.primary} />
        </View>
      </CardRow>
    </Pressable>
  );
}
