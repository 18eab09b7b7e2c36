/** The one source of the look. Tailwind reads it, and so do icons and drawings, which take no classes. */
export const colors = {
  primary: '#1A332E',
  'primary-soft': '#EDF1F0',
  'on-primary-muted': '#C5CFCC',
  gold: '#D4C19C',
  'gold-deep': '#9A8250',
  'gold-soft': '#FBF9F4',
  surface: '#FFFFFF',
  canvas: '#F9F9F9',
  input: '#F4F5F7',
  rule: '#E0E0E0',
  ink: '#000000',
  muted: '#6B6B6B',
  buy: '#176B34',
  'buy-soft': '#E6F4EA',
  borderline: '#7A5A12',
  'borderline-soft': '#FBF3DF',
  skip: '#B3261E',
  'skip-soft': '#FCE8E6',
} as const;

export const radii = { control: 10, card: 16, hero: 24, bar: 28 } as const;

export const space = { screen: 20, section: 16, row: 12, touch: 44 } as const;

/** Each weight is a family of its own on phones. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_600SemiBold',
  heavy: 'Inter_700Bold',
} as const;

/** Points at the default text size. Large type and the pinned bars grow less, to leave room for the rest. */
export const typeScale = {
  price: { size: 40, line: 46, maxScale: 1.3 },
  title: { size: 28, line: 34, maxScale: 1.45 },
  verdict: { size: 22, line: 28, maxScale: 1.5 },
  heading: { size: 18, line: 23, maxScale: 1.8 },
  body: { size: 16, line: 22, maxScale: 2 },
  button: { size: 16, line: 22, maxScale: 1.5 },
  small: { size: 14, line: 19, maxScale: 2 },
  caption: { size: 12, line: 16, maxScale: 2 },
  bar: { size: 12, line: 16, maxScale: 1.5 },
} as const;

/** On a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 480;

export const floatingShadow = '0 6px 24px rgba(26, 51, 46, 0.16)';
