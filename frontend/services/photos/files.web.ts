import { createStore, delMany, get, keys, set } from 'idb-keyval';

const store = createStore('thrift-scanner', 'photos');
const objectUrls = new Map<string, string>();

/** Takes the data address that `shrinkToJpeg` gives on the web. */
export async function writePhoto(name: string, dataUri: string): Promise<void> {
  // Bytes, because Safari's private windows refuse to store a Blob.
  const text = atob(dataUri.slice(dataUri.indexOf(',') + 1));
  await set(name, Uint8Array.from(text, (byte) => byte.charCodeAt(0)).buffer, store);
}

export async function photoPart(name: string): Promise<Blob | null> {
  const bytes = await get<ArrayBuffer>(name, store);
  return bytes ? new File([bytes], name, { type: 'image/jpeg' }) : null;
}

export async function photoUri(name: string): Promise<string | null> {
  if (!objectUrls.has(name)) {
    const photo = await photoPart(name);
    if (photo && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(photo));
  }
  return objectUrls.get(name) ?? null;
}

export async function deletePhotos(names: string[]): Promise<void> {
  await delMany(names, store);
  for (const name of names) {
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
  }
}

export function listPhotos(): Promise<string[]> {
  return keys<string>(store);
}
