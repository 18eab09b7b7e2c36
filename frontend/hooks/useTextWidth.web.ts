import type { DimensionValue } from 'react-native';

/** A browser reports no font scale; its text size setting changes the rem. */
export function useTextWidth(points: number): DimensionValue {
  return `${points / 16}rem` as DimensionValue;
}
