import path from 'node:path';
import { expect, it } from 'vitest';
import { loadSettings, SETTING_NAMES } from './settings.ts';
import { SetupError } from './setup-error.ts';

it('by default listens on loopback, trusts no proxy and calls no service', () => {
  expect(loadSettings({})).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    mongodbUri: null,
    trustProxy: false,
    accountsPerHour: 30,
    region: null,
    analyzer: { visionModel: null, search: null },
  });
});

it('takes a blank variable as unset', () => {
  expect(loadSettings(Object.fromEntries(SETTING_NAMES.map((name) => [name, ' '])))).toEqual(
    loadSettings({}),
  );
});

it('reads values as people type them', () => {
  const settings = loadSettings({
    PORT: ' 8080\r',
    DATA_DIR: './data',
    VISION_MODEL_URL: 'http://localhost:8081/v1/',
    VISION_MODEL: 'small',
    SEARCH_URL: 'http://searxng:8080/',
    LISTING_PAGES: 'OFF',
    BLOCKED_COUNTRIES: 'cn, Ru,',
    COUNTRY_HEADER: 'CF-IPCountry',
  });
  expect(settings).toMatchObject({
    port: 8080,
    dataDir: path.resolve('data'),
    region: { header: 'CF-IPCountry', blockedCountries: ['CN', 'RU'] },
    analyzer: {
      visionModel: { url: 'http://localhost:8081/v1', name: 'small' },
      search: { url: 'http://searxng:8080', readListingPages: false },
    },
  });
});

it.each([
  ['2', 2],
  ['TRUE', true],
  ['false', false],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('reads TRUST_PROXY=%s as Express means it', (TRUST_PROXY, expected) => {
  expect(loadSettings({ TRUST_PROXY }).trustProxy).toBe(expected);
});

it.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PORT', '80.5'],
  ['ACCOUNTS_PER_HOUR', '-3'],
  ['MONGODB_URI', 'postgres://user:hunter2@localhost'],
  ['SEARCH_URL', 'localhost:8888'],
  ['LISTING_PAGES', 'maybe'],
  ['BLOCKED_COUNTRIES', 'China,Russia'],
  ['COUNTRY_HEADER', 'X Country:'],
  ['TRUST_PROXY', 'my proxy'],
])('refuses %s=%s in one line that does not quote it', (name, value) => {
  const load = () => loadSettings({ [name]: value });
  expect(load).toThrow(SetupError);
  expect(load).toThrow(new RegExp(`^${name} must [^;\\n]+$`));
  expect(load).not.toThrow(value);
});

it.each([
  ['VISION_MODEL_URL', 'http://localhost:8081/v1', 'VISION_MODEL'],
  ['VISION_MODEL', 'small', 'VISION_MODEL_URL'],
  ['BLOCKED_COUNTRIES', 'CN', 'COUNTRY_HEADER'],
])('refuses %s alone, which would do nothing', (name, value, needed) => {
  expect(() => loadSettings({ [name]: value })).toThrow(`${name} is set, so ${needed} must be set too`);
});
