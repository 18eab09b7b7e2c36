import { toSearchQuery } from '@thrift/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadCatalog } from '../../knowledge/catalog.ts';
import { loadLooks, promptFor } from '../../knowledge/looks.ts';
import { identify } from './identify.ts';
import { createObserver } from './observation.ts';

const catalog = loadCatalog();
const observe = createObserver(catalog);
const scenes = loadLooks().filter(({ facet }) => facet === 'scene');

/** Lines stacked down the middle. A leading "#" sets one in large print; [text, box] places it. */
function toPhoto(slot, texts) {
  const lines = texts.map((entry, row) => {
    const [text, box] = Array.isArray(entry) ? entry : [entry];
    const height = text.startsWith('#') ? 0.09 : 0.03;
    return {
      text: text.replace(/^#/, ''),
      confidence: 0.98,
      box: { x: 0, y: -0.3 + 0.1 * row, width: 0.4, height, angle: 0, bend: 0, ...box },
    };
  });
  return { slot, lines, labelScores: null, sharpness: 1 };
}

/** Identifies from given text, with an image model that sees the named type or scene and nothing else. */
function scan({ sees, item = [], tag, barcode = null, category = 'other' }) {
  const photos = [toPhoto('item', item), ...(tag ? [toPhoto('tag', tag)] : [])];
  const seen = observe({ photos, barcode, inferenceMs: 0 }, category);
  if (sees) {
    const type = catalog.types.get(sees);
    const match = type ? promptFor.type(type) : scenes.find(({ prompt }) => prompt.includes(sees)).prompt;
    seen.likeness.item = (prompt) => (prompt === match ? 0 : -20);
  }
  return identify(seen, 2027);
}

describe('the brand', () => {
  it.each(['CARHARTT', 'Carhartt®', 'CARHRATT', 'CARHAR7T', 'CAR HARTT', 'CARHARTTWORKWEAR'])(
    'is read from %s',
    (text) => {
      expect(scan({ sees: 'work jacket', tag: [`#${text}`] })).toMatchObject({
        brand: 'Carhartt',
        searchQuery: 'Carhartt work jacket',
        doubtful: false,
      });
    },
  );

  it('is read across dropped spaces and stacked lines', () => {
    expect(scan({ sees: 'jacket', tag: ['#THENORTHFACE'] }).brand).toBe('The North Face');
    expect(scan({ sees: 'jacket', tag: ['#THE', '#NORTH', '#FACE'] }).brand).toBe('The North Face');
  });

  it('is the fuller name where one holds another', () => {
    expect(scan({ sees: 'polo shirt', tag: ['#Polo by Ralph Lauren'] }).brand).toBe('Polo Ralph Lauren');
  });

  it('can be an everyday word on a tag, but not in a sentence or on what it does not make', () => {
    expect(scan({ sees: 'jeans', tag: ['#GAP', '100% COTTON'] }).brand).toBe('Gap');
    expect(scan({ sees: 't-shirt', item: ['#MIND THE GAP'] }).brand).toBeNull();
    expect(scan({ sees: 't-shirt', item: ['#BEST COACH EVER'] }).brand).toBeNull();
    expect(scan({ sees: 'mug', item: ['#APPLE'] }).brand).toBeNull();
  });

  it('can be a prominent unknown name on a tag, as a guess', () => {
    expect(scan({ sees: 'sweater', tag: ['#VELDORA', 'DRY CLEAN ONLY'] })).toMatchObject({
      brand: 'Veldora',
      doubtful: true,
    });
    expect(scan({ sees: 'sweater', tag: ['#DO NOT BLEACH', 'MADE IN CHINA'] }).brand).toBeNull();
  });

  it('is never taken from a price sticker or the background', () => {
    expect(scan({ sees: 'sweater', tag: ['GOODWILL', 'Patagonia', '$6.99'] }).brand).toBeNull();
    expect(scan({ sees: 'sweater', item: [['Panasonic', { x: 0.45 }]] }).brand).toBeNull();
  });

  it('is only a guess where it follows from a title that is an everyday word', () => {
    const { brand } = catalog.lines.get('Risk');
    expect(scan({ sees: 'board game', item: ['#RISK'] })).toMatchObject({ brand, doubtful: true });
    expect(scan({ sees: 'board game', item: ['#RISK', brand] })).toMatchObject({ brand, doubtful: false });
  });

  it('follows from a model that needs no brand beside it', () => {
    expect(scan({ sees: 'handheld game console', item: ['#GAME BOY'] })).toMatchObject({
      brand: 'Nintendo',
      isVintage: true,
      searchQuery: expect.stringContaining('Nintendo Game Boy'),
    });
  });
});

describe('what makes it this item', () => {
  it("is a record's artist and title, with the catalogue number kept as the narrow query", () => {
    expect(
      scan({
        sees: 'vinyl record',
        item: ['STEREO', '#HORACE SILVER', '#PAPER LANTERNS', 'BLUE NOTE', 'BST 84999'],
      }),
    ).toMatchObject({
      brand: 'Blue Note',
      category: 'vinyl_records',
      searchQuery: 'Horace Silver Paper Lanterns vinyl record',
      modelNumber: 'BST 84999',
    });
  });

  it("is a machine's model number, and never its voltage or RN", () => {
    const answer = scan({ sees: 'stereo receiver', item: ['#SONY', 'MODEL NO. STR-D311', 'AC120V 60Hz'] });
    expect(answer).toMatchObject({ modelNumber: 'STR-D311', searchQuery: 'Sony STR-D311 stereo receiver' });
    expect(scan({ sees: 'jacket', tag: ['RN 51884'] }).modelNumber).toBeNull();
  });

  it("is a coin's year, which also rules out types not made then", () => {
    expect(scan({ sees: 'Kennedy half dollar', item: ['LIBERTY', '1964'] })).toMatchObject({
      title: '1964 Kennedy half dollar',
      era: '1964',
      isVintage: true,
    });
  });

  it('is a hallmark, with plating outranking the karat beside it', () => {
    expect(scan({ sees: 'ring', item: ['925'] }).title).toBe('Sterling silver ring');
    expect(scan({ sees: 'ring', item: ['14K'] }).title).toBe('14K gold ring');
    expect(scan({ sees: 'ring', item: ['18K HGE'] }).title).toBe('Gold plated ring');
    expect(scan({ sees: 'ring', item: ['14K GF'] }).title).toBe('Gold filled ring');
  });

  it('is the barcode where nothing else is known', () => {
    expect(scan({ sees: 'barcode', barcode: '036000291452' })).toMatchObject({
      searchQuery: '036000291452',
      doubtful: true,
    });
  });
});

describe('the era', () => {
  it.each([
    [['MADE IN WEST GERMANY'], '1949–1990', 'Retro'],
    [['MADEINBRITISHHONGKONG'], '1997 or earlier', 'Retro'],
    [['ILGWU', 'AFL-CIO'], '1955–1995', 'Retro'],
    [['ACTWU', '©1992'], '1990s', '90s'],
    [['UNION MADE', 'UNITE!', '© 1999'], '1999–2004', 'Y2K'],
  ])('follows from %j', (tag, era, vintageLabel) => {
    expect(scan({ sees: 'jacket', tag })).toMatchObject({
      era,
      vintageLabel,
      isVintage: true,
      category: 'vintage_clothing',
    });
  });

  it.each(['EST. 1969', 'SINCE 1853', 'RN 12345', 'MADE IN UNITED STATES', '100% COTTON'])(
    'is not suggested by %s',
    (text) => {
      expect(scan({ sees: 'jacket', tag: [text] })).toMatchObject({
        era: null,
        vintageLabel: null,
        isVintage: false,
      });
    },
  );

  it('takes a copyright as the earliest year only', () => {
    expect(scan({ sees: 't-shirt', item: ['©1977'] })).toMatchObject({
      era: '1977 or later',
      isVintage: false,
    });
  });
});

describe('the condition', () => {
  it('is assumed good unless something shows it', () => {
    expect(scan({ sees: 'jacket' })).toMatchObject({ condition: 'good', conditionAssumed: true });
    expect(scan({ sees: 'jacket', tag: ['MSRP $120.00'] })).toMatchObject({
      condition: 'new',
      conditionAssumed: false,
    });
    expect(scan({ sees: 'radio', item: ['FOR PARTS', '$4.00'] })).toMatchObject({ condition: 'poor' });
  });
});

describe('the category', () => {
  it('is detected where none was chosen, and otherwise stands', () => {
    expect(scan({ sees: 'headphones' }).category).toBe('electronics');
    expect(scan({ sees: 'headphones', category: 'collectibles' }).category).toBe('collectibles');
  });
});

describe('no item', () => {
  it.each(['blank wall', 'pet dog'])('is the answer to a %s, whatever category was chosen', (sees) => {
    expect(() => scan({ sees, category: 'electronics' })).toThrow(
      expect.objectContaining({ code: 'no_item' }),
    );
  });
});

describe('with no image model', () => {
  it('goes by the text', () => {
    expect(scan({ tag: ['#Patagonia', 'Fleece jacket'] })).toMatchObject({
      brand: 'Patagonia',
      searchQuery: 'Patagonia fleece jacket',
    });
    expect(scan({ tag: ['#Carhartt', '100% COTTON'] })).toMatchObject({
      title: 'Carhartt clothing',
      category: 'modern_clothing',
    });
  });

  it('falls back on the chosen category as a guess, and refuses where there is not even that', () => {
    expect(scan({ category: 'electronics' })).toMatchObject({
      brand: null,
      category: 'electronics',
      doubtful: true,
    });
    expect(() => scan({})).toThrow(expect.objectContaining({ code: 'no_item' }));
  });
});

it('makes a title and a plain query of at most eight words from any text', () => {
  const word = fc.oneof(
    fc.string({ maxLength: 12, unit: 'binary' }),
    fc.constantFrom(
      '-nike',
      '"sony"',
      '(a,b)',
      '*',
      'site:x.com',
      'MODEL 12',
      '1999',
      'The Beatles',
      'Abbey Road',
      'Pyrex',
    ),
  );
  const lines = fc.array(
    fc.array(word, { maxLength: 6 }).map((words) => words.join(' ')),
    { maxLength: 6 },
  );
  const sees = fc.constantFrom(
    't-shirt',
    'vinyl record',
    'board game',
    'coin',
    'radio',
    'casserole dish',
    'book',
  );
  fc.assert(
    fc.property(sees, lines, lines, (sees, item, tag) => {
      const { title, searchQuery } = scan({ sees, item, tag });
      expect(title).not.toBe('');
      expect(searchQuery).toBe(toSearchQuery(searchQuery));
      expect(searchQuery).toMatch(/^\S+( \S+){0,7}$/);
    }),
    { seed: 7, numRuns: 120 },
  );
});
