import { createAccount } from '../../server/test/support/builders.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { getPinPosition, searchMap } from '../support/mapDriver.js';

const MANAGER = { email: 'manager@example.com' };

// The stand-in's notification banner would cover the search bar.
test.beforeEach(({ page }) =>
  page.addInitScript(() => localStorage.setItem('notification_permission', 'denied')),
);

test('map overview', async ({ app, page }) => {
  await app.openSignedIn(MANAGER);
  await captureScreen(page, 'map');
  await page.getByRole('button', { name: /^Tomorrow, .*bans?/ }).click();
  await captureScreen(page, 'map-day-summary');
  await page.getByRole('button', { name: /Paris/ }).first().click();
  await captureScreen(page, 'map-zone');
});

test('map search', async ({ app, page }) => {
  await app.openSignedIn({ email: 'driver@example.com' });
  await page.getByRole('searchbox').fill('London');
  await page.getByRole('button', { name: /Town/ }).first().waitFor();
  await captureScreen(page, 'map-search');
  await searchMap(page, 'London', /Town/);
  await captureScreen(page, 'map-place');
  const { x, y } = await getPinPosition(page);
  await page.mouse.click(x, y);
  await page.getByRole('button', { name: /Choose a vehicle/ }).click();
  await page
    .getByRole('radio', { name: /Diesel/ })
    .first()
    .click();
  await captureScreen(page, 'map-chooser');
});

test('map legend and zone list', async ({ app, page }) => {
  await app.openSignedIn(MANAGER);
  await page.getByRole('button', { name: 'Layers and legend' }).click();
  await captureScreen(page, 'map-legend');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('button', { name: 'All zones' }).click();
  await captureScreen(page, 'zone-list');
  await page.getByRole('searchbox', { name: 'Search by zone or country' }).fill('Atlantis');
  await captureScreen(page, 'zone-list-empty');
});

test('map offline', async ({ app, page }) => {
  await app.openSignedIn({ email: 'past-due@example.com' });
  await app.goOffline();
  await captureScreen(page, 'map-offline');
  await page.getByRole('searchbox').fill('Berlin');
  await page.getByText('Needs connection').waitFor();
  await captureScreen(page, 'map-search-offline');
});

test('map without notices on Basic', async ({ app, page, server }) => {
  await server.pool.query('DELETE FROM notices');
  await app.openSignedIn(await createAccount({ pool: server.pool, tier: 'basic' }));
  await captureScreen(page, 'map-basic');
});

test('map before the first sync', async ({ app, page, server }) => {
  const syncRequest = new Promise((resolve) => page.route(`${server.url}/sync*`, resolve));
  await app.openWithSession(MANAGER);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'map-loading');
  await (await syncRequest).abort();
  await app.goOffline();
  await captureScreen(page, 'map-no-data');
});
