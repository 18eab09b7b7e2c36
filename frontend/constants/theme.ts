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

/** Size and line height, in points at the default text size. */
export const typeScale = {
  price: [40, 46],
  title: [28, 34],
  verdict: [22, 28],
  heading: [18, 23],
  body: [16, 22],
  small: [14, 19],
  caption: [12, 16],
} as const;

/** On a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 480;

export const floatingShadow = '0 6px 24px rgba(26, 51, 46, 0.16)';
