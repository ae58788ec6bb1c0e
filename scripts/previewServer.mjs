import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build, preview } from 'vite';

const CONFIG_FILE = fileURLToPath(
  new URL('../dev/vite.config.mts', import.meta.url),
);

/**
 * Builds and serves the preview and sets PREVIEW_URL, unless that already names a server.
 * Returns a function that stops what it started.
 */
export async function startPreviewServer() {
  if (process.env.PREVIEW_URL) {
    return async () => {};
  }
  const outDir = await mkdtemp(path.join(tmpdir(), 'arcmin-preview-'));
  const config = {
    configFile: CONFIG_FILE,
    logLevel: 'error',
    build: { outDir, emptyOutDir: true },
  };
  await build(config);
  const server = await preview({
    ...config,
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
