import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { colors } from '@/constants/theme';
import type { Tone } from './Text';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  tone?: Tone;
  busy?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  tone = 'ink',
  busy = false,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={busy}
      onPress={onPress}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-60 ${className}`}
    >
      {busy ? <ActivityIndicator color={colors[tone]} /> : <Icon size={22} color={colors[tone]} />}
    </Pressable>
  );
}
