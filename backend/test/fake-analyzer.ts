import { appraisalSchema, type Appraisal, type Correction } from '@thrift/core';
import { vi } from 'vitest';
import type { Analyzer } from '../src/analysis/types.ts';

export const APPRAISAL = appraisalSchema.parse({
  title: 'Carhartt Detroit jacket',
  brand: 'Carhartt',
  era: '1990s',
  condition: 'good',
  isVintage: true,
  vintageLabel: 'Vintage 1990s',
  category: 'vintage_clothing',
  lowUsd: '60.00',
  medianUsd: '95.00',
  highUsd: '150.00',
  confidence: 'high',
  aiVerdict: 'buy',
  searchQuery: 'Carhartt Detroit jacket',
  marketEstimates: [
    { market: 'ebay', valueUsd: '92.00', kind: 'sold', sourceUrl: 'https://www.ebay.com/itm/110000000001' },
  ],
});

/** Answers at once, unless a test says otherwise. */
export class FakeAnalyzer implements Analyzer {
  analyze = vi.fn<Analyzer['analyze']>(async () => APPRAISAL);
  reprice = vi.fn(async (correction: Correction, previous: Appraisal) => ({ ...previous, ...correction }));
  capabilities = vi.fn<Analyzer['capabilities']>(() => ({
    imageModel: 'test-model',
    visionModel: null,
    search: true,
  }));

  async close(): Promise<void> {}

  /** Keeps the next scan under way until the test ends it or it is aborted. */
  holdNextScan(): Promise<{ signal: AbortSignal; finish(): void; fail(error: Error): void }> {
    return new Promise((started) => {
      this.analyze.mockImplementationOnce(
        (_input, signal) =>
          new Promise((resolve, fail) => {
            signal.throwIfAborted();
            signal.addEventListener('abort', () => fail(signal.reason));
            started({ signal, finish: () => resolve(APPRAISAL), fail });
          }),
      );
    });
  }
}
