import { useWindowDimensions, type DimensionValue } from 'react-native';
import { typeScale } from '@/constants/theme';

/** A width that grows with the shopper's text size, for a box that must hold its text. */
export function useTextWidth(points: number): DimensionValue {
  return points * Math.min(useWindowDimensions().fontScale, typeScale.body.maxScale);
}
