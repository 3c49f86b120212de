import { createAccount, createTrip, getLocalDate } from '../../dev/seed/index.mjs';
import { captureScreen } from '../support/captureScreen.js';
import { attachRoute, buildLine, chooseStop, getStopField, submitCheck } from '../support/checkSteps.js';
import { test } from '../support/fixtures.js';

test.use({ hasSampleData: true });

const MANAGER = { email: 'manager@example.com' };
const TEN_STOPS = Array(10).fill({
  address: 'Villingen-Schwenningen, Baden-Württemberg',
  lat: 48.06,
  lng: 8.46,
  precision: 'town',
  radius_m: 8000,
  zone_ids: [],
});

const openCheck = async (app, page) => {
  await app.openSignedIn(MANAGER);
  await app.openSection('Check destination');
  await page.getByRole('button', { name: /^Vehicle: / }).click();
  await page.getByRole('radio', { name: /^M-ZA-4471/ }).click();
};
const scrollTo = (locator) => ({ prepare: () => locator.evaluate((element) => element.scrollIntoView()) });

test('check form', async ({ app, page }) => {
  await openCheck(app, page);
  await captureScreen(page, 'check-empty');
  await chooseStop(page, 1, 'Munich', /^München, Bayern/);
  await chooseStop(page, 2, 'Innsbruck', /^Innsbruck/);
  await page.getByRole('button', { name: 'Add a stop' }).click();
  await getStopField(page, 3).fill('Mila');
  await page
    .getByRole('button', { name: /^Milano/ })
    .first()
    .waitFor();
  await captureScreen(page, 'check-suggestions', scrollTo(getStopField(page, 1)));
  await app.goOffline();
  await getStopField(page, 3).fill('Milan');
  await captureScreen(page, 'check-offline', {
    ...scrollTo(getStopField(page, 1)),
    triggerName: 'Check 3 stops',
  });
  await page.getByRole('button', { name: 'Options for stop 2' }).click();
  await captureScreen(page, 'check-stop-menu');
  await page.getByRole('button', { name: 'Move on the map' }).click();
  await captureScreen(page, 'check-pin');
});

test('check result', async ({ app, page }) => {
  await openCheck(app, page);
  await chooseStop(page, 1, 'Munich', /^München, Bayern/);
  await chooseStop(page, 2, 'Verona', /^Verona/);
  await chooseStop(page, 3, 'Milano', /^Milano, /);
  await submitCheck(page);
  await captureScreen(page, 'check-result');
  await captureScreen(page, 'check-result-stops', scrollTo(page.getByRole('heading', { name: /^München/ })));
  await captureScreen(page, 'check-result-end', scrollTo(page.getByRole('heading', { name: /^Verona/ })));
  await page.getByRole('button', { name: 'Save trip' }).click();
  await captureScreen(page, 'check-save');
});

test('check without vehicles or zones', async ({ app, page, server }) => {
  await app.openSignedIn(await createAccount({ pool: server.pool, tier: 'pro' }));
  await app.openSection('Check destination');
  await chooseStop(page, 1, 'Verona', /^Verona/);
  await submitCheck(page);
  await captureScreen(page, 'check-no-vehicle');
  await openCheck(app, page);
  await chooseStop(page, 1, 'Verona', /^Verona/);
  await submitCheck(page);
  await captureScreen(page, 'check-no-zones');
});

test('route check', async ({ app, page }) => {
  await openCheck(app, page);
  await attachRoute(page, []);
  await captureScreen(page, 'check-route-error', scrollTo(page.getByRole('alert')));
  await attachRoute(
    page,
    [...buildLine([6.3, 50.8], [6.96, 50.94]), ...buildLine([6.96, 50.94], [6.7, 51.35])],
    'Rhine shuttle',
  );
  await page.getByText('Rhine shuttle').waitFor();
  await captureScreen(page, 'check-route');
  await submitCheck(page);
  await captureScreen(
    page,
    'check-route-result',
    scrollTo(page.getByRole('img', { name: /^Map of the stops/ })),
  );
});

test('trips', async ({ app, page }) => {
  await app.openSignedIn(MANAGER);
  await app.openSection('Trips');
  await captureScreen(page, 'trips');
  await page.getByRole('button', { name: 'Options for Paris deliveries' }).click();
  await captureScreen(page, 'trips-menu');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Paris deliveries/ }).click();
  await captureScreen(page, 'trips-blocked-result');
});

test('check of ten stops whose trip was deleted elsewhere', async ({ app, page, server }) => {
  const { pool } = server;
  const account = await createAccount({ pool, vehicles: [{ plate: 'TR-4471' }] });
  const fields = { org_id: account.orgId, created_by: account.userId, vehicle_id: account.vehicles[0].id };
  const trip = await createTrip(pool, { ...fields, name: 'Black Forest', stops: TEN_STOPS });
  await app.openSignedIn(account);
  await app.openSection('Trips');
  await page.getByRole('button', { name: 'Check again' }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.request.delete(`${server.url}/trips/${trip.id}`, {
    params: { updated_at: new Date().toISOString() },
    headers: { authorization: `Bearer ${account.token}` },
  });
  await app.sync();
  await captureScreen(page, 'check-deleted-trip');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'check-result-missing');
});

test('trips: empty, long names and read-only', async ({ app, page, server: { pool } }) => {
  const account = await createAccount({ pool, vehicles: [{ plate: 'TR-4471' }] });
  await app.openSignedIn(account);
  await app.openSection('Trips');
  await captureScreen(page, 'trips-empty');

  const fields = { org_id: account.orgId, created_by: account.userId, stops: TEN_STOPS };
  await createTrip(pool, {
    ...fields,
    name: 'Weekly round of all building sites in the Black Forest and back',
    date: getLocalDate(0),
  });
  await createTrip(pool, {
    ...fields,
    name: 'Last week',
    date: getLocalDate(-7),
    vehicle_id: account.vehicles[0].id,
  });
  await app.sync();
  await captureScreen(page, 'trips-long');

  await app.openSignedIn({ email: 'past-due@example.com' });
  await app.openSection('Trips');
  await app.goOffline();
  await captureScreen(page, 'trips-read-only');
});
