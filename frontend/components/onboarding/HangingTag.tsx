import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/constants/theme';

const OUTLINE = 'M42 1h44l38 42v119a14 14 0 0 1-14 14H18a14 14 0 0 1-14-14V43z';

/** A gold price tag on its string, in a card that takes whatever height the text leaves. */
export function HangingTag({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View
      aria-hidden
      className="mt-4 min-h-[220px] grow items-center overflow-hidden rounded-hero bg-primary"
    >
      <View className="w-0.5 grow bg-gold" />
      <View className="items-center">
        <Svg width={128} height={178}>
          <Path d={OUTLINE} fill={colors.gold} />
          <Circle cx={64} cy={28} r={8} fill={colors.primary} />
          <Path d="M64 0v22" stroke={colors['gold-deep']} strokeWidth={2} />
        </Svg>
        <View className="absolute bottom-10">
          <Icon size={60} strokeWidth={1.5} color={colors.primary} />
        </View>
      </View>
      <View className="grow" />
    </View>
  );
}
