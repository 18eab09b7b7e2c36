import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useEntitlement } from '@/services/billing/entitlement';
import { statusOf } from '@/services/billing/wording';
import { ROUTES } from '@/services/routes';

export function SubscriptionStatus(): ReactElement {
  const entitlement = useEntitlement();
  const { title, detail } = statusOf(entitlement);
  return (
    <View className="gap-section rounded-hero bg-primary p-screen">
      <View accessible className="gap-1">
        <Text variant="verdict" tone="surface">
          {title}
        </Text>
        <Text variant="small" tone="gold">
          {detail}
        </Text>
      </View>
      {!entitlement.isPremium && (
        <Button label="Go Premium" variant="gold" onPress={() => router.navigate(ROUTES.paywall)} />
      )}
    </View>
  );
}
