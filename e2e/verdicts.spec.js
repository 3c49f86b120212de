import { createAccount, createCredential, createNotice } from '../dev/seed/index.mjs';
import { getHeading } from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';

/** Opens a zone for a new Pro account and chooses its only vehicle, an 18 t diesel truck. */
async function checkTruck({ app, page, server }, { zone, euroStandard = 6, hasCritAir = false }) {
  const { pool } = server;
  const account = await createAccount({
    pool,
    tier: 'pro',
    vehicles: [{ plate: 'TR-4471', euro_standard: euroStandard }],
  });
  if (hasCritAir) {
    await createCredential(pool, {
      org_id: account.orgId,
      vehicle_id: account.vehicles[0].id,
      kind: 'vignette',
      scheme_id: 'fr-critair',
    });
  }
  await app.openZone(account, zone);
  await page.getByRole('button', { name: 'Vehicle: Choose a vehicle' }).click();
  await page.getByRole('radio', { name: /^TR-4471/ }).click();
}

test("tomorrow's ban for all classes blocks a truck and shows its summary", async ({ app, page, server }) => {
  await createNotice({ pool: server.pool, zone: 'fr-paris', summary: 'No traffic inside the A86.' });

  await checkTruck({ app, page, server }, { zone: 'fr-paris', hasCritAir: true });

  await expect(getHeading(page, 'Blocked')).toBeVisible();
  await expect(page.getByText('No traffic inside the A86.').first()).toBeVisible();
});

test('a Euro 5 truck is not allowed in Paris because of its emission standard', async ({
  app,
  page,
  server,
}) => {
  await checkTruck({ app, page, server }, { zone: 'fr-paris', euroStandard: 5, hasCritAir: true });

  await expect(getHeading(page, 'Not allowed')).toBeVisible();
  await expect(
    page.getByText('Emission standard too low: needs Euro VI, this vehicle has Euro V'),
  ).toBeVisible();
});

test('a truck without a vignette is told that it is missing', async ({ app, page, server }) => {
  await checkTruck({ app, page, server }, { zone: 'fr-paris' });

  await expect(getHeading(page, 'Credential missing: vignette')).toBeVisible();
});

test('after one sync the app starts offline and gives a verdict with the time of its data', async ({
  app,
  page,
  server,
}) => {
  await checkTruck({ app, page, server }, { zone: 'fr-paris', hasCritAir: true });
  await app.goOffline();

  await page.reload();

  await expect(getHeading(page, 'Allowed')).toBeVisible();
  await expect(page.getByText(/^Offline · Data from .*\d\d:\d\d$/).last()).toBeVisible();
});
