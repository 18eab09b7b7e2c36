import { describe, expect, it } from 'vitest';
import { loadCatalog } from './catalog.ts';
import { toKey } from './phrase-index.ts';
import { groupSchema } from './schema.ts';

const catalog = loadCatalog();

function sharedKeys(index, ownerOf = () => '') {
  return [...index.byKey]
    .filter(([, entries]) => new Set(entries.map(ownerOf)).size < entries.length)
    .map(([key]) => key);
}

describe('the data files', () => {
  it('give each phrase to one type, and to one brand in a group', () => {
    expect(sharedKeys(catalog.types)).toEqual([]);
    // Columbia the record label and Columbia the clothier may share a name, since they make different things.
    const clashes = [...catalog.brands.byKey].filter(([, brands]) => {
      const groups = brands.flatMap(({ makes }) => [...makes.keys()]);
      return new Set(groups).size < groups.length;
    });
    expect(clashes.map(([key]) => key)).toEqual([]);
  });

  it("give each phrase to one of a brand's lines in a group, and to one subject of a kind", () => {
    expect(sharedKeys(catalog.lines, (line) => `${toKey(line.brand ?? '')} ${line.group}`)).toEqual([]);
    expect(sharedKeys(catalog.subjects, (subject) => subject.kind)).toEqual([]);
  });

  it('list the brand of every line', () => {
    const unlisted = catalog.lines.entries.filter(({ brand }) => brand && !catalog.brands.get(brand));
    expect([...new Set(unlisted.map(({ brand }) => brand))]).toEqual([]);
  });

  it('have types in every group', () => {
    expect(new Set(catalog.types.entries.map(({ group }) => group))).toEqual(new Set(groupSchema.options));
  });

  it('price every type above its thrift price', () => {
    expect(catalog.types.entries.filter((type) => type.medianUsd <= type.thriftUsd)).toEqual([]);
  });

  it('keep years in order', () => {
    const entries = Object.values(catalog).flatMap((index) => index.entries);
    expect(entries.filter(({ firstYear, lastYear }) => lastYear !== null && firstYear > lastYear)).toEqual(
      [],
    );
  });
});
