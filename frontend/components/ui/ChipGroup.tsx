import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import { Text } from './Text';

interface ChipGroupProps<Value extends string> {
  label: string;
  /** Each value's label, in the order shown. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
  /** One line that scrolls to the screen's edges, in place of wrapping. */
  scroll?: boolean;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  scroll = false,
}: ChipGroupProps<Value>): ReactElement {
  const chips = (Object.keys(options) as Value[]).map((option) => (
    <Chip key={option} label={options[option]} selected={option === value} onPress={() => onChange(option)} />
  ));
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {scroll ? (
        <ScrollView
          horizontal
          className="-mx-screen -mb-1.5 web:[scrollbar-width:thin]"
          contentContainerClassName="gap-2 px-screen pb-1.5"
        >
          {chips}
        </ScrollView>
      ) : (
        <View className="flex-row flex-wrap gap-2">{chips}</View>
      )}
    </View>
  );
}
