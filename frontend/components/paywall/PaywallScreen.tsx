import { DAILY_LIMIT_MESSAGE, type Plan } from '@thrift/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, FieldError, Screen, Text } from '@/components/ui';
import { useRestore } from '@/hooks/useRestore';
import { billing, subscribe } from '@/services/billing/entitlement';
import { termsLine } from '@/services/billing/wording';
import { renewalNote } from '@/services/daily-limit';
import { goBack } from '@/services/routes';
import { showNotice } from '@/store/notice';
import { Benefits } from './Benefits';
import { PlanOption } from './PlanOption';

export function PaywallScreen(): ReactElement {
  const atLimit = useLocalSearchParams().reason === 'limit';
  const [plan, setPlan] = useState<Plan>('three_month');
  // Never cached, since a purchase ends the trial offer.
  const plans = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), gcTime: 0 });
  const purchase = useMutation({ mutationFn: subscribe, onSuccess: () => showNotice('Premium is on.') });
  const { restore, restoring } = useRestore(() => goBack());
  const offer = plans.data?.find((candidate) => candidate.plan === plan);

  const footer = offer && (
    <>
      {purchase.isError && <FieldError message="The subscription couldn't be started. Try again." />}
      <View>
        <Text variant="smallStrong" maxFontSizeMultiplier={1.5} className="text-center">
          {termsLine(offer)}
        </Text>
        <Text variant="caption" tone="muted" className="text-center">
          Renews until you cancel.
        </Text>
      </View>
      <Button
        label="Subscribe"
        busy={purchase.isPending}
        onPress={() => purchase.mutate(plan, { onSuccess: () => goBack() })}
      />
    </>
  );

  return (
    <Screen title={atLimit ? DAILY_LIMIT_MESSAGE : 'Go Premium'} onBack={() => goBack()} footer={footer}>
      {atLimit && <Text tone="muted">{renewalNote(new Date())} Or keep going with Premium.</Text>}
      <Benefits />
      {plans.isError && (
        <Banner
          kind="error"
          title="The plans couldn't be loaded"
          action={{ label: 'Retry', onPress: () => void plans.refetch() }}
        />
      )}
      <View role="radiogroup" aria-label="Plan" className="gap-row">
        {plans.data?.map((each) => (
          <PlanOption
            key={each.plan}
            offer={each}
            selected={each === offer}
            onPress={() => setPlan(each.plan)}
          />
        ))}
      </View>
      <Banner
        title="This build takes no payment"
        message="Subscribe unlocks Premium on this device for the trial or one period, and then it ends."
      />
      <View>
        <Text variant="caption" tone="muted" className="text-center">
          Cancel at any time in your App Store or Google Play subscriptions.
        </Text>
        <Button label="Restore" variant="plain" busy={restoring} onPress={restore} />
      </View>
    </Screen>
  );
}
