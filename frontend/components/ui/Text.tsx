import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale } from '@/constants/theme';

const VARIANTS = {
  price: { classes: 'font-heavy text-price', scale: typeScale.price },
  title: { classes: 'font-heavy text-title', scale: typeScale.title },
  verdict: { classes: 'font-heavy text-verdict', scale: typeScale.verdict },
  heading: { classes: 'font-heavy text-heading', scale: typeScale.heading },
  body: { classes: 'font-regular text-body', scale: typeScale.body },
  bodyStrong: { classes: 'font-medium text-body', scale: typeScale.body },
  button: { classes: 'font-medium text-button', scale: typeScale.button },
  small: { classes: 'font-regular text-small', scale: typeScale.small },
  smallStrong: { classes: 'font-medium text-small', scale: typeScale.small },
  caption: { classes: 'font-regular text-caption', scale: typeScale.caption },
  captionStrong: { classes: 'font-medium text-caption', scale: typeScale.caption },
  bar: { classes: 'font-regular text-bar', scale: typeScale.bar },
  barStrong: { classes: 'font-medium text-bar', scale: typeScale.bar },
  label: { classes: 'font-medium text-caption uppercase tracking-wider', scale: typeScale.caption },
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
  const { classes, scale } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={scale.maxScale}
      className={`${classes} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
