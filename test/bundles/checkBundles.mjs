// Exports the iOS and Android bundles, and fails if either contains development or test code.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE =
  /^\/?(dev|test|e2e|bench|server|tools|node_modules\/(leaflet|idb-keyval|react-native-web))\//;

function readSources(platform) {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8'));
  return sources.map((source) => source.replace(process.cwd(), ''));
}

// The Hermes compiler is published for x86-64 Linux, but not for Arm Linux.
const bytecodeOptions = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    ...bytecodeOptions,
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ],
  {
    env: {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of PLATFORMS) {
  const sources = readSources(platform);
  assert.ok(
    sources.includes('/app/native/NativeMapView.jsx'),
    `The ${platform} bundle lacks the map adapter`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from development or test code`);
}
