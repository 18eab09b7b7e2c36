/** The server: wires settings, store, analysis and HTTP together, and stops them in order. */
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import dotenv from 'dotenv';
import { createAnalyzer } from './analysis/create-analyzer.ts';
import { createApp } from './app.ts';
import { loadSettings, type Settings } from './config/settings.ts';
import { SetupError } from './config/setup-error.ts';
import { describeFault } from './middleware/errors.ts';
import { Accounts } from './services/accounts.ts';
import { openStore } from './storage/open-store.ts';

const SWEEP_MS = 10 * 60 * 1000;
/** No scan outlasts this, so whatever is still open after it is not a scan. */
const SHUTDOWN_MS = 60_000;

async function listen(server: Server, { port, host }: Settings): Promise<string> {
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Set PORT to another one.`
        : `Cannot listen on HOST ${host}, PORT ${port} (${error.code}).`,
    );
  });
  return `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}

/** Returns a function that takes no new connections, and lets the requests in flight finish. */
function prepareDrain(server: Server): () => Promise<void> {
  let inFlight = 0;
  server.on('request', (_request, response) => {
    inFlight++;
    response.once('close', () => inFlight--);
  });
  return async () => {
    const closed = once(server.close(), 'close');
    // Node does not count a connection that a browser opened ahead of need as idle.
    const idle = setInterval(
      () => (inFlight ? server.closeIdleConnections() : server.closeAllConnections()),
      100,
    );
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_MS).unref();
    await closed;
    clearInterval(idle);
  };
}

async function serve(): Promise<void> {
  dotenv.config({ quiet: true });
  const settings = loadSettings(process.env);
  const stopping = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const store = await openStore(settings);

  // The port is taken first, so that a busy one is reported before any download starts.
  const server = createServer();
  const drain = prepareDrain(server);
  const address = await listen(server, settings);
  const analyzer = createAnalyzer(settings.analyzer);
  const app = createApp({ settings, store, analyzer, log: console.log });
  server.on('request', async (request, response) => (await app)(request, response));
  await app;
  console.log(`Listening on ${address}`);

  const sweep = (): Promise<void> =>
    new Accounts(store).sweep().catch((error) => console.log(describeFault(error)));
  setInterval(sweep, SWEEP_MS).unref();
  void sweep();

  await Promise.race([analyzer.ready.then(() => console.log(`Ready to scan: open ${address}`)), stopping]);
  await stopping;
  await drain();
  await analyzer.close();
  await store.close();
}

await serve().catch((error: unknown) => {
  console.error(error instanceof SetupError ? `thrift-scanner: ${error.message}` : error);
  process.exit(1);
});
process.exit(0);
