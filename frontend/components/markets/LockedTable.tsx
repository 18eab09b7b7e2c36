import { MARKET_LABELS } from '@thrift/core';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, CardRow, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useHealth } from '@/hooks/useHealth';
import { ROUTES } from '@/services/routes';
import { NO_PRICES_REASONS } from './wording';

export function LockedTable(): ReactElement {
  const searchIsOff = useHealth()?.search === false;
  return (
    <Card title="Marketplaces">
      {Object.values(MARKET_LABELS).map((market) => (
        <CardRow key={market} accessible aria-label={`${market}, locked`}>
          <Text variant="small" tone="muted">
            {market}
          </Text>
          <Lock size={16} color={colors.muted} />
        </CardRow>
      ))}
      <View className="gap-row p-4">
        <Text variant="small" tone="muted">
          {searchIsOff ? NO_PRICES_REASONS.off : 'Premium shows the prices found on each, with links.'}
        </Text>
        <Button label="Go Premium" variant="gold" onPress={() => router.navigate(ROUTES.paywall)} />
      </View>
    </Card>
  );
}
