import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text } from './Text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
}

/** One choice of several. Put a set of them in a View with `role="radiogroup"`. */
export function Chip({ label, selected, onPress }: ChipProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-touch min-w-touch max-w-full items-center justify-center rounded-bar border px-4 py-1 active:opacity-70 ${selected ? 'border-primary bg-primary' : 'border-rule bg-surface'}`}
    >
      <Text variant={selected ? 'smallStrong' : 'small'} tone={selected ? 'surface' : 'ink'}>
        {label}
      </Text>
    </Pressable>
  );
}
