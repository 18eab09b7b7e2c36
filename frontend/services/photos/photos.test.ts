import { Directory, File, Paths } from 'expo-file-system';
import { wipeDevice } from '@/test/device';
import { deletePhotos, importPhoto, listPhotos, photoUri } from '.';

jest.mock('expo-image-manipulator', () => jest.requireActual('@/test/manipulator'));

beforeEach(wipeDevice);
afterEach(() => jest.restoreAllMocks());

it.each([
  ['4032x3024', '1600x1200'],
  ['3024x4032', '1200x1600'],
  ['1600x1600', '1600x1600'],
  ['640x480', '640x480'],
])('re-encodes a photo that decodes to %s as a %s JPEG', async (decoded, stored) => {
  const name = await importPhoto(`file:///picked/${decoded}.heic`);
  expect(await new File(await photoUri(name)).text()).toBe(`jpeg ${stored}`);
});

it("finds a photo after an update moves the app's folder", async () => {
  const name = await importPhoto('file:///picked/640x480.jpg');
  expect(name).not.toContain('/');

  const moved = new Directory(Paths.cache, 'new-container');
  new Directory(moved, 'photos').create({ intermediates: true });
  await new File(await photoUri(name)).move(new File(moved, 'photos', name));
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  expect(await photoUri(name)).toContain(`new-container/photos/${name}`);
});

it('deletes photos, and does not mind one that is already gone', async () => {
  const name = await importPhoto('file:///picked/640x480.jpg');
  await deletePhotos(['gone.jpg', name]);
  expect(await listPhotos()).toEqual([]);
  expect(await photoUri(name)).toBeNull();
});
