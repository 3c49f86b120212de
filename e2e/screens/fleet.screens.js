import { createAccount } from '../../dev/seed/index.mjs';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { pressButton } from '../support/screenSteps.js';

const scrollToHeading = (page, name) => () =>
  page.getByRole('heading', { name }).evaluate((node) => node.scrollIntoView());

for (const login of ['manager', 'large']) {
  test(`overview of ${login}`, async ({ app, page }) => {
    await app.openSignedIn({ email: `${login}@example.com` });
    await app.openSection('Fleet');
    await captureScreen(page, `fleet-${login}`);
    await captureScreen(page, `fleet-${login}-tasks`, {
      prepare: scrollToHeading(page, 'Missing credentials'),
    });
    await captureScreen(page, `fleet-${login}-expiring`, {
      prepare: scrollToHeading(page, 'Expiring credentials'),
    });
    await captureScreen(page, `fleet-${login}-losses`, { prepare: scrollToHeading(page, 'Coming up') });
    await page
      .getByRole('button', { name: /lose.? access/ })
      .first()
      .click();
    await captureScreen(page, `fleet-${login}-future-date`);
    await pressButton(page, 'Back');
    await page
      .getByRole('button', { name: /may enter today/ })
      .first()
      .click();
    await captureScreen(page, `fleet-${login}-zone`);
  });
}

test('overview without vehicles, offline', async ({ app, page, server }) => {
  await app.openSignedIn(await createAccount({ pool: server.pool }));
  await app.openSection('Fleet');
  await app.goOffline();
  await captureScreen(page, 'fleet-empty-offline');
});

test('overview without zones', async ({ app, page, server }) => {
  await app.openSignedIn(await createAccount({ pool: server.pool, tier: 'pro', vehicles: [{}] }));
  await app.openSection('Fleet');
  await captureScreen(page, 'fleet-no-zones');
});
