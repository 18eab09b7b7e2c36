import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { colors } from '@/constants/theme';
import type { Tone } from './Text';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  tone?: Tone;
  busy?: boolean;
  /** On a white disc, to stand out on a photo. */
  onPhoto?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  tone = 'ink',
  busy = false,
  onPhoto = false,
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
      <View className={`h-9 w-9 items-center justify-center rounded-full ${onPhoto ? 'bg-surface' : ''}`}>
        {busy ? (
          <ActivityIndicator color={colors[tone]} />
        ) : (
          <Icon size={onPhoto ? 18 : 22} color={colors[tone]} />
        )}
      </View>
    </Pressable>
  );
}
