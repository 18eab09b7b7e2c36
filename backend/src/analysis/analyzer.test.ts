import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { appraisalSchema } from '@thrift/core';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { IMAGE_MODEL_FILE } from '../../test/image-model.ts';
import { startMockVisionServer } from '../../test/mock-vision-server.ts';
import { drawBarcode, drawGarment, drawTag, drawWall } from '../../test/photos.ts';
import { loadSettings } from '../config/settings.ts';
import { createAnalyzer } from './create-analyzer.ts';

const settings = loadSettings({
  MODEL_DIR: process.env.MODEL_DIR,
  HF_ENDPOINT: process.env.HF_ENDPOINT,
}).analyzer;
const signal = new AbortController().signal;
const garment = await drawGarment();
const tag = await drawTag('Carhartt');

describe('the built-in engine', () => {
  let analyzer;
  const scan = (photos, category = 'other') => analyzer.analyze({ photos, category }, signal);
  const reprice = (previous, changes) => {
    const { title, brand, era, condition, category } = previous;
    return analyzer.reprice({ title, brand, era, condition, category, ...changes }, previous, signal);
  };

  beforeAll(() => (analyzer = createAnalyzer(settings, () => {})).ready);
  afterAll(() => analyzer.close());

  it('gives the same garment a different brand, query and price for a different tag', async () => {
    const dear = appraisalSchema.parse(await scan({ item: garment, tag }));
    const cheap = await scan({ item: garment, tag: await drawTag('OLD NAVY') });
    expect([dear.brand, cheap.brand]).toEqual(['Carhartt', 'Old Navy']);
    expect(dear.searchQuery).toMatch(/^Carhartt /);
    expect(cheap.searchQuery).toMatch(/^Old Navy /);
    expect(Number(dear.medianUsd)).toBeGreaterThan(1.3 * Number(cheap.medianUsd));
  });

  it.skipIf(!IMAGE_MODEL_FILE)(
    'sees a jacket with no text on it, and says Buy only once the brand is known',
    async () => {
      const plain = await scan({ item: garment });
      expect(plain).toMatchObject({ brand: null, category: 'modern_clothing', confidence: 'low' });
      expect(plain.title).toMatch(/jacket/);
      expect(plain.aiVerdict).not.toBe('buy');
      expect(await scan({ item: garment, tag })).toMatchObject({ confidence: 'medium', aiVerdict: 'buy' });
    },
  );

  it.each(
    Object.entries({
      'EXIF-rotated': (image) => image.rotate(270).withMetadata({ orientation: 6 }).jpeg(),
      progressive: (image) => image.jpeg({ progressive: true }),
      greyscale: (image) => image.toColourspace('b-w').jpeg(),
      CMYK: (image) => image.toColourspace('cmyk').jpeg(),
      PNG: (image) => image.ensureAlpha().png(),
      '16-bit PNG': (image) => image.toColourspace('rgb16').png(),
      WebP: (image) => image.webp(),
      sideways: (image) => image.rotate(90).jpeg(),
      'upside-down': (image) => image.rotate(180).jpeg(),
      slanted: (image) => image.rotate(-35).jpeg(),
      '12-megapixel': (image) => image.resize(4000).jpeg(),
    }),
  )('reads a %s tag like the plain JPEG', async (_name, save) => {
    const marked = await drawTag('Carhartt', ['100% COTTON', 'MADE IN WEST GERMANY']);
    const answer = await scan({ item: await save(sharp(marked)).toBuffer() });
    expect(answer).toMatchObject({ brand: 'Carhartt', category: 'vintage_clothing', isVintage: true });
  });

  it.each([0, 25, 45, -60, 90])('reads a barcode slanted by %i degrees', async (slant) => {
    expect((await scan({ item: await drawBarcode('036000291452', slant) })).barcode).toBe('036000291452');
  });

  it('finds no item in a wall or a blur', async () => {
    const blur = await sharp(garment).blur(30).toBuffer();
    for (const item of [await drawWall(), blur]) {
      await expect(scan({ item }, 'modern_clothing')).rejects.toMatchObject({ code: 'no_item' });
    }
  });

  it('refuses what is not a whole JPEG, PNG or WebP, and names the photo', async () => {
    const gif = await sharp(tag).gif().toBuffer();
    for (const bad of [
      Buffer.alloc(0),
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      gif,
      tag.subarray(0, 3000),
    ]) {
      await expect(scan({ item: garment, tag: bad })).rejects.toMatchObject({
        code: 'bad_photo',
        message: expect.stringContaining('tag photo'),
      });
    }
  });

  it('stops a cancelled scan, and serves the next', async () => {
    const cancel = new AbortController();
    const cancelled = analyzer.analyze(
      { photos: { item: garment, tag, detail: tag }, category: 'other' },
      cancel.signal,
    );
    setTimeout(() => cancel.abort(new Error('cancelled')), 40);
    await expect(cancelled).rejects.toThrow('cancelled');
    expect((await scan({ item: tag })).brand).toBe('Carhartt');
  });

  it('re-prices an unchanged scan to the very same answer', async () => {
    for (const photos of [
      { item: garment, tag },
      { item: garment, tag: await drawTag('VELDORA') },
    ]) {
      const first = await scan(photos);
      expect(await reprice(first, {})).toEqual(first);
    }
  });

  it('re-prices a correction, working out the brand and category from its title', async () => {
    const first = await scan({ item: garment, tag });
    const fixed = await reprice(first, {
      title: 'Rare Pyrex casserole dish, like new',
      brand: null,
      era: '1960s',
      category: 'other',
    });
    expect(fixed).toMatchObject({
      brand: 'Pyrex',
      category: 'collectibles',
      era: '1960s',
      vintageLabel: '60s',
      searchQuery: 'Pyrex casserole dish',
    });
    expect(fixed.medianUsd).not.toBe(first.medianUsd);
    expect(fixed.evidence.join()).not.toContain('Carhartt');
  });

  it('takes the old brand out of the title and query when only the brand is corrected', async () => {
    const fixed = await reprice(await scan({ item: garment, tag }), { brand: 'Old Navy' });
    expect(fixed.searchQuery).toMatch(/^Old Navy /);
    expect(`${fixed.title} ${fixed.searchQuery}`).not.toContain('Carhartt');
  });
});

