import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  price: 'font-heavy text-price',
  title: 'font-heavy text-title',
  verdict: 'font-heavy text-verdict',
  heading: 'font-heavy text-heading',
  body: 'font-regular text-body',
  bodyStrong: 'font-medium text-body',
  small: 'font-regular text-small',
  smallStrong: 'font-medium text-small',
  caption: 'font-regular text-caption',
  captionStrong: 'font-medium text-caption',
  label: 'font-medium text-caption uppercase tracking-wider',
} as const;

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  primary: 'text-primary',
  surface: 'text-surface',
  'on-primary-muted': 'text-on-primary-muted',
  gold: 'text-gold',
  buy: 'text-buy',
  borderline: 'text-borderline',
  skip: 'text-skip',
} as const;

export type TextVariant = keyof typeof VARIANTS;
/** Each tone is also a key of `colors`, for the icon beside the text. */
export type Tone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
}

/** Size, weight and colour come from `variant` and `tone`; `className` is for layout. */
export function Text({ variant = 'body', tone = 'ink', className = '', ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
