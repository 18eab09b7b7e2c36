import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native';
import { colors } from '@/constants/theme';
import { Text, type Tone } from './Text';

const VARIANTS = {
  filled: { box: 'bg-primary', tone: 'surface' },
  outline: { box: 'border border-primary bg-surface', tone: 'primary' },
  plain: { box: '', tone: 'primary' },
  danger: { box: 'bg-skip', tone: 'surface' },
  dangerOutline: { box: 'border border-skip bg-surface', tone: 'skip' },
  locked: { box: 'border border-rule bg-input', tone: 'muted' },
  gold: { box: 'bg-gold', tone: 'primary' },
  onPrimary: { box: 'border border-on-primary-muted', tone: 'surface' },
} satisfies Record<string, { box: string; tone: Tone }>;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon: Icon,
  busy = false,
  disabled,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const { box, tone } = VARIANTS[disabled ? 'locked' : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-2.5 py-2 active:opacity-70 ${box} ${className}`}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        Icon && (
          <View>
            <Icon size={20} color={colors[tone]} />
          </View>
        )
      )}
      <Text variant="button" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
