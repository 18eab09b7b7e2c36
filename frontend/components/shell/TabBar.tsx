import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors, floatingShadow } from '@/constants/theme';
import { useTabBarHeight, useTabBarOffset } from '@/hooks/useTabBarSpace';

const TABS: { route: string; label: string; Icon: LucideIcon }[] = [
  { route: 'index', label: 'Scan', Icon: ScanLine },
  { route: 'history', label: 'History', Icon: Clock },
  { route: 'settings', label: 'Settings', Icon: Settings },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const bottom = useTabBarOffset();
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && useTabBarHeight.setState({ height: layout.height })
      }
      className="absolute inset-x-4 flex-row rounded-bar bg-surface px-1"
      style={{ bottom, boxShadow: floatingShadow }}
    >
      {TABS.map(({ route, label, Icon }) => {
        const selected = state.routes[state.index]?.name === route;
        const tone = selected ? 'primary' : 'muted';
        return (
          <Pressable
            key={route}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            onPress={() => navigation.navigate(route)}
            className="grow basis-16 items-center gap-0.5 py-2.5 active:opacity-60"
          >
            <View
              className={`h-[30px] w-14 items-center justify-center rounded-full ${selected ? 'bg-gold' : 'bg-surface'}`}
            >
              <Icon size={22} color={colors[tone]} />
            </View>
            <Text variant={selected ? 'barStrong' : 'bar'} tone={tone}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
