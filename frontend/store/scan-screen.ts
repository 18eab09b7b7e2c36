import type { PhotoSlot } from '@thrift/core';
import { create } from 'zustand';
import { useDraft } from './draft';

export interface Problem {
  title: string;
  message: string;
}

interface ScanScreenState {
  /** Slots whose photo is being resized. */
  preparing: PhotoSlot[];
  /** Why the draft came back from the camera or the server. */
  problem: Problem | null;
}

export const useScanScreen = create<ScanScreenState>(() => ({ preparing: [], problem: null }));

export function setProblem(problem: Problem | null): void {
  useScanScreen.setState({ problem });
}

export function setPreparing(slot: PhotoSlot, busy: boolean): void {
  useScanScreen.setState(({ preparing }) => ({
    preparing: busy ? [...preparing, slot] : preparing.filter((other) => other !== slot),
  }));
}

// A problem is about one draft, and goes when the shopper changes it.
useDraft.subscribe((now, before) => {
  if (now.scanId !== before.scanId) setProblem(null);
});
