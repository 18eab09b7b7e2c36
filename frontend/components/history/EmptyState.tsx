import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { colors } from '@/constants/theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The way on. */
  children: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-row py-8">
      <View className="rounded-full bg-gold p-5">
        <Icon size={32} color={colors.primary} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="mb-2 text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
