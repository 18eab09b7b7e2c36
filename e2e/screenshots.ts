/** Writes the README's screenshots: the real backend's answers to photos that the project draws. */
import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { drawGarment, drawTag } from '../backend/test/photos.ts';
import { startServer } from '../backend/test/server.ts';
import { launchBrowser } from './support/browser.ts';
import { Phone } from './support/phone.ts';

const FOLDER = fileURLToPath(new URL('../docs/images/', import.meta.url));

/** The last one is shown on the Scan and Result screens. */
const FINDS = [
  { color: '#5b6b4a', brand: 'OLD NAVY', smallPrint: ['100% COTTON', 'MADE IN VIETNAM'], paid: '6.99' },
  { color: '#3d5a80', brand: "LEVI'S", smallPrint: ['100% COTTON', 'MADE IN MEXICO'], paid: '14.99' },
  { color: '#8c2f2f', brand: 'PATAGONIA', smallPrint: ['100% POLYESTER', 'MADE IN VIETNAM'], paid: '9.99' },
  { color: '#9a6a35', brand: 'CARHARTT', smallPrint: ['100% COTTON', 'MADE IN USA'], paid: '12.99' },
];

async function capture({ page }: Phone, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  // Press states and photo fades are driven by script, so there is no event to wait for.
  await page.waitForTimeout(600);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`${FOLDER}${name}.png`);
  console.log(`docs/images/${name}.png`);
}

mkdirSync(FOLDER, { recursive: true });
const backend = await startServer();
const browser = await launchBrowser();
try {
  const phone = await Phone.open(browser, backend.url, { premium: true, deviceScaleFactor: 2 });
  for (const find of FINDS) {
    const featured = find === FINDS.at(-1);
    await phone.addPhoto('item', await drawGarment(find.color));
    await phone.addPhoto('tag', await drawTag(find.brand, find.smallPrint));
    if (featured) await capture(phone, 'scan');

    await phone.analyze();
    await phone.field('Price paid').fill(find.paid);
    await phone.field('Price paid').blur();
    if (featured) await capture(phone, 'result');
    await phone.tap('Back');
  }
  await phone.openTab('History');
  await phone.historyRows.first().waitFor();
  await capture(phone, 'history');
} finally {
  await browser.close();
  await backend.stop();
}
