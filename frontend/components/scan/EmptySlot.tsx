import type { PhotoSlot } from '@thrift/core';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { SLOT_GUIDES } from './slots';

interface EmptySlotProps {
  slot: PhotoSlot;
  onPress(): void;
}

const CORNERS = [
  'left-4 top-4 rounded-tl-control border-l-2 border-t-2',
  'right-4 top-4 rounded-tr-control border-r-2 border-t-2',
  'bottom-4 left-4 rounded-bl-control border-b-2 border-l-2',
  'bottom-4 right-4 rounded-br-control border-b-2 border-r-2',
];

/** The item's slot is drawn as a viewfinder, since it is the screen's first step. */
export function EmptyItemSlot({ slot, onPress }: EmptySlotProps): ReactElement {
  const { Icon, hint } = SLOT_GUIDES[slot];
  return (
    <Pressable
      role="button"
      aria-label="Add item photo"
      accessibilityHint={hint}
      onPress={onPress}
      className="grow items-center justify-center gap-1 rounded-hero bg-primary px-8 py-3 active:opacity-80"
    >
      {CORNERS.map((corner) => (
        <View key={corner} className={`absolute h-7 w-7 border-gold ${corner}`} />
      ))}
      <View className="mb-1 h-14 w-14 items-center justify-center rounded-full bg-gold">
        <Icon size={28} color={colors.primary} />
      </View>
      <Text variant="heading" tone="surface" className="text-center">
        Add item photo
      </Text>
      <Text variant="small" tone="on-primary-muted" className="text-center">
        {hint}
      </Text>
    </Pressable>
  );
}

export function EmptyExtraSlot({ slot, onPress }: EmptySlotProps): ReactElement {
  const { name, Icon, hint } = SLOT_GUIDES[slot];
  return (
    <Pressable
      role="button"
      aria-label={`Add ${slot} photo`}
      accessibilityHint={`Optional. ${hint}`}
      onPress={onPress}
      className="grow items-center justify-center gap-1 rounded-card border border-dashed border-gold-deep bg-gold-soft px-1.5 py-2.5 active:opacity-60"
    >
      <Icon size={22} color={colors.primary} />
      <Text variant="bodyStrong" className="text-center">
        {name}{' '}
        <Text variant="caption" tone="muted">
          optional
        </Text>
      </Text>
      <Text variant="caption" tone="muted" className="text-center">
        {hint}
      </Text>
    </Pressable>
  );
}
