import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Screen, Text } from '@/components/ui';
import { ROUTES } from '@/services/routes';
import { finishOnboarding, useSettings } from '@/store/settings';
import { HangingTag } from './HangingTag';
import { PANELS } from './panels';

export function OnboardingScreen(): ReactElement {
  const [step, setStep] = useState(0);
  const done = useSettings((settings) => settings.onboardingDone);
  if (done) return <Redirect href={ROUTES.scan} />;

  const { icon, title, text } = PANELS[step] ?? PANELS[0];
  const advance = (): void => (step + 1 < PANELS.length ? setStep(step + 1) : void finishOnboarding());

  return (
    // The key starts each panel at its top, where large text makes it scroll.
    <Screen key={step} footer={<Button label="Continue" onPress={advance} />}>
      <HangingTag icon={icon} />
      <View aria-live="polite" className="min-h-[190px] gap-2">
        <Text variant="label" tone="muted">
          Step {step + 1} of {PANELS.length}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="muted">{text}</Text>
      </View>
    </Screen>
  );
}
