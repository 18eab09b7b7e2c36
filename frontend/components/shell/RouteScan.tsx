import type { SavedScan } from '@thrift/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';
import { goToScan } from '@/services/routes';
import { useScan } from '@/store/history';
import { DeadEnd } from './DeadEnd';

/** Hands a screen the saved scan that the address names. */
export function RouteScan({ screen: Screen }: { screen: ComponentType<{ scan: SavedScan }> }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const saved = useScan(id);
  // A scan that was just deleted stays on screen while the screen slides away.
  const [last, setLast] = useState(saved);
  if (saved && saved !== last) setLast(saved);
  const scan = saved ?? (last?.id === id ? last : undefined);

  return scan ? (
    <Screen key={scan.id} scan={scan} />
  ) : (
    <DeadEnd
      title="Scan not found"
      message="It was deleted, or it was made on another device."
      actionLabel="Scan an item"
      onAction={goToScan}
    />
  );
}
