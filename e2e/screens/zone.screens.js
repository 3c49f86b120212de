import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';

const MANAGER = { email: 'manager@example.com' };

const SHEET_ANIMATION_MS = 1500;

// A click while the sheet still slides in would make the browser scroll the control into view.
const openVehicleChoice = async (page) => {
  await page.getByRole('button', { name: 'Close zone details' }).waitFor();
  await page.waitForTimeout(SHEET_ANIMATION_MS);
  await page.getByRole('button', { name: /^Vehicle:/ }).click();
};

const chooseVehicle = async (page, description) => {
  await openVehicleChoice(page);
  await page.getByRole('radio', { name: description }).first().click();
};

/** Drags the sheet to its full height and scrolls `text` to its top. */
const createScroller = (page, text) => async () => {
  await page.waitForTimeout(SHEET_ANIMATION_MS);
  const { x, y } = await page.getByRole('button', { name: 'Close zone details' }).boundingBox();
  await page.mouse.move(x / 2, y);
  await page.mouse.down();
  await page.mouse.move(x / 2, 0, { steps: 8 });
  await page.mouse.up();
  await page.waitForTimeout(SHEET_ANIMATION_MS);
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ container: 'nearest' }));
};

test('zone with a ban', async ({ app, page }) => {
  await app.openZone(MANAGER, 'fr-paris');
  await openVehicleChoice(page);
  await captureScreen(page, 'vehicle-choice');
  await page
    .getByRole('radio', { name: /Euro\sV ·/ })
    .first()
    .click();
  await captureScreen(page, 'zone-blocked');
  await captureScreen(page, 'zone-notices', { prepare: createScroller(page, /^Driving ban$/) });
  await captureScreen(page, 'zone-rules', { prepare: createScroller(page, /^Rules$/) });
  await captureScreen(page, 'zone-facts', { prepare: createScroller(page, /^Exemptions$/) });
});

test('overlapping zones', async ({ app, page }) => {
  await app.openZone(MANAGER, 'gb-london-ulez');
  await chooseVehicle(page, /Euro\sVI ·/);
  await captureScreen(page, 'zone-overlaps', { prepare: createScroller(page, /^Can my vehicle enter/) });
});

test('zone that needs a check, offline', async ({ app, page }) => {
  await app.openZone(MANAGER, 'at-a12');
  await chooseVehicle(page, /Euro\sVI ·/);
  await app.goOffline();
  await captureScreen(page, 'zone-check-needed', { prepare: createScroller(page, /^Can my vehicle enter/) });
});

test('zone on the Basic tier', async ({ app, page }) => {
  await app.openZone({ email: 'basic@example.com' }, 'de-berlin');
  await captureScreen(page, 'zone-basic');
});

test('zone without vehicles', async ({ app, page }) => {
  await app.openZone({ email: 'empty@example.com' }, 'be-brussels');
  await captureScreen(page, 'zone-no-vehicles');
});

test('zone that a truck may enter', async ({ app, page }) => {
  await app.openZone(MANAGER, 'de-berlin');
  await chooseVehicle(page, /Euro\sVI · Gas/);
  await captureScreen(page, 'zone-allowed');
});

test('abolished zone', async ({ app, page, server }) => {
  const { rows } = await server.pool.query(
    'SELECT slug FROM zones WHERE valid_to < current_date ORDER BY slug',
  );
  await app.openZone(MANAGER, rows[0].slug);
  await captureScreen(page, 'zone-abolished');
});

test('zone that is not in the data', async ({ app, page }) => {
  await app.openSignedIn(MANAGER, '/zones/unknown');
  await captureScreen(page, 'zone-missing');
});
