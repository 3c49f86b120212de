import { createAccount, getZoneId } from '../dev/seed/index.mjs';
import {
  attachRoute,
  buildLine,
  chooseStop,
  getStopField,
  saveTrip,
  submitCheck,
} from './support/checkSteps.js';
import { expect, test } from './support/fixtures.js';

const BERLIN_ADDRESS = 'Invalidenstraße 43, 10115 Berlin';

let account;

test.beforeEach(async ({ app, server }) => {
  account = await createAccount({ pool: server.pool, tier: 'pro', vehicles: [{ plate: 'TR-4471' }] });
  await app.openSignedIn(account);
  await app.openSection('Check destination');
});

const readTrips = async ({ pool }) => {
  const { rows } = await pool.query(
    `SELECT name, zone_ids, route_zone_ids FROM trips JOIN trip_stops ON trip_id = trips.id WHERE trips.org_id = $1`,
    [account.orgId],
  );
  return rows;
};

test('an address inside a zone is geocoded, listed with a verdict and saved as a trip', async ({
  page,
  server,
}) => {
  await getStopField(page, 1).fill(BERLIN_ADDRESS);
  await submitCheck(page);

  await expect(page.getByRole('heading', { name: '10115 Berlin' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Berlin.*, Inside, Credential missing: badge$/ }),
  ).toBeVisible();
  await saveTrip(page, 'Museum delivery');

  await expect(
    page.getByRole('button', { name: /^Museum delivery.*Credential missing: badge/ }),
  ).toBeVisible();
  await expect
    .poll(() => readTrips(server))
    .toMatchObject([{ name: 'Museum delivery', zone_ids: [getZoneId('de-berlin')] }]);
});

test('offline, address search needs a connection while a saved trip still works', async ({ app, page }) => {
  await chooseStop(page, 1, BERLIN_ADDRESS, /^10115 Berlin/);
  await submitCheck(page);
  await app.goOffline();
  await saveTrip(page, 'Museum delivery');
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await page.getByRole('button', { name: 'Check destination' }).click();
  await getStopField(page, 1).fill('Hamburg');
  await expect(page.getByText('Needs connection')).toBeVisible();

  await app.open();
  await app.openSection('Trips');
  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(page.getByRole('heading', { name: 'Credential missing: badge' })).toBeVisible();
  await expect(page.getByText(/Data from \d/).filter({ visible: true })).toBeVisible();
});

test('Munich to Verona names the A12 and says that the roads were not traced', async ({ page }) => {
  await chooseStop(page, 1, 'Munich', /^München, Bayern/);
  await chooseStop(page, 2, 'Verona', /^Verona/);
  await submitCheck(page);

  await expect(page.getByRole('button', { name: /^A12.*May be on your way/ })).toBeVisible();
  await expect(page.getByText(/^Roads between stops were not traced/)).toBeVisible();
});

test('a route that crosses a zone while both stops lie outside lists it, and saves it', async ({
  page,
  server,
}) => {
  await attachRoute(page, buildLine([12.9, 52.51], [13.9, 52.51]), 'Across Berlin');
  await page.getByRole('button', { name: 'Check 2 stops' }).click();

  await expect(
    page.getByRole('button', { name: /^Berlin.*, After 2\d\skm, Credential missing: badge$/ }),
  ).toBeVisible();
  await expect(page.getByText('No zone in our data', { exact: true })).toHaveCount(2);
  await saveTrip(page, 'Across Berlin');

  const expectedStop = { zone_ids: [], route_zone_ids: [getZoneId('de-berlin')] };
  await expect.poll(() => readTrips(server)).toMatchObject([expectedStop, expectedStop]);
});

test('a stop can be moved on the map, and zooming in narrows its radius', async ({ page }) => {
  await chooseStop(page, 1, '52.51, 13.39', /Coordinates$/);
  await page.getByRole('button', { name: 'Options for stop 1' }).click();
  await page.getByRole('button', { name: 'Move on the map' }).click();
  await expect(page.getByText(/^Checked within 0\.9\skm/)).toBeVisible();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(page.getByText(/^Checked within 0\.5\skm/)).toBeVisible();
  await page.getByRole('button', { name: 'Use this place' }).click();
  await submitCheck(page);

  await expect(page.getByText(/^Pin on the map · checked within 0\.5\skm/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Berlin.*, Inside/ })).toBeVisible();
});
