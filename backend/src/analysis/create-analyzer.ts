import { PHOTO_SLOTS } from '@thrift/core';
import { ApiError } from '../api-error.ts';
import { SetupError } from '../config/setup-error.ts';
import { loadCatalog } from '../knowledge/catalog.ts';
import { createAppraiser } from './appraiser.ts';
import { createEstimator } from './estimate/estimator.ts';
import { identifyCorrected } from './identify/correction.ts';
import { identify } from './identify/identify.ts';
import { createObserver } from './identify/observation.ts';
import { EnginePool } from './read/engine-pool.ts';
import { installImageModel } from './read/image-model/install.ts';
import { IMAGE_MODEL_NAME } from './read/image-model/source.ts';
import { checkPhoto } from './read/photo.ts';
import { createMarketSearch } from './search/market-search.ts';
import type { Analyzer, AnalyzerSettings } from './types.ts';
import { createVisionModel } from './vision/client.ts';
import { reconcile } from './vision/reconcile.ts';

const STARTING_RETRY_SECONDS = 5;

/** Wires the stages together. It returns at once, and sets the engine up in the background. */
export function createAnalyzer(
  settings: AnalyzerSettings,
  report: (message: string) => void = console.log,
): Analyzer & { ready: Promise<void> } {
  const closing = new AbortController();
  let pool: EnginePool | undefined;
  let running: { pool: EnginePool; imageModel: string | null } | undefined;

  const ready = installImageModel({ ...settings, report, signal: closing.signal }).then(
    async (encoderFile) => {
      if (closing.signal.aborted) return;
      pool = new EnginePool(encoderFile);
      await pool.started().catch(() => {
        if (!closing.signal.aborted) throw new SetupError('The engine process could not start');
      });
      running = { pool, imageModel: encoderFile && IMAGE_MODEL_NAME };
    },
  );

  const catalog = loadCatalog();
  const observe = createObserver(catalog);
  const vision = settings.visionModel && createVisionModel(settings.visionModel);
  const appraise = createAppraiser(createMarketSearch(settings.search), createEstimator(catalog));

  return {
    ready,

    async analyze({ photos, category }, signal) {
      for (const slot of PHOTO_SLOTS) if (photos[slot]) await checkPhoto(photos[slot], slot);
      if (!running)
        throw new ApiError('busy', 'The scanner is starting. Try again in a moment.', STARTING_RETRY_SECONDS);

      const seen = observe(await running.pool.read(photos, signal), category);
      const builtIn = identify(seen, new Date().getFullYear());
      if (!vision) return appraise(builtIn, null, signal);

      const readText = seen.prints.map(({ text }) => text);
      const opinion = await vision.ask({ photos, readText, category }, signal);
      const { identification, opinionUsd } = reconcile(builtIn, opinion, readText, catalog);
      return appraise(identification, opinionUsd, signal);
    },

    reprice(correction, previous, signal) {
      return appraise(
        identifyCorrected(correction, previous, catalog, new Date().getFullYear()),
        null,
        signal,
      );
    },

    capabilities() {
      if (!running) return null;
      return {
        imageModel: running.imageModel,
        visionModel: settings.visionModel?.name ?? null,
        search: settings.search !== null,
      };
    },

    async close() {
      closing.abort();
      vision?.close();
      await ready.catch(() => {});
      await pool?.close();
    },
  };
}
