import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.document, 'photos');

export async function writePhoto(name: string, sourceUri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(sourceUri).move(new File(folder(), name));
}

/** An address that holds for this run only, or null where the photo is gone. */
export async function photoUri(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

/** The photo in the form that this platform's FormData takes. */
export async function photoPart(name: string): Promise<Blob | null> {
  const uri = await photoUri(name);
  return uri === null ? null : ({ uri, name, type: 'image/jpeg' } as unknown as Blob);
}

export async function deletePhotos(names: string[]): Promise<void> {
  for (const name of names) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  }
}

export async function listPhotos(): Promise<string[]> {
  return folder().exists
    ? folder()
        .list()
        .map((entry) => entry.name)
    : [];
}
