import { parsePriceInput, PRICE_INPUT_MESSAGE, type Usd } from '@thrift/core';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import { CardRow, FieldError, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useTextWidth } from '@/hooks/useTextWidth';
import { formatPriceInput } from '@/services/format';

interface PriceRowProps {
  label: string;
  caption?: string;
  value: Usd | null;
  /** What the figures assume while the field is empty. */
  placeholder: Usd;
  prominent?: boolean;
  /** Called with every readable price as it is typed, and with null for an empty field. */
  onChange(value: Usd | null): void;
}

/** The start of a price, such as the point of ".50", is not yet a mistake. */
const UNFINISHED = /^[\s$]*[.,]?$/;

export function PriceRow({
  label,
  caption,
  value,
  placeholder,
  prominent = false,
  onChange,
}: PriceRowProps): ReactElement {
  const input = useRef<TextInput>(null);
  const labelWidth = useTextWidth(104);
  const inputWidth = useTextWidth(92);
  const [typed, setTyped] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  const text = typed ?? (value === null ? '' : formatPriceInput(value));
  const unreadable = parsePriceInput(text).kind === 'invalid';
  const showError = unreadable && !(focused && UNFINISHED.test(text));

  function type(next: string): void {
    setTyped(next);
    const price = parsePriceInput(next);
    if (price.kind !== 'invalid') onChange(price.kind === 'price' ? price.usd : null);
  }

  function leave(): void {
    setFocused(false);
    if (!unreadable) setTyped(null);
  }

  const border = showError
    ? 'border-skip'
    : focused
      ? 'border-primary'
      : prominent
        ? 'border-gold-deep'
        : 'border-input';
  return (
    <CardRow className="gap-y-1 pr-2">
      <View className="grow" style={{ flexBasis: labelWidth }}>
        <Text variant={prominent ? 'bodyStrong' : 'small'} tone={prominent ? 'ink' : 'muted'}>
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => input.current?.focus()}
        className={`max-w-full flex-row items-center rounded-control border pl-2.5 ${border} ${prominent ? 'bg-gold-soft' : 'bg-input'}`}
      >
        <Text aria-hidden variant="small" tone="muted">
          $
        </Text>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={showError}
          value={text}
          placeholder={formatPriceInput(placeholder)}
          placeholderTextColor={colors.muted}
          inputMode="decimal"
          autoComplete="off"
          selectTextOnFocus={!prominent}
          maxFontSizeMultiplier={2}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          style={{ width: inputWidth }}
          className={`min-h-touch min-w-0 shrink py-1 pr-2 text-right text-field text-ink web:outline-none ${prominent && text ? 'font-medium' : 'font-regular'}`}
        />
      </Pressable>
      {showError && (
        <View className="w-full items-end pr-2">
          <FieldError message={PRICE_INPUT_MESSAGE} />
        </View>
      )}
    </CardRow>
  );
}
