import { chromium, type Browser } from 'playwright-core';
import { findProgram } from '../../backend/test/programs.ts';

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findProgram('chromium'),
    // No name resolves, so nothing that slips past a route can leave the machine.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  });
}
