import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/constants/theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose icon or row already says what it is. Screen readers still get the label. */
  hideLabel?: boolean;
  icon?: LucideIcon;
  error?: string;
}

export function TextField({
  label,
  hideLabel = false,
  icon: Icon,
  error,
  ...props
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const border = error ? 'border-skip' : focused ? 'border-primary' : 'border-rule';
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      <View className={`flex-row items-center gap-2 rounded-control border bg-input px-3 ${border}`}>
        {Icon && <Icon size={18} color={colors.muted} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          className="min-h-12 min-w-0 flex-1 py-3 font-regular text-field text-ink web:outline-none web:[field-sizing:content]"
          {...props}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
