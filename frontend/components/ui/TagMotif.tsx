import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '@/constants/theme';

const TAG = 'M-14 0h28l20 24v74a8 8 0 0 1-8 8h-52a8 8 0 0 1-8-8v-74z';
const HANGING = [
  'translate(176 4) rotate(-12)',
  'translate(112 -22) rotate(24)',
  'translate(52 -70) rotate(48)',
];

/** Faint price tags hanging in a screen's top corner. */
export function TagMotif(): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute right-0 top-0 opacity-30">
      <Svg
        width={220}
        height={130}
        viewBox="-20 0 220 130"
        fill="none"
        stroke={colors.gold}
        strokeWidth={1.25}
      >
        {HANGING.map((transform) => (
          <G key={transform} transform={transform}>
            <Path d={TAG} />
            <Circle cy={18} r={5} />
            <Path d="M0 13v-60" />
          </G>
        ))}
      </Svg>
    </View>
  );
}
