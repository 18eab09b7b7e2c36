import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/shell/TabBar';
import { ROUTES } from '@/services/routes';
import { useSettings } from '@/store/settings';

export default function TabsLayout(): ReactElement {
  const onboardingDone = useSettings((settings) => settings.onboardingDone);
  if (!onboardingDone) return <Redirect href={ROUTES.onboarding} />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
