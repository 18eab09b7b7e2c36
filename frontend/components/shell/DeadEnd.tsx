import type { ReactElement } from 'react';
import { Button, Screen, Text } from '@/components/ui';

interface DeadEndProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

/** A screen that has nothing to show, with the one way on. */
export function DeadEnd({ title, message, actionLabel, onAction }: DeadEndProps): ReactElement {
  return (
    <Screen title={title} footer={<Button label={actionLabel} onPress={onAction} />}>
      <Text tone="muted">{message}</Text>
    </Screen>
  );
}
