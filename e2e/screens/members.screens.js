import { randomUUID } from 'node:crypto';
import { createAccount } from '../../dev/seed/index.mjs';
import { createInvite } from '../../server/src/members/invites.js';
import { buildVehicle } from '../../server/test/support/builders.js';
import { createInviteCode, queueEdit } from '../support/accountSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { pressButton } from '../support/screenSteps.js';

test('members', async ({ app, page, server: { pool } }) => {
  const manager = await createAccount({ pool });
  const { orgId } = manager;
  await app.openSignedIn(manager);
  await app.openSection('Members');
  await captureScreen(page, 'members-alone');

  await createInvite(pool, { orgId, role: 'driver', email: 'night-shift.long-haul@subsidiary.example.com' });
  await Promise.all(Array.from({ length: 9 }, () => createAccount({ pool, orgId, role: 'driver' })));
  await createInviteCode(page);
  await captureScreen(page, 'members-code');
  await pressButton(page, 'Close');
  await captureScreen(page, 'members');
  await pressButton(page, 'Invite member');
  await captureScreen(page, 'members-invite');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: /^night-shift/ }).click();
  await captureScreen(page, 'members-actions');
  await pressButton(page, 'Close');
  await app.goOffline();
  await captureScreen(page, 'members-offline');
});

test('members for a driver', async ({ app, page, server: { pool } }) => {
  const { memberId, ...account } = await createAccount({ pool });
  await app.openSignedIn(account);
  await app.openSection('Members');
  await pool.query("UPDATE members SET role = 'driver' WHERE id = $1", [memberId]);
  await app.sync();
  await captureScreen(page, 'members-driver');
});

test('members under an overdue contract', async ({ app, page }) => {
  await app.openSignedIn({ email: 'past-due@example.com' });
  await app.openSection('Members');
  await captureScreen(page, 'members-read-only');
});

test('not saved', async ({ app, page, server: { pool } }) => {
  await app.openSignedIn(await createAccount({ pool, vehicles: [{ plate: 'TR-4471' }] }));
  await app.openSection('Settings');
  await pressButton(page, 'Not saved');
  await captureScreen(page, 'not-saved-empty');

  const vehicle = buildVehicle({ id: randomUUID(), plate: 'TR-4471' });
  const credential = { kind: 'vignette', scheme_id: 'fr-critair', valid_from: '2020-01-01' };
  await queueEdit(page, 'vehicles', vehicle);
  await queueEdit(page, 'credentials', { ...credential, id: randomUUID(), vehicle_id: vehicle.id });
  await app.sync();
  await captureScreen(page, 'not-saved');
  await pressButton(page, 'Back');
  await captureScreen(page, 'settings-sign-out-unsent', { triggerName: 'Sign out' });
});
