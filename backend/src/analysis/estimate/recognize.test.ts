import { describe, expect, it } from 'vitest';
import { loadCatalog } from '../../knowledge/catalog.ts';
import { recognize } from './recognize.ts';

const catalog = loadCatalog();
const read = (title, fields = {}) =>
  recognize({ title, brand: null, era: null, condition: null, category: 'other', ...fields }, catalog, 2027);

describe('the type', () => {
  it.each([
    ['Miles Davis Kind of Blue vinyl record', 'vinyl record'],
    ['1964 Kennedy half dollar', 'Kennedy half dollar'],
    ['sterling silver 925 ring', 'ring'],
    ['Guitar print short sleeve shirt', 'shirt'],
    ['Polo Ralph Lauren sweater', 'sweater'],
    ['Camera bag with strap', 'camera bag'],
    ['Denim blue XL jacket', 'denim jacket'],
    ['Lord of the Rings hardcover', 'hardcover book'],
    ['Toy Story VHS', 'VHS tape'],
    ['Xbox 360 console with 2 controllers', 'video game console'],
    ['Otterbox case for iPhone 12', 'phone case'],
    ['Zorblat Racers Deluxe Xbox 360', 'video game'],
    ['🔥 TIE-DYE HOODIES 🔥', 'hoodie'],
  ])('of "%s" is %s', (title, type) => {
    expect(read(title).type?.name).toBe(type);
  });

  it('of a scan title is the type that the scan named', () => {
    const misread = catalog.types.entries.filter((type) => read(`Blue ${type.name}`).type !== type);
    expect(misread.map(({ name }) => name)).toEqual([]);
  });

  it('is a record in the records category, whatever the album is called', () => {
    expect(read('Leather Jacket Love Song', { category: 'vinyl_records' }).type.name).toBe('vinyl record');
  });

  it('is unknown where the title names none', () => {
    expect(read('Reserved for Ashley')).toMatchObject({ type: null, brand: null, category: 'other' });
  });
});

describe('the brand', () => {
  it.each([
    ['patagonia fleece', 'Patagonia'],
    ['Jacket for men Carhartt', 'Carhartt'],
    ['Coach leather purse', 'Coach'],
    ['Apple pie plate', undefined],
    ['Tiffany style lamp', undefined],
    ['World champions t-shirt', undefined],
    ['Charger for Samsung', undefined],
    ['Game Boy Color', 'Nintendo'],
  ])('of "%s" is %s', (title, brand) => {
    expect(read(title).brand?.name).toBe(brand);
  });

  it('is found in a brand field with extra words', () => {
    expect(read('leggings', { brand: 'lululemon athletica inc.' }).brand.name).toBe('Lululemon');
  });

  it('is kept apart when it is not listed, and dropped when it says there is none', () => {
    expect(read('shirt', { brand: 'Zorblat' })).toMatchObject({ brand: null, unlistedBrand: 'Zorblat' });
    expect(read('shirt', { brand: 'Unbranded' }).unlistedBrand).toBeNull();
  });
});

describe('the line', () => {
  it('needs its brand unless it stands alone', () => {
    expect(read("Levi's 501 jeans").line.name).toContain('501');
    expect(read('Room 501 jeans').line).toBeNull();
  });

  it('is not that of the device an accessory fits', () => {
    expect(read('iPhone 11 unlocked with case').line).not.toBeNull();
    expect(read('iPhone 11 case').line).toBeNull();
    expect(read('PS4 charging cable').line).toBeNull();
  });
});

describe('the years and category', () => {
  it('reads a scan title whole', () => {
    expect(read('Vintage 90s Carhartt Detroit brown canvas work jacket')).toMatchObject({
      type: { name: 'work jacket' },
      brand: { name: 'Carhartt' },
      line: { name: expect.stringContaining('Detroit') },
      category: 'vintage_clothing',
      years: { from: 1990, to: 1999 },
    });
  });

  it('keeps a chosen category, and prefers the era field to the title', () => {
    expect(read('90s t-shirt', { category: 'collectibles', era: '1985' })).toMatchObject({
      category: 'collectibles',
      years: { from: 1985, to: 1985 },
    });
  });

  it.each([
    'Wool suit 40S',
    '1950s style dress',
    '2000 piece puzzle',
    'Since 1853 t-shirt',
    'Model 1920 printer',
  ])('finds no date in "%s"', (title) => {
    expect(read(title).isDated).toBe(false);
  });

  it('dates a thing by the years in which its kind was made', () => {
    expect(read('8-track tape').years).toEqual({ from: 1965, to: 1988 });
  });
});

describe('lots and condition', () => {
  it.each([
    ['Lot of 12 DVDs', { count: 12, isPack: false }],
    ['3 Nike shirts', { count: 3, isPack: false }],
    ['baby clothes bundle', { count: null, isPack: false }],
    ['socks 6-pack', { count: 6, isPack: true }],
    ['7 For All Mankind jeans', null],
    ['3 wick candle', null],
    ['2X shirt', null],
  ])('counts "%s"', (title, lot) => {
    expect(read(title).lot).toEqual(lot);
  });

  it('takes the condition from the title only where none is given', () => {
    expect(read('NWT dress').condition).toBe('new');
    expect(read('NWT dress', { condition: 'fair' }).condition).toBe('fair');
    expect(read('New Balance sneakers no stains').condition).toBeNull();
  });
});
