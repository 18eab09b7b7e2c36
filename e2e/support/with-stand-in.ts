import { afterEach, beforeEach } from 'vitest';
import { startStandIn, type StandIn } from '../stand-in/server.ts';

/** A fresh stand-in server for each test of the surrounding suite. */
export function withStandIn(): () => StandIn {
  let standIn: StandIn;
  beforeEach(async () => {
    standIn = await startStandIn();
  });
  afterEach(() => standIn.stop());
  return () => standIn;
}
