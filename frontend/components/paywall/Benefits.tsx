import { FREE_DAILY_SCANS, PREMIUM_DAILY_SCANS } from '@thrift/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useHealth } from '@/hooks/useHealth';

const MORE_SCANS = `${PREMIUM_DAILY_SCANS} scans a day with price estimates, up from ${FREE_DAILY_SCANS}`;
const MARKET_PRICES = 'Prices found on eBay, Mercari, Poshmark and Etsy, with links';

/** Marketplace prices are promised only by a server that can search for them. */
export function Benefits(): ReactElement {
  const benefits = useHealth()?.search ? [MORE_SCANS, MARKET_PRICES] : [MORE_SCANS];
  return (
    <View className="gap-row rounded-hero bg-primary p-screen">
      {benefits.map((benefit) => (
        <View key={benefit} className="flex-row gap-row">
          <Check size={22} color={colors.gold} />
          <Text tone="surface" className="flex-1">
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}
