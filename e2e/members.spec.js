import { createAccount } from '../dev/seed/index.mjs';
import {
  createInviteCode,
  fillField,
  getHeading,
  getMapButton,
  pressDialogButton,
} from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';
import { pressButton } from './support/screenSteps.js';

/** Returns everything in the preview's IndexedDB store, which stands in for AsyncStorage, as text. */
const readDeviceStorage = async (page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('a driver joins with the code that a manager created', async ({ app, page, server }) => {
  await app.openSignedIn(await createAccount({ pool: server.pool, vehicles: [{ plate: 'TR-4471' }] }));
  await app.openSection('Members');
  const code = await createInviteCode(page);
  await pressButton(page, 'Close');
  await app.openSection('Settings');
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');

  await pressButton(page, 'I have an invite code');
  await fillField(page, 'Invite code', code.toLowerCase());
  await fillField(page, 'Work email', `${code}@example.com`);
  await fillField(page, 'Password', 'a long password');
  await pressButton(page, 'Join fleet');

  await expect(getMapButton(page)).toBeVisible();
  await app.openSection('Vehicles');
  await expect(page.getByRole('button', { name: /^TR-4471/ })).toBeVisible();
});

test('a manager promotes a driver and then removes them', async ({ app, page, server }) => {
  const manager = await createAccount({ pool: server.pool });
  const { email } = await createAccount({ pool: server.pool, orgId: manager.orgId, role: 'driver' });
  await app.openSignedIn(manager);
  await app.openSection('Members');

  await pressButton(page, `${email}, Driver`);
  await pressDialogButton(page, 'Make fleet manager');
  await pressDialogButton(page, 'Change role');
  await pressButton(page, `${email}, Fleet manager`);
  await pressDialogButton(page, 'Remove from fleet');
  await pressDialogButton(page, 'Remove');

  await expect(page.getByText('Member removed')).toBeVisible();
  await expect(page.getByText(email)).toHaveCount(0);
});

test('a removed member loses access and the cached fleet', async ({ app, page, server }) => {
  const manager = await createAccount({ pool: server.pool, vehicles: [{ plate: 'TR-4471' }] });
  const driver = await createAccount({ pool: server.pool, orgId: manager.orgId, role: 'driver' });
  await app.openSignedIn(driver);
  expect(await readDeviceStorage(page)).toContain('TR-4471');

  await page.request.delete(`${server.url}/members/${driver.memberId}`, {
    headers: { Authorization: `Bearer ${manager.token}` },
  });
  await app.sync();

  await expect(getHeading(page, 'You are not in a fleet')).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain('TR-4471');
});

test('an overdue contract shows the days left and offers no edits', async ({ app, page, server }) => {
  await app.openSignedIn(await createAccount({ pool: server.pool, status: 'past_due', vehicles: [{}] }));

  for (const section of ['Vehicles', 'Members']) {
    await app.openSection(section);
    await expect(page.getByText(/read but not edit for \d more days/).last()).toBeVisible();
    await expect(page.getByRole('button', { name: /^(Add vehicle|Invite member)/ })).toHaveCount(0);
  }
  await expect(page.getByText('Editing is off while a payment is overdue.')).toBeVisible();
  await app.openSection('Contract');
  await expect(getHeading(page, 'Payment overdue')).toBeVisible();
});