it('starts without the image model, says so, and still reads a tag', async () => {
  const modelDir = mkdtempSync(path.join(tmpdir(), 'thrift-models-'));
  const said = [];
  const analyzer = createAnalyzer({ ...settings, modelDir }, (message) => said.push(message));
  const input = { photos: { item: garment, tag }, category: 'other' };
  expect(analyzer.capabilities()).toBeNull();
  await analyzer.ready;

  expect(analyzer.capabilities()).toEqual({ imageModel: null, visionModel: null, search: false });
  expect(said.at(-1)).toContain('could not be set up');
  expect(await analyzer.analyze(input, signal)).toMatchObject({ brand: 'Carhartt', confidence: 'low' });
  await analyzer.close();
  rmSync(modelDir, { recursive: true });
});

it("weighs a vision model's opinion, and answers without it once it is down", async () => {
  const server = await startMockVisionServer();
  const visionModel = { url: server.url, name: 'test-model' };
  const analyzer = createAnalyzer({ ...settings, visionModel }, () => {});
  const input = { photos: { item: garment, tag: await drawTag('PATAGONIA') }, category: 'other' };
  await analyzer.ready;

  const advised = await analyzer.analyze(input, signal);
  expect(advised.brand).toBe('Patagonia');
  expect(advised.evidence.join()).toContain("The vision model's opinion of the price");
  // The model named a line that nothing in the photos shows.
  expect(advised.title).not.toContain('Synchilla');
  expect(server.requests[0].messages[0].content.at(-1).text).toContain('PATAGONIA');

  await server.close();
  const alone = await analyzer.analyze(input, signal);
  expect(alone).toMatchObject({ brand: 'Patagonia', confidence: 'low' });
  expect(alone.evidence.join()).toContain('The vision model gave no answer');
  await analyzer.close();
});
