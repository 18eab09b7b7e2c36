import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { PlanOffer } from '@/services/billing/billing';
import { PLAN_LABELS, renewalLine, trialLine } from '@/services/billing/wording';

interface PlanOptionProps {
  offer: PlanOffer;
  selected: boolean;
  onPress(): void;
}

export function PlanOption({ offer, selected, onPress }: PlanOptionProps): ReactElement {
  const Mark = selected ? CircleCheck : Circle;
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={`flex-row items-center gap-row rounded-card border-2 p-3.5 active:opacity-70 ${selected ? 'border-primary bg-gold-soft' : 'border-rule bg-surface'}`}
    >
      <Mark size={22} color={selected ? colors.primary : colors.muted} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="bodyStrong">{PLAN_LABELS[offer.plan]}</Text>
          <Text variant="heading">{offer.price}</Text>
        </View>
        <Text variant="small" tone="muted">
          Renews {renewalLine(offer)}
        </Text>
        <Text variant="small" tone={offer.trialDays === null ? 'muted' : 'buy'}>
          {trialLine(offer)}
        </Text>
      </View>
    </Pressable>
  );
}
