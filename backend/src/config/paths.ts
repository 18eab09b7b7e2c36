import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved through the package's own name, so that it holds in the source tree and in the bundle.
const BACKEND_DIR = path.dirname(createRequire(import.meta.url).resolve('@thrift/backend/package.json'));

export const KNOWLEDGE_DIR = path.join(BACKEND_DIR, 'data');
export const BUNDLE_DIR = path.join(BACKEND_DIR, 'dist');
export const WEB_BUILD_DIR = path.join(BACKEND_DIR, '../frontend/dist');
