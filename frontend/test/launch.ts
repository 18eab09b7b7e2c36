import { useNetInfo } from '@react-native-community/netinfo';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { queryClient } from '@/services/queries';
import { finishOnboarding } from '@/store/settings';

/** Starts the whole app from what the device has stored, past onboarding. */
export async function launch(initialUrl = '/', { isConnected = true } = {}) {
  useNetInfo.mockReturnValue({ isConnected });
  queryClient.clear();
  await finishOnboarding();
  renderRouter('./app', { initialUrl });
  await screen.findAllByRole('heading', {}, PATIENTLY);
}

export const PATIENTLY = { timeout: 20_000 };

export const button = (name) => screen.findByRole('button', { name }, PATIENTLY);

export const shown = (text) => screen.findByText(text, {}, PATIENTLY);

export async function tap(name) {
  const target = await button(name);
  await act(async () => fireEvent.press(target));
}

export function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
