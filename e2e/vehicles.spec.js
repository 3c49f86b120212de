import { createAccount, createCredential, createTrip } from '../dev/seed/index.mjs';
import { expect, test } from './support/fixtures.js';
import { listStoredVehicles, openVehicles } from './support/fleetSteps.js';
import { pressButton } from './support/screenSteps.js';

async function addTruck(page, plate) {
  await pressButton(page, 'Add vehicle');
  await page.getByRole('textbox', { name: 'Plate' }).fill(plate);
  await page.getByRole('radio', { name: 'Truck' }).click();
  await page.getByRole('combobox', { name: 'Fuel' }).selectOption({ label: 'Diesel' });
  await page.getByRole('combobox', { name: 'Emission standard' }).selectOption({ label: 'Euro VI' });
  await page.getByRole('textbox', { name: 'Gross weight' }).fill('18');
  await pressButton(page, 'Save vehicle');
}

const getVehicleCard = (page) => page.getByRole('button', { name: /^TR-4471/ });

test('the first vehicle replaces the empty prompt and reaches the server', async ({ app, page, server }) => {
  const account = await createAccount({ pool: server.pool, tier: 'pro' });
  await openVehicles(app, account);
  const emptyPrompt = page.getByRole('heading', { name: 'Add your first vehicle' });
  await expect(emptyPrompt).toBeVisible();

  await addTruck(page, 'TR-4471');

  await expect(getVehicleCard(page)).toContainText('Truck · Euro VI · Diesel · 18 t');
  await expect(emptyPrompt).toBeHidden();
  await expect
    .poll(() => listStoredVehicles(server, account))
    .toMatchObject([
      { plate: 'TR-4471', class: 'truck', euro_standard: 6, fuel: 'diesel', gross_weight_t: 18 },
    ]);
});

test('a duplicate plate gets an inline error and nothing is saved', async ({ app, page, server }) => {
  const account = await createAccount({ pool: server.pool, tier: 'pro', vehicles: [{ plate: 'TR-4471' }] });
  await openVehicles(app, account);

  await addTruck(page, 'TR-4471');

  await expect(page.getByRole('alert')).toContainText('Another vehicle already has the plate TR-4471.');
  await app.sync();
  expect(await listStoredVehicles(server, account)).toHaveLength(1);
});

test('an offline edit is marked, survives a restart and arrives later', async ({ app, page, server }) => {
  const account = await createAccount({ pool: server.pool });
  await openVehicles(app, account);
  await app.goOffline();
  await addTruck(page, 'TR-4471');
  await expect(getVehicleCard(page)).toContainText('Waiting to sync');

  await app.open();
  await app.openSection('Vehicles');
  await expect(getVehicleCard(page)).toContainText('Waiting to sync');
  expect(await listStoredVehicles(server, account)).toEqual([]);
  await app.goOnline();

  await expect(getVehicleCard(page)).not.toContainText('Waiting to sync');
  expect(await listStoredVehicles(server, account)).toMatchObject([{ plate: 'TR-4471' }]);
});

test('deleting a vehicle removes its credentials and clears it from trips', async ({ app, page, server }) => {
  const account = await createAccount({ pool: server.pool, vehicles: [{ plate: 'TR-4471' }] });
  const owner = { org_id: account.orgId, vehicle_id: account.vehicles[0].id };
  await createCredential(server.pool, owner);
  await createTrip(server.pool, owner);
  await openVehicles(app, account);

  await getVehicleCard(page).click();
  await pressButton(page, 'Edit vehicle');
  await pressButton(page, 'Delete vehicle');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'Add your first vehicle' })).toBeVisible();
  await expect.poll(() => listStoredVehicles(server, account)).toEqual([]);
  const selectLiveRows = async (table) =>
    (
      await server.pool.query(`SELECT * FROM ${table} WHERE org_id = $1 AND deleted_at IS NULL`, [
        account.orgId,
      ])
    ).rows;
  expect(await selectLiveRows('credentials')).toEqual([]);
  expect(await selectLiveRows('trips')).toMatchObject([{ vehicle_id: null }]);
});
