import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Some devices have no motor, which is nothing to report. */
export function markVerdict(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
