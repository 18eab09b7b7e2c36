import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { listPhotos } from '@/services/photos';
import { addScan, useHistory } from '@/store/history';
import { fakeBackend } from '@/test/backend';
import { aScanWithPhoto, fillDevice, wipeDevice } from '@/test/device';
import { button, launch, PATIENTLY, shown, tap, typeInto } from '@/test/launch';

const titles = () => useHistory.getState().scans.map((scan) => scan.title);
const swipeableOf = (scan) =>
  screen.UNSAFE_getAllByType(Swipeable).find(({ props }) => props.testID === `scan-${scan.id}`);

let jeans, lamp;
beforeEach(async () => {
  await wipeDevice();
  fakeBackend();
  jeans = aScanWithPhoto({ title: 'Jeans', createdAt: '2027-01-01T10:00:00.000Z' });
  lamp = aScanWithPhoto({ title: 'Lamp', createdAt: '2027-01-02T10:00:00.000Z' });
  await addScan(jeans);
  await addScan(lamp);
  await launch('/history');
  await button(/^Jeans/);
});

it('deletes a swiped row and its photo after confirmation, and the release opens nothing', async () => {
  const { props } = swipeableOf(jeans);
  act(() => void props.onSwipeableOpenStartDrag());
  await tap(/^Jeans/);
  act(() => void props.onSwipeableOpen());
  expect(screen).toHavePathname('/history');
  expect(titles()).toEqual(['Lamp', 'Jeans']);

  await tap('Delete scan');
  await waitFor(async () => expect(await listPhotos()).toEqual(lamp.photoUris), PATIENTLY);
  expect(titles()).toEqual(['Lamp']);
});

it('never hands a swiped row on to another scan', async () => {
  act(() => void swipeableOf(lamp).props.onSwipeableOpenStartDrag());
  // The list now draws the jeans in the cell that held the lamp.
  typeInto('Search scans', 'lamp');
  typeInto('Search scans', 'jeans');
  await tap(/^Jeans/);
  expect(screen).toHavePathname(`/scan/${jeans.id}`);
});

it("offers deletion as a screen reader's action, and says when it fails", async () => {
  fireEvent(await button(/^Lamp/), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('Read-only'));
  await tap('Delete scan');
  await shown("The scan couldn't be deleted. Try again.");
  expect(titles()).toEqual(['Lamp', 'Jeans']);
});

it('reports a failed write until it is saved again', async () => {
  const freeSpace = fillDevice();
  await act(() => addScan(aScanWithPhoto({ title: 'Vase' })));
  freeSpace();
  await shown("1 scan couldn't be saved");
  await tap('Save again');
  await waitFor(() => expect(screen.queryByText("1 scan couldn't be saved")).toBeNull(), PATIENTLY);
});
