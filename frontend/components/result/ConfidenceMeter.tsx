import { CONFIDENCE_LABELS, confidenceSchema, type Confidence } from '@thrift/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';

const BARS = ['h-1.5', 'h-[9px]', 'h-3'];

export function ConfidenceMeter({ confidence }: { confidence: Confidence }): ReactElement {
  const level = confidenceSchema.options.indexOf(confidence);
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <View aria-hidden className="flex-row items-end gap-0.5">
        {BARS.map((height, index) => (
          <View
            key={height}
            className={`w-1 rounded-full ${height} ${index <= level ? 'bg-gold' : 'bg-surface/25'}`}
          />
        ))}
      </View>
      <Text variant="small" tone="on-primary-muted" className="shrink">
        {`${CONFIDENCE_LABELS[confidence]} confidence`}
      </Text>
    </View>
  );
}
