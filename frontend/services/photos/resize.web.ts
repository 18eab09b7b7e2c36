import type { ImageResult, SaveOptions } from 'expo-image-manipulator';
import { colors } from '@/constants/theme';

/**
 * The browser's own scaler. The library's web build encodes a full-size PNG and resamples in JavaScript,
 * which freezes the page on a camera photo, and it turns a transparent background black.
 */
export async function shrinkToJpeg(
  uri: string,
  longEdge: number,
  options: Omit<SaveOptions, 'format'>,
): Promise<ImageResult> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.min(1, longEdge / Math.max(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));

  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d')!;
  context.fillStyle = colors.surface;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const dataUri = canvas.toDataURL('image/jpeg', options.compress);
  return { uri: dataUri, width, height, base64: options.base64 ? dataUri.split(',')[1] : undefined };
}
