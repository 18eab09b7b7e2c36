import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors } from '@/constants/theme';

interface SheetRowProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  onPress(): void;
}

export function SheetRow({ icon: Icon, label, detail, onPress }: SheetRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={detail === undefined ? label : `${label}: ${detail}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2 active:bg-input"
    >
      <Icon size={20} color={colors.primary} />
      <View className="flex-1">
        <Text variant="smallStrong">{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
