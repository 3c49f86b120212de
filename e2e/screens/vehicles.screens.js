import { createAccount, createCredential, getLocalDate, getZoneId } from '../../dev/seed/index.mjs';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { openVehicles, pickFile } from '../support/fleetSteps.js';
import { pressButton } from '../support/screenSteps.js';

const MESSY_LIST = `Kennzeichen;Standort;Fahrzeugart;Schadstoffklasse;Kraftstoff;zGG;Erstzulassung
TR 4471;Nord;SZM;EURO V;Diesel;40.000;01/03/2012
GÖ-AB 123;Nord;Lkw;;Diesel;74.900 kg;
KR 5N218;Süd;Reisebus;Euro 6;CNG;19,5 t;
HH-A 77;Süd;Auflieger;;;39.000;
AB-123-CD;Süd;Transporter;;Elektro;3.500;2024-01-08`;

const createOneVehicleAccount = (pool, vehicle) =>
  createAccount({ pool, vehicles: [{ plate: 'TR-4471', ...vehicle }] });

test('list, menu and selection', async ({ app, page }) => {
  await openVehicles(app, { email: 'manager@example.com' });
  await captureScreen(page, 'vehicles');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'vehicles-menu');
  await pressButton(page, 'Add a credential to several vehicles');
  await pressButton(page, 'Select all');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'vehicles-selection');
  await pressButton(page, 'Add credential');
  await pressButton(page, /^Credential:/);
  await captureScreen(page, 'credential-types');
  await page.getByRole('searchbox', { name: 'Search by name or country' }).fill('crit');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'credential-many-vehicles');
});

for (const login of ['empty', 'driver', 'past-due', 'large']) {
  test(`list of ${login}`, async ({ app, page }) => {
    await openVehicles(app, { email: `${login}@example.com` });
    await captureScreen(page, `vehicles-${login}`);
  });
}

test('list at the limit', async ({ app, page, server }) => {
  const vehicles = Array.from({ length: 10 }, (_, index) => ({ plate: `LRO-AB-12${index}-E` }));
  await openVehicles(app, await createAccount({ pool: server.pool, tier: 'pro', vehicles }));
  await captureScreen(page, 'vehicles-limit');
});

test('form', async ({ app, page, server }) => {
  await openVehicles(app, await createOneVehicleAccount(server.pool));
  await pressButton(page, 'Add vehicle');
  await captureScreen(page, 'vehicle-new');
  await page.getByRole('textbox', { name: 'Plate' }).fill('tr 4471');
  await page.getByRole('combobox', { name: 'Fuel', exact: true }).selectOption('hybrid');
  await captureScreen(page, 'vehicle-errors', { triggerName: 'Save vehicle' });
});

test('detail, credential and deletion', async ({ app, page, server }) => {
  const account = await createOneVehicleAccount(server.pool, { euro_standard: 5, plate_country: 'DE' });
  const owner = { org_id: account.orgId, vehicle_id: account.vehicles[0].id };
  await createCredential(server.pool, { ...owner, kind: 'vignette', scheme_id: 'fr-critair' });
  await createCredential(server.pool, {
    ...owner,
    kind: 'registration',
    zone_id: getZoneId('be-brussels'),
    valid_to: getLocalDate(9),
  });
  await openVehicles(app, account);
  await pressButton(page, /^TR-4471/);
  await captureScreen(page, 'vehicle-detail');
  await captureScreen(page, 'vehicle-detail-zones', {
    prepare: () =>
      page.getByRole('heading', { name: 'Zones it may not enter' }).evaluate((node) => node.scrollIntoView()),
  });
  await pressButton(page, /^Registration for/);
  await captureScreen(page, 'credential-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit vehicle');
  await captureScreen(page, 'vehicle-edit');
  await captureScreen(page, 'vehicle-delete', { triggerName: 'Delete vehicle' });
});

test('field that a verdict asks for', async ({ app, page, server }) => {
  const account = await createOneVehicleAccount(server.pool, { first_registered_on: null });
  await app.openZone(account, 'nl-amsterdam-zez');
  await pressButton(page, /^Vehicle:/);
  await page.getByRole('radio', { name: /^TR-4471/ }).click();
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButton(page, 'Add it to the vehicle');
  await expect(page.getByRole('button', { name: /^First registration/ })).toBeInViewport();
  await captureScreen(page, 'vehicle-requested-field', {
    prepare: () => page.getByRole('alert').evaluate((node) => node.scrollIntoView()),
  });
});

test('import', async ({ app, page, server }) => {
  await openVehicles(app, await createOneVehicleAccount(server.pool));
  await pressButton(page, 'More actions');
  await pressButton(page, 'Import a spreadsheet');
  await captureScreen(page, 'import');
  await pickFile(page, Buffer.from(MESSY_LIST, 'latin1'));
  await captureScreen(page, 'import-file-error');
  await pickFile(page, Buffer.from(MESSY_LIST.replace('zGG', 'Össztömeg')));
  await captureScreen(page, 'import-columns');
  await page.getByRole('combobox', { name: 'Gross weight' }).selectOption('5');
  await page.getByRole('radio', { name: 'Day/month' }).click();
  await captureScreen(page, 'import-rows', {
    prepare: () => page.getByText('How are the dates written?').evaluate((node) => node.scrollIntoView()),
  });
});
