import { CATEGORY_LABELS, CONDITION_LABELS, type SavedScan } from '@thrift/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useTextWidth } from '@/hooks/useTextWidth';

/** Two to a line, or one where the text is large. The card clips the rules that fall on its own edges. */
function Fact({ label, value }: { label: string; value: string | null }): ReactElement {
  const flexBasis = useTextWidth(136);
  return (
    <View
      accessible
      style={{ flexBasis }}
      className="max-w-full grow gap-0.5 border-l border-t border-rule px-4 py-3"
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="small" tone={value === null ? 'muted' : 'ink'}>
        {value ?? 'Not found'}
      </Text>
    </View>
  );
}

export function ItemFacts({ scan }: { scan: SavedScan }): ReactElement {
  const condition = CONDITION_LABELS[scan.condition] + (scan.conditionAssumed ? ' (assumed)' : '');
  return (
    <Card title="Item">
      <View className="-ml-px -mt-px flex-row flex-wrap">
        <Fact label="Brand" value={scan.brand} />
        <Fact label="Era" value={scan.era} />
        <Fact label="Condition" value={condition} />
        <Fact label="Category" value={CATEGORY_LABELS[scan.category]} />
      </View>
    </Card>
  );
}
