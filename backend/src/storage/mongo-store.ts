import mongoose from 'mongoose';
import { RateLimiterMongo } from 'rate-limiter-flexible';
import type { Store } from './store.ts';

const ledgerSchema = new mongoose.Schema(
  {
    _id: { type: String, required: true },
    revision: { type: Number, required: true },
    sweepAt: { type: Number, index: true },
    json: { type: String, required: true },
  },
  { versionKey: false },
);

export async function openMongoStore(uri: string): Promise<Store> {
  const connection = await mongoose.createConnection(uri, { serverSelectionTimeoutMS: 5000 }).asPromise();
  const ledgers = connection.model('Ledger', ledgerSchema);
  await ledgers.init();

  return {
    insert: async (id, ledger) => void (await ledgers.create({ _id: id, revision: 0, ...ledger })),
    read: (id) => ledgers.findById(id).lean().exec(),
    swap: async (id, revision, ledger) =>
      (await ledgers.updateOne({ _id: id, revision }, { ...ledger, revision: revision + 1 })).matchedCount ===
      1,
    remove: async (id) => void (await ledgers.deleteOne({ _id: id })),
    idsToSweep: (now) => ledgers.distinct('_id', { sweepAt: { $lte: now } }).exec(),
    async createLimiter(options) {
      const limiter = new RateLimiterMongo({
        ...options,
        storeClient: connection,
        tableName: 'rate_limits',
        disableIndexesCreation: true,
      });
      // Counting is exact only once the unique index stands.
      await limiter.createIndexes();
      return limiter;
    },
    close: () => connection.close(),
  };
}
