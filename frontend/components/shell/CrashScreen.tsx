import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { DeadEnd } from './DeadEnd';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <DeadEnd
      title="Something went wrong"
      message="Your saved scans and draft photos are still on this device."
      actionLabel="Try again"
      onAction={retry}
    />
  );
}
