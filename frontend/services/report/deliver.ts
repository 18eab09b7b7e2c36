import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE } from './style';

const folder = (): Directory => new Directory(Paths.cache, 'reports');

/** The last report stays until the next, because the app it was shared with may read it late. */
export function discardReports(): void {
  if (folder().exists) folder().delete();
}

export function discardCopy(uri: string): void {
  new File(uri).delete();
}

export async function deliverPdf(html: string, fileName: string): Promise<void> {
  const { width, height, margin } = PAGE;
  // iOS takes its margins from here, and Android from the page's own style.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const printed = await printToFileAsync({ html, width, height, margins });

  discardReports();
  folder().create();
  const report = new File(folder(), fileName);
  await new File(printed.uri).move(report);
  await shareAsync(report.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Share report',
  });
}
