import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { appraisalSchema } from './analysis.ts';
import { toUsd } from './money.ts';
import {
  canReprice,
  correctionOf,
  createScan,
  decodeScan,
  encodeScan,
  withAppraisal,
  withCorrection,
  withCosts,
} from './saved-scan.ts';
import { highestBuyPrice } from './verdict.ts';

/** Written by release 0.1.0. Every later release must still open it. */
const VERSION_1 = `{"version":1,"scan":{"title":"Sony Walkman","brand":"Sony","era":"1990s","condition":"good",
"isVintage":true,"vintageLabel":"90s","category":"electronics","lowUsd":"25.00","medianUsd":"40.00",
"highUsd":"65.00","confidence":"high","aiVerdict":"buy","marketEstimates":[{"market":"ebay","valueUsd":"42.00",
"kind":"sold","sourceUrl":"https://www.ebay.com/itm/1"}],"searchQuery":"Sony Walkman","conditionAssumed":true,
"barcode":null,"evidence":["Reads SONY"],"marketSearch":"ok","broaderQuery":"Walkman","modelNumber":null,
"thriftUsd":"6.00","tips":[],"id":"7d444840-9dc0-41d1-b245-5ffdce74fad2","createdAt":"2027-01-06T10:00:00.000Z",
"photoUris":["a.jpg"],"paidUsd":"5.00","shippingUsd":"15.00","verdict":"buy","priceOutdated":false}}`;

const stored = JSON.parse(VERSION_1).scan;
const appraisal = (changes = {}) => appraisalSchema.parse({ ...stored, ...changes });
const fresh = (changes = {}) =>
  createScan(appraisal(changes), { id: stored.id, photoUris: ['a.jpg'], now: new Date(stored.createdAt) });
const usd = fc.integer({ min: 0, max: 6000 }).map((cents) => toUsd(cents / 100));

describe('the stored format', () => {
  it('opens a version 1 record whole', () => {
    expect(decodeScan(VERSION_1)).toMatchObject(stored);
  });

  it.each(['', 'null', VERSION_1.slice(0, 90), VERSION_1.replace('"version":1', '"version":2')])(
    'reads a damaged or unknown record as null (%#)',
    (text) => expect(decodeScan(text)).toBeNull(),
  );

  it('gives back whatever was saved', () => {
    fc.assert(
      fc.property(fc.string({ minLength: 1, unit: 'binary' }), usd, usd, (title, paidUsd, shippingUsd) => {
        const scan = withCosts(fresh({ title }), { paidUsd, shippingUsd });
        expect(decodeScan(encodeScan(scan))).toEqual(scan);
      }),
      { seed: 1 },
    );
  });
});

describe('the current verdict', () => {
  it("is the server's until a price is entered, and again once it is cleared", () => {
    const priced = withCosts(fresh({ aiVerdict: 'borderline' }), { paidUsd: '30.00' });
    expect(priced.verdict).toBe('skip');
    expect(withCosts(priced, { paidUsd: null }).verdict).toBe('borderline');
  });

  it('follows edited shipping at the usual thrift price', () => {
    expect(withCosts(fresh(), { shippingUsd: '30.00' }).verdict).toBe('skip');
  });

  it('is never Buy at low confidence', () => {
    expect(fresh({ confidence: 'low' }).verdict).toBe('borderline');
  });

  it('is Buy exactly up to the highest Buy price', () => {
    fc.assert(
      fc.property(usd, usd, (paidUsd, shippingUsd) => {
        const scan = withCosts(fresh({ highUsd: '99.00', medianUsd: '80.00' }), { paidUsd, shippingUsd });
        const ceiling = highestBuyPrice(scan, scan.confidence);
        expect(scan.verdict === 'buy').toBe(ceiling !== null && Number(paidUsd) <= Number(ceiling));
      }),
      { seed: 1 },
    );
  });
});

describe('a new estimate', () => {
  it("moves default shipping to the new category, and keeps the shopper's own figures", () => {
    const record = appraisal({ category: 'vinyl_records' });
    expect(withAppraisal(fresh(), record).shippingUsd).toBe('6.00');
    const own = { paidUsd: '2.00', shippingUsd: '4.50' };
    expect(withAppraisal(withCosts(fresh(), own), record)).toMatchObject(own);
  });

  it('can be had for 24 hours', () => {
    expect(canReprice(fresh(), new Date('2027-01-07T09:59:00Z'))).toBe(true);
    expect(canReprice(fresh(), new Date('2027-01-07T10:00:00Z'))).toBe(false);
  });
});

describe('a correction without a new estimate', () => {
  it('changes the search, drops what it contradicts, and marks the price', () => {
    const changes = { title: 'Cassette player', brand: 'Aiwa', era: '2015' };
    const scan = withCorrection(fresh(), { ...correctionOf(fresh()), ...changes });
    expect(scan).toMatchObject({
      ...changes,
      searchQuery: 'Aiwa Cassette player',
      broaderQuery: null,
      isVintage: false,
      medianUsd: '40.00',
      priceOutdated: true,
    });
    expect(withAppraisal(scan, appraisal()).priceOutdated).toBe(false);
  });
});
