import { VERDICT_LABELS, type Verdict } from '@thrift/core';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { Text } from './Text';

const LOOKS = {
  buy: { Icon: Check, box: 'bg-buy-soft' },
  borderline: { Icon: Minus, box: 'bg-borderline-soft' },
  skip: { Icon: X, box: 'bg-skip-soft' },
} as const;

interface VerdictChipProps {
  verdict: Verdict;
  large?: boolean;
}

export function VerdictChip({ verdict, large = false }: VerdictChipProps): ReactElement {
  const { Icon, box } = LOOKS[verdict];
  return (
    <View
      className={`flex-row items-center rounded-full ${box} ${large ? 'gap-2 px-4 py-2' : 'gap-1 px-2.5 py-1'}`}
    >
      <Icon size={large ? 24 : 14} strokeWidth={2.5} color={colors[verdict]} />
      <Text variant={large ? 'verdict' : 'captionStrong'} tone={verdict}>
        {VERDICT_LABELS[verdict]}
      </Text>
    </View>
  );
}
