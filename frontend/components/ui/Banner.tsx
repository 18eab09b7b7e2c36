import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { Text } from './Text';
import { TextLink } from './TextLink';

const KINDS = {
  info: { box: 'bg-primary-soft', tone: 'primary', icon: Info },
  warning: { box: 'bg-borderline-soft', tone: 'borderline', icon: CircleAlert },
  error: { box: 'bg-skip-soft', tone: 'skip', icon: CircleAlert },
} as const;

interface BannerProps {
  title: string;
  message?: string;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Banner({ title, message, kind = 'info', icon, action }: BannerProps): ReactElement {
  const { box, tone, icon: kindIcon } = KINDS[kind];
  const Icon = icon ?? kindIcon;
  return (
    <View className={`flex-row gap-2.5 rounded-control px-3.5 pt-3 ${action ? '' : 'pb-3'} ${box}`}>
      <Icon size={19} color={colors[tone]} />
      <View className="flex-1 items-start">
        <View accessible role="alert" aria-live="polite" className="w-full gap-0.5">
          <Text variant="smallStrong" tone={tone}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="small" tone={tone}>
              {message}
            </Text>
          )}
        </View>
        {action && <TextLink label={action.label} tone={tone} onPress={action.onPress} />}
      </View>
    </View>
  );
}
