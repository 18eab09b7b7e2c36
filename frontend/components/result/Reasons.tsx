import type { SavedScan } from '@thrift/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { colors } from '@/constants/theme';

const GENERAL_TIP = 'A sharp photo of the tag or mark, or the brand typed in, would give a surer price.';

function Line({ icon: Icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View className="flex-row gap-2.5 px-4 py-3">
      <View className="pt-0.5">
        <Icon size={16} color={colors.primary} />
      </View>
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function Reasons({ scan }: { scan: SavedScan }): ReactElement | null {
  const tips = scan.tips.length === 0 && scan.confidence === 'low' ? [GENERAL_TIP] : scan.tips;
  if (scan.evidence.length + tips.length === 0) return null;
  return (
    <Card title="Why this estimate">
      {scan.evidence.map((text, index) => (
        <Line key={index} icon={CircleDot} text={text} />
      ))}
      {tips.length > 0 && (
        <View className="bg-gold-soft pt-3">
          <Text role="heading" variant="label" tone="borderline" className="px-4">
            What would help
          </Text>
          {tips.map((text, index) => (
            <Line key={index} icon={Lightbulb} text={text} />
          ))}
        </View>
      )}
    </Card>
  );
}
