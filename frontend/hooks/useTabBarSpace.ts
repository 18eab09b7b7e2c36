import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { space } from '@/constants/theme';

/** Measured by the bar, which grows with the text size. */
export const useTabBarHeight = create<{ height: number }>(() => ({ height: 68 }));

export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.row);
}

/** The bottom padding that keeps a tab's content clear of the floating bar. */
export function useTabBarSpace(): number {
  return useTabBarHeight((state) => state.height) + useTabBarOffset() + space.row;
}
