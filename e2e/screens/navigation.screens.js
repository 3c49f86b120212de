import { createAccount } from '../../server/test/support/builders.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';

test('drawer', async ({ app, page, server }) => {
  await app.openSignedIn(await createAccount({ pool: server.pool, tier: 'pro' }));
  await page.getByRole('button', { name: /^Open menu/ }).click();
  await captureScreen(page, 'drawer');
});

test('locked sections', async ({ app, page, server }) => {
  await app.openSignedIn(await createAccount({ pool: server.pool, tier: 'basic' }));
  await app.openSection('Alerts');
  await captureScreen(page, 'locked-alerts');
  await app.openSection('Members');
  await captureScreen(page, 'locked-members');
});

test('incomplete cache', async ({ app, page, server }) => {
  const syncRequest = new Promise((resolve) => page.route(`${server.url}/sync*`, resolve));
  await app.openWithSession(await createAccount({ pool: server.pool }), '/alerts');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'cache-loading');
  await (await syncRequest).abort();
  await app.goOffline();
  await captureScreen(page, 'cache-offline');
});

test('rendering error', async ({ app, page, server }) => {
  await app.openSignedIn(await createAccount({ pool: server.pool }));
  await page.evaluate(() => {
    const { dataStore } = globalThis.preview.runtime;
    dataStore.setState({ refusedEdits: null });
  });
  await page.getByRole('button', { name: 'Restart the app' }).waitFor();
  await captureScreen(page, 'crash');
});
