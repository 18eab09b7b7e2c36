/** What the web build keeps in the browser: records in localStorage, photos in IndexedDB. */
import { encodeScan, type Entitlement, type SavedScan } from '@thrift/core';
import type { Page } from 'playwright-core';
import { drawGarment } from '../../backend/test/photos.ts';

export interface DeviceState {
  /** False for a fresh install. */
  onboarded?: boolean;
  scans?: SavedScan[];
  premium?: boolean;
  /** Raw records by key, for damaged or unusual data. */
  records?: Record<string, string>;
}

const PHOTO_DATABASE = { name: 'thrift-scanner', store: 'photos' };

export function record(state: unknown): string {
  return JSON.stringify({ version: 1, state });
}

export function weeklyPlan(expiresAt = new Date(Date.now() + 7 * 24 * 60 * 60 * 1000)): Entitlement {
  return { isPremium: true, plan: 'weekly', expiresAt: expiresAt.toISOString(), inTrial: false };
}

/** Adds the same photo under each name, and returns the names of all stored photos. */
export function storedPhotos(page: Page, names: string[] = [], base64 = ''): Promise<string[]> {
  return page.evaluate(
    ({ name, store, names, base64 }) =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open(name);
        opening.onupgradeneeded = () => opening.result.createObjectStore(store);
        opening.onsuccess = () => {
          const transaction = opening.result.transaction(store, 'readwrite');
          const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
          for (const key of names) transaction.objectStore(store).put(bytes.buffer, key);
          const keys = transaction.objectStore(store).getAllKeys();
          transaction.oncomplete = () => resolve(keys.result as string[]);
        };
      }),
    { ...PHOTO_DATABASE, names, base64 },
  );
}

export function storedRecords(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

export async function storedScans(page: Page): Promise<SavedScan[]> {
  const entries = Object.entries(await storedRecords(page));
  return entries.filter(([key]) => key.startsWith('scan:')).map(([, text]) => JSON.parse(text).scan);
}

/** The page must be on the app's origin. */
export async function seedDevice(
  page: Page,
  { onboarded = true, scans = [], premium, records }: DeviceState,
): Promise<void> {
  await page.evaluate((all) => void Object.assign(localStorage, all), {
    ...(onboarded && { settings: record({ onboardingDone: true }) }),
    ...(premium && { entitlement: record(weeklyPlan()) }),
    ...Object.fromEntries(scans.map((scan) => [`scan:${scan.id}`, encodeScan(scan)])),
    ...records,
  });
  if (scans.length === 0) return;
  const names = scans.flatMap((scan) => scan.photoUris);
  await storedPhotos(page, names, (await drawGarment()).toString('base64'));
}
