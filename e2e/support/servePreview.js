import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { listen } from '../../server/src/http/listen.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

const express = createRequire(path.join(ROOT_DIRECTORY, 'server/'))('express');

/** Builds and serves the preview, unless PREVIEW_URL names one that is running. Returns the teardown. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', 'dist', 'dev'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const app = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }));
  const server = await listen(app, 0);
  process.env.PREVIEW_URL = `http://localhost:${server.port}`;
  return () => server.close();
}
