const { COLUMN_WIDTH, colors, fonts, radii, space, typeScale } = require('./constants/theme');

const mapValues = (tokens, convert) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, convert(value)]));
const px = (points) => `${points}px`;
const rem = (points) => `${points / 16}rem`;
// Phones cap the text size through a prop of Text, which browsers ignore.
const onWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';
const scalable = (points, maxScale) =>
  onWeb ? `min(${rem(points)}, ${px(points * maxScale)})` : rem(points);
const fontSize = ({ size, line, maxScale }) => [scalable(size, maxScale), scalable(line, maxScale)];
const steps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 44, 48,
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Text is in rem and space in px, so a browser's text size setting acts like a phone's.
    spacing: {
      px: '1px',
      ...Object.fromEntries(steps.map((step) => [step, px(step * 4)])),
      ...mapValues(space, px),
    },
    extend: {
      colors,
      borderRadius: mapValues(radii, px),
      fontFamily: fonts,
      // A line height makes iOS set a field's text off centre.
      fontSize: { ...mapValues(typeScale, fontSize), field: rem(typeScale.body.size) },
      maxWidth: { column: px(COLUMN_WIDTH) },
    },
  },
};
