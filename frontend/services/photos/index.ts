import { PHOTO_LONG_EDGE } from '@thrift/core';
import { newId } from '@/services/ids';
import { writePhoto } from './files';
import { shrinkToJpeg } from './resize';

export { deletePhotos, listPhotos, photoPart, photoUri } from './files';
export { shrinkToJpeg };

/** Keeps an upload-ready private copy of a picked photo, and returns its name. */
export async function importPhoto(pickedUri: string): Promise<string> {
  const { uri } = await shrinkToJpeg(pickedUri, PHOTO_LONG_EDGE, { compress: 0.8 });
  const name = `${newId()}.jpg`;
  await writePhoto(name, uri);
  return name;
}
