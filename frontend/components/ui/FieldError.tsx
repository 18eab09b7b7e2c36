import type { ReactElement } from 'react';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Text role="alert" aria-live="polite" variant="small" tone="skip">
      {message}
    </Text>
  );
}
