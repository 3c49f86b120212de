import { createAccount } from '../../dev/seed/index.mjs';
import { fillField, getHeading, signIn } from '../support/accountSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { pressButton } from '../support/screenSteps.js';

// What a 320x568 phone leaves above its keyboard.
const KEYBOARD_VIEWPORT = { width: 320, height: 308 };

const scrollTo = (locator) => ({ prepare: () => locator.scrollIntoViewIfNeeded() });

test('sign in', async ({ app, page }) => {
  await app.open();
  await page.getByLabel('Work email').waitFor();
  await captureScreen(page, 'sign-in');
  await signIn(page, { email: 'dispatch@example.com', password: 'wrong-password' });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-refused', scrollTo(page.getByText(/private company/)));
  await pressButton(page, 'Language, English');
  await captureScreen(page, 'language');
});

test('sign in with the keyboard open', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await fillField(page, 'Work email', 'dispatch@example.com');
  await page.setViewportSize(KEYBOARD_VIEWPORT);
  await page.waitForTimeout(1000);
  await page.screenshot({ path: 'screenshots/sign-in-keyboard.png' });
});

test('sign in after the session has ended', async ({ app, page }) => {
  await app.openWithSession({ token: 'expired-token' });
  await page.getByText(/session has ended/).waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('magic link', async ({ app, page }) => {
  await app.open('/magic?code=AAAA-BBBB-CCCC');
  await getHeading(page, 'This link no longer works').waitFor();
  await captureScreen(page, 'magic-expired');
  await pressButton(page, 'Get a new link');
  await fillField(page, 'Work email', 'dispatch@example.com');
  await captureScreen(page, 'magic-request');
  await pressButton(page, 'Send link');
  await getHeading(page, 'Check your email').waitFor();
  await captureScreen(page, 'magic-sent');
});

test('magic link on a slow connection', async ({ app, page, server }) => {
  const request = new Promise((resolve) => page.route(`${server.url}/auth/magic/verify`, resolve));
  await app.open('/magic?code=AAAA-BBBB-CCCC');
  await getHeading(page, 'Signing you in…').waitFor();
  await captureScreen(page, 'magic-verifying');
  await (await request).abort();
  await getHeading(page, 'We could not sign you in').waitFor();
  await captureScreen(page, 'magic-offline');
});

test('links opened while signed in', async ({ app, page }) => {
  await app.openSignedIn({ email: 'manager@example.com' }, '/magic?code=AAAA-BBBB-CCCC');
  await captureScreen(page, 'magic-signed-in');
  await app.open('/invite?code=7KQ2-M9XD-4TPA');
  await getHeading(page, 'Join your fleet').waitFor();
  await captureScreen(page, 'invite-signed-in');
});

test('invite', async ({ app, page }) => {
  await app.open('/invite');
  await captureScreen(page, 'invite-invalid', { triggerName: 'Join fleet' });
});

for (const login of ['expired', 'none']) {
  test(`locked contract: ${login}`, async ({ app, page }) => {
    await app.openWithSession({ email: `${login}@example.com` });
    await getHeading(page, 'No active contract').waitFor();
    await captureScreen(page, `contract-${login}`);
  });
}

for (const login of ['pro', 'past-due']) {
  test(`open contract: ${login}`, async ({ app, page }) => {
    await app.openSignedIn({ email: `${login}@example.com` });
    await app.openSection('Contract');
    await captureScreen(page, `contract-${login}`);
  });
}

test('removed member', async ({ app, page, server }) => {
  const account = await createAccount({ pool: server.pool });
  await server.pool.query("UPDATE members SET status = 'removed', user_id = NULL WHERE id = $1", [
    account.memberId,
  ]);
  await app.openWithSession(account);
  await getHeading(page, 'You are not in a fleet').waitFor();
  await captureScreen(page, 'contract-removed');
  await pressButton(page, 'Set password');
  await captureScreen(page, 'set-password');
});

test('settings', async ({ app, page }) => {
  await app.openSignedIn({ email: 'manager@example.com' });
  await app.openSection('Settings');
  await captureScreen(page, 'settings');
  await captureScreen(page, 'settings-end', scrollTo(page.getByText(/run by a private company/).last()));
  await pressButton(page, 'Units, t, km');
  await captureScreen(page, 'settings-units');
  await pressButton(page, 'Close');
  await captureScreen(page, 'settings-delete-account', { triggerName: 'Delete account' });
});

test('settings on Basic, About and Coverage', async ({ app, page }) => {
  await app.openSignedIn({ email: 'basic@example.com' });
  await app.openSection('Settings');
  await captureScreen(page, 'settings-basic');
  await pressButton(page, 'About');
  await captureScreen(page, 'about');
  await pressButton(page, 'Back');
  await pressButton(page, 'Coverage');
  await captureScreen(page, 'coverage');
});

test('settings before the first sync', async ({ app, page, server }) => {
  await page.route(`${server.url}/sync*`, (route) => route.abort());
  await app.openWithSession({ email: 'manager@example.com' });
  await app.openSection('Settings');
  await captureScreen(page, 'settings-not-synced');
});
