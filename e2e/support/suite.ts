import type { Browser } from 'playwright-core';
import { afterAll, afterEach, beforeAll, describe, expect } from 'vitest';
import { hasProgram } from '../../backend/test/programs.ts';
import { launchBrowser } from './browser.ts';
import { Phone, type PhoneOptions } from './phone.ts';

export type OpenPhone = (url: string, options?: PhoneOptions) => Promise<Phone>;

/** Tests that share one Chromium. Phones are closed after each test, and an uncaught error in one fails it. */
export function describeInBrowser(name: string, define: (openPhone: OpenPhone) => void): void {
  describe.skipIf(!hasProgram('chromium'))(name, { timeout: 180_000 }, () => {
    let browser: Browser;
    const phones: Phone[] = [];

    beforeAll(async () => {
      browser = await launchBrowser();
    });
    afterEach(async () => {
      const used = phones.splice(0);
      await Promise.all(used.map((phone) => phone.close()));
      expect(used.flatMap((phone) => phone.crashes)).toEqual([]);
    });
    afterAll(() => browser.close());

    define(async (url, options) => {
      const phone = await Phone.open(browser, url, options);
      phones.push(phone);
      return phone;
    });
  });
}

/** `expect` for what the page will show, however loaded the machine. */
export function eventually<T>(read: () => Promise<T> | T) {
  return expect.poll(read, { timeout: 45_000 });
}
