import { createAccount, createNotice, createWatchedZone, getZoneId } from '../../dev/seed/index.mjs';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';

const createWatcher = async (pool, slug) => {
  const account = await createAccount({ pool, vehicles: [{ plate: 'TR-4471' }] });
  await createWatchedZone(pool, { user_id: account.userId, zone_id: getZoneId(slug) });
  return account;
};

test('alerts and watchlist', async ({ app, page }) => {
  await app.openSignedIn({ email: 'manager@example.com' }, '/alerts');
  await captureScreen(page, 'alerts');
  const liftedText = page.getByText('Lifted', { exact: true });
  await captureScreen(page, 'alerts-lifted', {
    prepare: () => liftedText.evaluate((element) => element.scrollIntoView({ block: 'center' })),
  });
  await page.getByRole('button', { name: 'Watchlist', exact: true }).click();
  await captureScreen(page, 'watchlist');
});

test('no alerts', async ({ app, page, server }) => {
  await app.openSignedIn(await createWatcher(server.pool, 'de-berlin'), '/alerts');
  await captureScreen(page, 'alerts-empty');
  await page.getByRole('button', { name: 'Watchlist', exact: true }).click();
  await page.getByRole('switch', { name: /^Watch / }).click();
  await expect(page.getByText(/^No longer watching/)).toBeVisible();
  await expect(page.getByText(/^No longer watching/)).toBeHidden();
  await captureScreen(page, 'watchlist-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'alerts-nothing-watched');
});

test('alert for today only, offline and without permission', async ({ app, page, server }) => {
  await createNotice({ pool: server.pool, zone: 'de-berlin', dayOffset: 0 });
  await page.addInitScript(() => localStorage.setItem('notification_permission', 'denied'));
  await app.openSignedIn(await createWatcher(server.pool, 'de-berlin'), '/alerts');
  await app.goOffline();
  await captureScreen(page, 'alerts-today-denied');
});

test('notification over the map', async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem('notification_banner_style', 'persistent'));
  await app.openSignedIn({ email: 'manager@example.com' });
  await captureScreen(page, 'alerts-notification');
});
