import type { PhotoSlot, Quota } from '@thrift/core';
import type { Browser, Locator, Page } from 'playwright-core';
import { drawGarment, drawTag } from '../../backend/test/photos.ts';
import { seedDevice, storedRecords, type DeviceState } from './device.ts';

export interface PhoneOptions extends DeviceState {
  path?: string;
  width?: number;
  height?: number;
  deviceScaleFactor?: number;
}

/** The web build in a phone-sized window with storage of its own, driven as a shopper would. */
export class Phone {
  readonly crashes: Error[] = [];

  private constructor(
    readonly page: Page,
    readonly url: string,
  ) {
    page.on('pageerror', (error) => this.crashes.push(error));
  }

  static async open(browser: Browser, url: string, options: PhoneOptions = {}): Promise<Phone> {
    const { path = '/', width = 390, height = 844, deviceScaleFactor } = options;
    const context = await browser.newContext({
      viewport: { width, height },
      deviceScaleFactor,
      locale: 'en-US',
    });
    context.setDefaultTimeout(45_000);
    await context.route(/^https?:\/\/(?!127\.0\.0\.1:)/, (route) =>
      route.fulfill({ body: 'Not requested.' }),
    );

    const page = await context.newPage();
    await page.goto(`${url}/health`);
    await seedDevice(page, options);
    const phone = new Phone(page, url);
    await page.goto(url + path);
    return phone;
  }

  close(): Promise<void> {
    return this.page.context().close();
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens under the top one stay in the page, hidden. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  choice(name: string | RegExp): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  get verdict(): Locator {
    return this.page.getByRole('status', { name: /^Verdict/ });
  }

  get historyRows(): Locator {
    return this.button(/, \$[\d,.]+, (Buy|Borderline|Skip), /);
  }

  /** The titles of the History rows drawn so far, from the top. Recycled rows are in no order in the page. */
  historyTitles(): Promise<string[]> {
    return this.historyRows.evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.ariaLabel!.split(', $')[0]),
    );
  }

  tap(name: string | RegExp): Promise<void> {
    return this.button(name).click();
  }

  openTab(name: 'Scan' | 'History' | 'Settings'): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  async finishOnboarding(): Promise<void> {
    for (const step of [1, 2, 3]) {
      await this.text(`Step ${step} of 3`).waitFor();
      await this.tap('Continue');
    }
  }

  async addPhoto(slot: PhotoSlot, buffer: Buffer): Promise<void> {
    await this.tap(`Add ${slot} photo`);
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap('Choose from gallery'),
    ]);
    await chooser.setFiles({ name: `${slot}.jpg`, mimeType: 'image/jpeg', buffer });
    await this.button('Choose from gallery').waitFor({ state: 'hidden' });
    await this.button(`Add ${slot} photo`).waitFor({ state: 'hidden' });
  }

  /** The tag lets the engine name the jacket even where it has no image model. */
  async addJacket(brand = 'CARHARTT'): Promise<void> {
    await this.addPhoto('item', await drawGarment());
    await this.addPhoto('tag', await drawTag(brand));
  }

  async analyze(): Promise<void> {
    await this.tap('Analyze');
    await this.verdict.waitFor();
  }

  /** Taps a link and returns the address it opened, which is answered here and never requested. */
  async follow(link: Locator): Promise<URL> {
    const [opened] = await Promise.all([this.page.context().waitForEvent('page'), link.click()]);
    await opened.waitForURL(/^http/);
    const address = new URL(opened.url());
    await opened.close();
    return address;
  }

  async swipeLeft(row: Locator): Promise<void> {
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.move(x + width - 20, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 180, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Asks the server itself, with the app's session. */
  async serverQuota(): Promise<Quota> {
    const token = (await storedRecords(this.page))['session-token'];
    const response = await fetch(`${this.url}/quota`, { headers: { Authorization: `Bearer ${token}` } });
    return (await response.json()) as Quota;
  }
}
