import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // No test may download the image model: nothing listens on this port.
    env: { HF_ENDPOINT: 'http://127.0.0.1:1' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{core,backend}/**/*.test.ts'] } },
      { extends: true, test: { name: 'e2e', include: ['e2e/**/*.test.ts'], fileParallelism: false } },
    ],
  },
});
