import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text, type Tone } from './Text';

interface TextLinkProps {
  label: string;
  onPress(): void;
  tone?: Tone;
  className?: string;
}

/** A quiet action that reads as text and is still a full touch target. */
export function TextLink({ label, onPress, tone = 'primary', className = '' }: TextLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-touch min-w-touch max-w-full justify-center active:opacity-60 ${className}`}
    >
      <Text variant="smallStrong" tone={tone} className="underline">
        {label}
      </Text>
    </Pressable>
  );
}
