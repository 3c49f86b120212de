import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig, readEnvironmentFile } from '../../src/config.js';

const EXAMPLE = readEnvironmentFile('.env.example');

test('.env.example is a valid configuration that trusts no proxy', () => {
  assert.equal(loadConfig(EXAMPLE).trustProxyHops, 0);
});

test('every missing or invalid variable is named at once', () => {
  assert.throws(() => loadConfig({ ...EXAMPLE, DATABASE_URL: '', PUBLIC_URL: 'api.example.com' }), {
    message: /^DATABASE_URL is not set; PUBLIC_URL is invalid/,
  });
});

test('the back office needs only DATABASE_URL', () => {
  const { DATABASE_URL } = EXAMPLE;
  assert.equal(loadConfig({ DATABASE_URL }, { isDatabaseOnly: true }).databaseUrl, DATABASE_URL);
});

test('a trailing slash of PUBLIC_URL is dropped', () => {
  assert.equal(
    loadConfig({ ...EXAMPLE, PUBLIC_URL: 'https://example.com/api/' }).publicUrl,
    'https://example.com/api',
  );
});
