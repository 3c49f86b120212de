import { randomUUID } from 'node:crypto';
import { createAccount, createVehicle } from '../dev/seed/index.mjs';
import { buildVehicle } from '../server/test/support/builders.js';
import { fillField, getHeading, pressDialogButton, queueEdit } from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';
import { listStoredVehicles, openVehicles } from './support/fleetSteps.js';
import { pressButton } from './support/screenSteps.js';

/** Adds TR-4471 offline while a colleague stores the same plate, then opens the refusal. */
async function openRefusedVehicle({ app, page, server }) {
  const account = await createAccount({ pool: server.pool });
  await openVehicles(app, account);
  await app.goOffline();
  await queueEdit(page, 'vehicles', buildVehicle({ id: randomUUID(), plate: 'TR-4471', gross_weight_t: 26 }));
  await createVehicle(server.pool, { org_id: account.orgId, plate: 'TR-4471', gross_weight_t: 18 });
  await app.goOnline();
  await pressButton(page, 'Review');
  await expect(page.getByText('Another vehicle already has this plate.')).toBeVisible();
  return account;
}

test('a refused vehicle is saved once its plate is fixed', async ({ app, page, server }) => {
  const account = await openRefusedVehicle({ app, page, server });

  await pressButton(page, 'Fix, TR-4471');
  await fillField(page, 'Plate', 'TR-4472');
  await pressButton(page, 'Save vehicle');

  await expect(getHeading(page, 'Everything is saved')).toBeVisible();
  expect(await listStoredVehicles(server, account)).toMatchObject([
    { plate: 'TR-4471', gross_weight_t: 18 },
    { plate: 'TR-4472', gross_weight_t: 26 },
  ]);
});

test('discarding a refused vehicle leaves the colleague’s', async ({ app, page, server }) => {
  const account = await openRefusedVehicle({ app, page, server });

  await pressButton(page, 'Discard, TR-4471');
  await pressDialogButton(page, 'Discard');

  await expect(getHeading(page, 'Everything is saved')).toBeVisible();
  expect(await listStoredVehicles(server, account)).toMatchObject([{ gross_weight_t: 18 }]);
});
