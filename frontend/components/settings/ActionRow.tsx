import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Text, type Tone } from '@/components/ui';
import { colors } from '@/constants/theme';

interface ActionRowProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  role?: 'button' | 'link';
  tone?: Tone;
  busy?: boolean;
}

export function ActionRow({
  label,
  icon: Icon,
  onPress,
  role = 'button',
  tone = 'ink',
  busy = false,
}: ActionRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={busy}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-row px-4 py-2 active:bg-input"
    >
      {busy ? <ActivityIndicator color={colors[tone]} /> : <Icon size={20} color={colors[tone]} />}
      <Text tone={tone} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
