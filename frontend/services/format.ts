import type { Usd } from '@thrift/core';
import { getLocales } from 'expo-localization';

/** Hermes and browsers both write a hyphen, which is easy to miss beside a dollar sign. */
function format(value: number, options: Intl.NumberFormatOptions): string {
  return new Intl.NumberFormat(getLocales()[0].languageTag, options).format(value).replace('-', '−');
}

/** US dollars, written the way the device's locale writes them. */
export function formatUsd(amount: Usd): string {
  return format(Number(amount) || 0, { style: 'currency', currency: 'USD' });
}

/** An amount that is taken off, such as a fee. */
export function formatCost(amount: Usd): string {
  return formatUsd(`-${amount}`);
}

export function formatPercent(percent: number): string {
  return format(percent / 100, { style: 'percent', minimumFractionDigits: 2, maximumFractionDigits: 2 });
}

/** An amount as it starts out in a field: no symbol or grouping, and the keypad's own decimal mark. */
export function formatPriceInput(amount: Usd): string {
  return getLocales()[0].decimalSeparator === ',' ? amount.replace('.', ',') : amount;
}

export function formatTime(time: Date): string {
  return new Intl.DateTimeFormat(getLocales()[0].languageTag, { hour: 'numeric', minute: '2-digit' }).format(
    time,
  );
}
