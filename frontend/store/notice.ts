import { create } from 'zustand';

/** A line that shows briefly over any screen. */
export const useNotice = create<{ notice: { text: string } | null }>(() => ({ notice: null }));

export function showNotice(text: string): void {
  useNotice.setState({ notice: { text } });
}

export function hideNotice(): void {
  useNotice.setState({ notice: null });
}
