import { readFile } from 'node:fs/promises';
import { createAccount, createCredential, createWatchedZone, getZoneId } from '../dev/seed/index.mjs';
import { expect, test } from './support/fixtures.js';
import { listStoredVehicles, openVehicles, pickFile } from './support/fleetSteps.js';
import { pressButton } from './support/screenSteps.js';

const readFixture = (name) => readFile(new URL(`../test/fixtures/fleets/${name}`, import.meta.url));

async function chooseMenuAction(page, name) {
  await pressButton(page, 'More actions');
  await pressButton(page, name);
}

test('a spreadsheet adds and updates vehicles, and their export imports back unchanged', async ({
  app,
  page,
  server,
}) => {
  const account = await createAccount({
    pool: server.pool,
    vehicles: [{ plate: 'TR-4471', euro_standard: 5 }],
  });
  const expectedVehicles = JSON.parse(await readFixture('fleet-expected.json'));
  await openVehicles(app, account);

  await chooseMenuAction(page, 'Import a spreadsheet');
  await pickFile(page, await readFixture('fleet-de.csv'));
  await pressButton(page, 'Import 4 vehicles');

  await expect
    .poll(() => listStoredVehicles(server, account))
    .toMatchObject(expectedVehicles.sort((first, second) => first.plate.localeCompare(second.plate)));

  const download = page.waitForEvent('download');
  await chooseMenuAction(page, 'Export as CSV');
  const exportedFile = await readFile(await (await download).path());
  await chooseMenuAction(page, 'Import a spreadsheet');
  await pickFile(page, exportedFile);

  await expect(page.getByText('Unchanged')).toHaveCount(4);
});

test('the overview counts who may enter, and follows a credential added from its to-do list', async ({
  app,
  page,
  server,
}) => {
  const vehicles = [{ plate: 'TR-1' }, { plate: 'TR-2' }, { plate: 'TR-3', euro_standard: 2 }];
  const account = await createAccount({ pool: server.pool, vehicles });
  await createWatchedZone(server.pool, { user_id: account.userId, zone_id: getZoneId('de-berlin') });
  await createCredential(server.pool, {
    org_id: account.orgId,
    vehicle_id: account.vehicles[0].id,
    scheme_id: 'de-green-badge',
  });
  await app.openSignedIn(account);
  await app.openSection('Fleet');

  await pressButton(page, /Berlin.*1 of 3 may enter today, 1 tomorrow/);
  await expect(page.getByRole('button', { name: /^TR-1, Allowed$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^TR-2, Credential missing/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^TR-3, Not allowed/ })).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'I have this');
  await pressButton(page, 'Save credential');

  await expect(
    page.getByRole('button', { name: /Berlin.*2 of 3 may enter today, 2 tomorrow/ }),
  ).toBeVisible();
});
