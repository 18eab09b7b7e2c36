import { foldText, type SavedScan } from '@thrift/core';
import { photoUri, shrinkToJpeg } from '@/services/photos';
import { deliverPdf, discardCopy } from './deliver';
import { reportHtml } from './document';

const PHOTO_EDGE = 600;

/** iOS prints no local file, so a small copy goes into the page. */
async function photoBase64({ photoUris: [name = ''] }: SavedScan): Promise<string | null> {
  const uri = await photoUri(name);
  if (uri === null) return null;
  const copy = await shrinkToJpeg(uri, PHOTO_EDGE, { compress: 0.75, base64: true });
  discardCopy(copy.uri);
  return copy.base64 ?? null;
}

function fileName({ title }: SavedScan): string {
  const words =
    foldText(title)
      .replace(/['’]/g, '')
      .slice(0, 60)
      .match(/[a-z0-9]+/g) ?? [];
  return `${[...words, 'report'].join('-')}.pdf`;
}

export async function shareReport(scan: SavedScan): Promise<void> {
  // A lost or damaged photo does not cost the report.
  const photo = await photoBase64(scan).catch(() => null);
  await deliverPdf(reportHtml(scan, photo), fileName(scan));
}
