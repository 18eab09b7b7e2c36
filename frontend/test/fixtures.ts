import { randomUUID } from 'node:crypto';
import { analysisSchema, createScan, utcDay, type SavedScan } from '@thrift/core';

export function anAnalysis(overrides = {}) {
  return analysisSchema.parse({
    title: 'Sony Walkman WM-FX195 cassette player',
    brand: 'Sony',
    era: '1990s',
    condition: 'good',
    isVintage: true,
    vintageLabel: '90s',
    category: 'electronics',
    lowUsd: '25.00',
    medianUsd: '40.00',
    highUsd: '65.00',
    confidence: 'high',
    aiVerdict: 'buy',
    marketEstimates: [],
    searchQuery: 'Sony Walkman WM-FX195',
    thriftUsd: '6.00',
    quota: { date: utcDay(new Date()), used: 1, limit: 30 },
    remainingScans: 29,
    ...overrides,
  });
}

export function aScan(overrides: Partial<SavedScan> = {}): SavedScan {
  const id = randomUUID();
  return { ...createScan(anAnalysis(), { id, photoUris: [`${id}.jpg`], now: new Date() }), ...overrides };
}
