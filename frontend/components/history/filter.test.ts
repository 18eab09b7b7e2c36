import { aScan } from '@/test/fixtures';
import { filterScans } from './filter';
import { scanDay } from './scan-day';

const scans = [
  aScan({ title: '501 jeans', brand: "Levi's", category: 'vintage_clothing', verdict: 'buy' }),
  aScan({ title: 'Pokémon Yellow', brand: 'Nintendo', category: 'toys_games', verdict: 'skip' }),
  aScan({ title: 'AC/DC 12" single', brand: null, category: 'vinyl_records', verdict: 'skip' }),
];

it.each([
  ['', [0, 1, 2]],
  ['  ', [0, 1, 2]],
  ['POKEMON', [1]],
  ['poke\u0301mon', [1]],
  ['levis', [0]],
  ['Levi’s ', [0]],
  ['jeans levi', [0]],
  ['acdc', [2]],
  ['AC-DC', [2]],
  ['Toys and games', [1]],
  ['vinyl & records', [2]],
  ['null', []],
  ['j.*s(', []],
])('searching for "%s" finds %j', (query, indexes) => {
  expect(filterScans(scans, query, 'all')).toEqual(indexes.map((index) => scans[index]));
});

it('applies the verdict and the search together', () => {
  expect(filterScans(scans, 'nintendo', 'skip')).toEqual([scans[1]]);
  expect(filterScans(scans, 'nintendo', 'buy')).toEqual([]);
});

it.each([
  ['2027-03-02T00:01', 'Today'],
  ['2027-03-01T23:59', 'Yesterday'],
  ['2027-01-04T10:00', 'Jan 4'],
  ['2026-12-31T10:00', 'Dec 31, 2026'],
])('dates a scan from %s local time as %s', (time, shown) => {
  expect(scanDay(new Date(time).toISOString(), new Date('2027-03-02T08:00'))).toBe(shown);
});
