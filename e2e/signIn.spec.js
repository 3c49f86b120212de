import { createAccount } from '../dev/seed/index.mjs';
import {
  fillField,
  getHeading,
  getMapButton,
  pressDialogButton,
  readMailedCode,
  signIn,
} from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';
import { listStoredVehicles } from './support/fleetSteps.js';
import { pressButton } from './support/screenSteps.js';

test('without a contract, signing in leads to Contract and no link reaches the map', async ({
  app,
  page,
  server,
}) => {
  await app.open();

  await signIn(page, await createAccount({ pool: server.pool, status: 'none' }));

  await expect(getHeading(page, 'No active contract')).toBeVisible();
  await app.open(`/zones/${await app.getZoneId('de-berlin')}`);
  await expect(getHeading(page, 'No active contract')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Open menu|Back)/ })).toHaveCount(0);
});

test('a wrong password is refused and the right one opens the map', async ({ app, page, server }) => {
  const account = await createAccount({ pool: server.pool });
  await app.open();

  await signIn(page, { ...account, password: 'wrong-password' });
  await expect(page.getByRole('alert')).toContainText('The email or password is not right.');
  await signIn(page, account);

  await expect(getMapButton(page)).toBeVisible();
});

test('a mailed link followed by Set password resets the password', async ({ app, page, server }) => {
  const { email } = await createAccount({ pool: server.pool });
  await app.open();
  await fillField(page, 'Work email', email);
  await pressButton(page, 'Email me a link');
  await pressButton(page, 'Send link');

  await app.open(`/magic?code=${await readMailedCode(server, email)}`);
  await app.openSection('Settings');
  await pressButton(page, 'Set password');
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Save password');

  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await signIn(page, { email, password: 'a new password' });
  await expect(getMapButton(page)).toBeVisible();
});

test('another account’s link switches the account once the user agrees', async ({ app, page, server }) => {
  const { email } = await createAccount({ pool: server.pool });
  await page.request.post(`${server.url}/auth/magic`, { data: { email } });
  const path = `/magic?code=${await readMailedCode(server, email)}`;
  await app.openSignedIn(await createAccount({ pool: server.pool }), path);

  await pressButton(page, 'Use the link');

  await app.openSection('Settings');
  await expect(page.getByText(email).last()).toBeVisible();
});

test('a revoked session returns to Sign in, with the reason', async ({ app, page, server }) => {
  const account = await createAccount({ pool: server.pool });
  await app.openSignedIn(account);

  await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [account.userId]);
  await app.sync();

  await expect(page.getByText(/^Your session has ended/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('an account can be deleted under a locked contract, and its fleet stays', async ({
  app,
  page,
  server,
}) => {
  const account = await createAccount({ pool: server.pool, status: 'cancelled', vehicles: [{}] });
  await app.openWithSession(account);

  await pressButton(page, 'Delete account');
  await pressDialogButton(page, 'Delete');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await server.pool.query('SELECT FROM users WHERE id = $1', [account.userId])).rowCount).toBe(0);
  expect(await listStoredVehicles(server, account)).toHaveLength(1);
});
