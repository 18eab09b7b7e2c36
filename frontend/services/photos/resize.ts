import { ImageManipulator, SaveFormat, type ImageResult, type SaveOptions } from 'expo-image-manipulator';

/**
 * Re-encodes a photo as an upright JPEG without EXIF or location, never enlarging it. The size comes from
 * the decoded image, because pickers swap width and height for rotated photos.
 */
export async function shrinkToJpeg(
  uri: string,
  longEdge: number,
  options: Omit<SaveOptions, 'format'>,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const decoded = await context.renderAsync();
  const { width, height } = decoded;
  const image =
    Math.max(width, height) > longEdge
      ? await context.resize(width >= height ? { width: longEdge } : { height: longEdge }).renderAsync()
      : decoded;
  try {
    return await image.saveAsync({ ...options, format: SaveFormat.JPEG });
  } finally {
    // A camera photo is about 50 MB decoded: too much to leave to the garbage collector thirty times a trip.
    for (const held of new Set([image, decoded, context])) held.release();
  }
}
