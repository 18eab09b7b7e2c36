import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'libsql';
import { RateLimiterSQLite } from 'rate-limiter-flexible';
import type { Revision, Store } from './store.ts';

/** `secure_delete` overwrites what a deletion request removes. */
const SET_UP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS ledgers (id TEXT PRIMARY KEY, revision INTEGER NOT NULL, sweep_at INTEGER, json TEXT NOT NULL);
  CREATE INDEX IF NOT EXISTS ledgers_by_sweep ON ledgers (sweep_at);
`;

export function openSqliteStore(dataDir: string): Store {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(path.join(dataDir, 'scanner.db'), { timeout: 5000 });
  database.exec(SET_UP);

  // Parameters always go in an array of strings, numbers and nulls: libsql aborts the process on some others.
  const insert = database.prepare('INSERT INTO ledgers (id, revision, sweep_at, json) VALUES (?, 0, ?, ?)');
  const read = database.prepare('SELECT json, revision FROM ledgers WHERE id = ?');
  const swap = database.prepare(
    'UPDATE ledgers SET revision = revision + 1, sweep_at = ?, json = ? WHERE id = ? AND revision = ?',
  );
  const remove = database.prepare('DELETE FROM ledgers WHERE id = ?');
  const due = database.prepare('SELECT id FROM ledgers WHERE sweep_at <= ?');

  return {
    insert: async (id, { sweepAt, json }) => void insert.run([id, sweepAt, json]),
    read: async (id) => (read.all([id]) as Revision[])[0] ?? null,
    swap: async (id, revision, { sweepAt, json }) => swap.run([sweepAt, json, id, revision]).changes === 1,
    async remove(id) {
      remove.run([id]);
      // The write-ahead log still holds every earlier version of the record.
      database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
    },
    idsToSweep: async (now) => (due.all([now]) as { id: string }[]).map(({ id }) => id),
    createLimiter: (options) =>
      new Promise((resolve, reject) => {
        const limiter: RateLimiterSQLite = new RateLimiterSQLite(
          {
            ...options,
            storeClient: database,
            storeType: 'better-sqlite3',
            tableName: 'rate_limits',
            clearExpiredByTimeout: true,
          },
          (error) => (error ? reject(error) : setImmediate(() => resolve(limiter))),
        );
      }),
    close: async () => void database.close(),
  };
}
