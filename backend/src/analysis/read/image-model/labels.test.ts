import { describe, expect, it } from 'vitest';
import { IMAGE_MODEL_FILE } from '../../../../test/image-model.ts';
import { loadCatalog } from '../../../knowledge/catalog.ts';
import { allPrompts, loadLooks } from '../../../knowledge/looks.ts';
import { Runtime } from '../runtime.ts';
import { hasChecksum } from './download.ts';
import { ENCODER_SHA256 } from './install.ts';
import { Labels, toRecord } from './labels.ts';
import { EMBEDDING_SIZE, LOGIT_BIAS, LOGIT_SCALE } from './source.ts';

const axis = (index) => Float32Array.from({ length: EMBEDDING_SIZE }, (_, at) => (at === index ? 1 : 0));

it('scores a photo by its cosine with a sentence', async () => {
  const labels = new Labels(Buffer.concat([toRecord('a mug', axis(0)), toRecord('a hat', axis(1))]));
  const score = await (await Runtime.start(1)).load(labels.scorer());
  const likeness = labels.likenessFrom((await score(axis(0), [1, EMBEDDING_SIZE])).values);
  expect(likeness('a mug')).toBeCloseTo(LOGIT_SCALE + LOGIT_BIAS);
  expect(likeness('a hat')).toBeCloseTo(LOGIT_BIAS);
  expect(likeness('never embedded')).toBeLessThan(LOGIT_BIAS);
});

describe('the data files', () => {
  const [catalog, looks] = [loadCatalog(), loadLooks()];

  it('have every sentence embedded (if not, run `npm run labels`)', () => {
    const labels = new Labels();
    expect(allPrompts(catalog, looks).filter((prompt) => !labels.recordOf(prompt))).toEqual([]);
  });

  it('describe the look of known types only', () => {
    expect(looks.filter(({ facet, value }) => facet === 'type' && !catalog.types.get(value))).toEqual([]);
  });
});

it.skipIf(!IMAGE_MODEL_FILE)(
  'converts the weights to the expected file, so that it is not converted at every start',
  async () => {
    expect(await hasChecksum(IMAGE_MODEL_FILE, ENCODER_SHA256)).toBe(true);
  },
);
