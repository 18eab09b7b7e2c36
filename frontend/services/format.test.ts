import { parsePriceInput } from '@thrift/core';
import { getLocales } from 'expo-localization';
import { formatCost, formatPercent, formatPriceInput, formatUsd } from './format';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const setLocale = (languageTag, decimalSeparator) =>
  getLocales.mockReturnValue([{ languageTag, decimalSeparator }]);

it('writes dollars, losses and margins for the US', () => {
  setLocale('en-US', '.');
  expect(['99999.99', '-2.05', '-0.00'].map(formatUsd)).toEqual(['$99,999.99', '−$2.05', '$0.00']);
  expect(formatCost('5.70')).toBe('−$5.70');
  expect(formatPercent(33.25)).toBe('33.25%');
});

it('stays in US dollars in other locales', () => {
  setLocale('en-CA', '.');
  expect(formatUsd('1299.00')).toBe('US$1,299.00');
  setLocale('de-DE', ',');
  expect(formatUsd('1299.00')).toBe('1.299,00\u00a0$');
  expect(parsePriceInput(formatPriceInput('1299.50'))).toEqual({ kind: 'price', usd: '1299.50' });
});
