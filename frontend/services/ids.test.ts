import * as z from 'zod';
import { newId } from './ids';

it('makes distinct uuids without a global crypto, as on Hermes', () => {
  const original = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });
  try {
    expect(z.uuidv4().parse(newId())).not.toBe(newId());
  } finally {
    Object.defineProperty(globalThis, 'crypto', original);
  }
});
