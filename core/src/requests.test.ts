import { expect, test } from 'vitest';
import { analyzeFieldsSchema, correctionSchema } from './requests.ts';

const correction = { title: 'Sony Walkman', brand: null, era: null, condition: 'good', category: 'other' };

test('a correction is tidied as people type it', () => {
  const typed = { ...correction, title: '  Sony\n\u0000Walkman ', brand: ' ', era: undefined };
  expect(correctionSchema.parse(typed)).toEqual(correction);
});

test.each([
  [{ title: ' - * ' }, 'Enter a title'],
  [{ title: 'a'.repeat(301) }, 'Use at most 300 characters'],
  [{ brand: 'a'.repeat(81) }, 'Use at most 80 characters'],
])('bad correction %# says what to do', (fault, message) => {
  const { error } = correctionSchema.safeParse({ ...correction, ...fault });
  expect(error.issues).toMatchObject([{ path: Object.keys(fault), message }]);
});

test('a scan id is the same in either case, and must be a uuid', () => {
  const scanId = '3f2b8c1e-7a4d-4e6f-9b0a-1c2d3e4f5a6b';
  expect(analyzeFieldsSchema.parse({ scanId: scanId.toUpperCase(), category: 'other' }).scanId).toBe(scanId);
  expect(analyzeFieldsSchema.safeParse({ scanId: '1', category: 'other' }).success).toBe(false);
});
