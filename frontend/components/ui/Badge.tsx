import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  gold?: boolean;
}

export function Badge({ label, gold = false }: BadgeProps): ReactElement {
  return (
    <View className={`max-w-full rounded-card px-3 py-1 ${gold ? 'bg-gold' : 'bg-primary-soft'}`}>
      <Text variant="captionStrong" tone="primary">
        {label}
      </Text>
    </View>
  );
}
