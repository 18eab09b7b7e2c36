import { fireEvent, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import { billing } from '@/services/billing/entitlement';
import { listPhotos } from '@/services/photos';
import { addScan, useHistory } from '@/store/history';
import { fakeBackend, refusal } from '@/test/backend';
import { aScanWithPhoto, wipeDevice } from '@/test/device';
import { launch, shown, tap } from '@/test/launch';

const onDevice = async () => ({
  scans: useHistory.getState().scans.length,
  photos: (await listPhotos()).length,
  token: await SecureStore.getItemAsync('session-token'),
});

let backend;
beforeEach(async () => {
  await wipeDevice();
  backend = fakeBackend();
  await addScan(aScanWithPhoto());
  await billing.purchase('weekly');
  await launch('/settings');
  await shown('Premium · Weekly');
});

it("opens this platform's store to manage the subscription", () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.press(screen.getByRole('link', { name: 'Manage subscription' }));
  expect(openURL).toHaveBeenCalledWith(
    expect.stringContaining(Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com'),
  );
});

it('deletes all scans and keeps the account', async () => {
  await tap('Delete all scans');
  await tap('Delete scans');
  await shown('All scans deleted.');
  expect(await onDevice()).toEqual({ scans: 0, photos: 0, token: 'token-1' });
});

it('deletes the account and local data, after which Restore brings Premium back', async () => {
  await tap('Request data deletion');
  await tap('Delete my data');
  await shown('Your data was deleted.');
  await shown('Free plan');
  expect(await onDevice()).toEqual({ scans: 0, photos: 0, token: null });
  expect(backend.accounts.size).toBe(0);

  await tap('Restore');
  await shown('Premium · Weekly');
});

it('clears nothing when the server fails to delete', async () => {
  backend.routes['/account/delete-request'] = () => refusal('internal');
  await tap('Request data deletion');
  await tap('Delete my data');
  await shown(/^Nothing was deleted/);
  expect(await onDevice()).toEqual({ scans: 1, photos: 1, token: 'token-1' });
});
