import * as z from 'zod';
import { create } from 'zustand';
import { persisted } from './persisted';

const settingsSchema = z.object({ onboardingDone: z.boolean() });
type Settings = z.infer<typeof settingsSchema>;

const FIRST_LAUNCH: Settings = { onboardingDone: false };
const stored = persisted('settings', settingsSchema);

export const useSettings = create<Settings>(() => FIRST_LAUNCH);

export async function loadSettings(): Promise<void> {
  useSettings.setState((await stored.read()) ?? FIRST_LAUNCH);
}

export async function finishOnboarding(): Promise<void> {
  useSettings.setState({ onboardingDone: true });
  // On a full device the panels show once more, which is no reason to keep the shopper out.
  await stored.write(useSettings.getState()).catch(() => undefined);
}
