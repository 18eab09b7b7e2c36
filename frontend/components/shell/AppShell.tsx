import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors } from '@/constants/theme';
import { useAppReady } from '@/hooks/useAppReady';
import { queryClient } from '@/services/queries';
import { NoticeToast } from './NoticeToast';

export function AppShell(): ReactElement | null {
  if (!useAppReady()) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors['primary-soft'] }}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        <View className="w-full max-w-column flex-1 self-center overflow-hidden bg-surface">
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.surface } }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="analyzing" options={{ animation: 'fade', gestureEnabled: false }} />
          </Stack>
          <NoticeToast />
        </View>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
