import { extractLinks, extractText, getDocumentProxy } from 'unpdf';
import type { Phone } from './phone.ts';

export interface Report {
  bytes: Buffer;
  pages: number;
  text: string;
  links: string[];
  images: { width: number; height: number }[];
}

/** Makes the app's next call of `print()` in a frame hand over that frame's page, in place of a dialog. */
export async function catchPrints(phone: Phone): Promise<() => Promise<string>> {
  const printed = await phone.page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      document.addEventListener(
        'load',
        ({ target }) => {
          if (target instanceof HTMLIFrameElement) target.contentWindow!.print = () => resolve(target.srcdoc);
        },
        { capture: true },
      );
    }),
  }));
  return () => printed.evaluate(({ html }) => html);
}

/** Taps Share PDF, prints what the app gave the browser, and reads the file back. */
export async function sharePdf(phone: Phone): Promise<Report> {
  const printedHtml = await catchPrints(phone);
  await phone.tap('Share PDF');
  const html = await printedHtml();

  // A window opened by the app inherits its content security policy, as the printed frame does.
  const [printer] = await Promise.all([
    phone.page.waitForEvent('popup'),
    phone.page.evaluate(() => void window.open()),
  ]);
  await printer.setContent(html);
  const bytes = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text, totalPages } = await extractText(pdf, { mergePages: true });
  const { links } = await extractLinks(pdf);
  // Read from the file itself, because the reader's own image listing needs a newer Node than 20.
  const imageObjects = bytes
    .toString('latin1')
    .matchAll(/\/Subtype \/Image\s+\/Width (\d+)\s+\/Height (\d+)/g);
  const images = [...imageObjects].map(([, width, height]) => ({
    width: Number(width),
    height: Number(height),
  }));
  return { bytes, pages: totalPages, text: text.normalize('NFKC'), links: [...new Set(links)], images };
}
