import { createAccount, createWatchedZone, getLocalDate, getZoneId } from '../dev/seed/index.mjs';
import { sendDueAlerts } from '../server/src/alerts/sendDueAlerts.js';
import { liftNotice } from '../server/src/notices/liftNotice.js';
import { publishNotices } from '../server/src/notices/publishNotices.js';
import { expect, test } from './support/fixtures.js';

// Days ahead, so that the server's own mailer, which runs on the real clock, finds nothing due.
const TODAY = getLocalDate(10);
const TOMORROW = getLocalDate(11);
const ZONE_SLUG = 'fr-paris';
const BAN_TITLE = 'Driving ban tomorrow: Grand Paris ZFE';

const getInstant = (time) => new Date(`${TODAY}T${time}Z`);
const getBanner = (page) => page.getByRole('button', { name: 'Notification', exact: true });
const getUnreadAlert = (page) => page.getByRole('button', { name: /^Unread, Grand Paris ZFE, Ban/ });

/** Runs what the background task runs, so that any notification is on the page afterwards. */
const runBackgroundTask = (page) => page.evaluate(() => globalThis.preview.runtime.alerts.syncAndUpdate());

const createWatcher = async ({ pool }) => {
  const account = await createAccount({ pool, tier: 'pro', settings: { time_zone: 'UTC' } });
  await createWatchedZone(pool, { user_id: account.userId, zone_id: getZoneId(ZONE_SLUG) });
  return account;
};

const publishBan = async ({ pool }) => {
  const fields = { zone: ZONE_SLUG, effective_date: TOMORROW, template: 'fr-paris-episode' };
  await publishNotices({ pool, entries: [{ fields }] });
};

/** Runs the mailer's pass at `time`, and returns the subjects in the mail catcher for `account`. */
const listSubjectsAt = async (server, account, time) => {
  await sendDueAlerts({ ...server, now: getInstant(time) });
  const messages = await server.mailCatcher.listMessages();
  return messages.filter(({ to }) => to === account.email).map(({ subject }) => subject);
};

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: getInstant('07:00') });
  await page.addInitScript(() => localStorage.setItem('notification_banner_style', 'persistent'));
});

test('at the alert time a notification names the zone and opens its unread alert', async ({
  app,
  page,
  server,
}) => {
  await publishBan(server);
  await app.openSignedIn(await createWatcher(server));
  await app.openSection('Settings');
  await page.getByRole('button', { name: /^Alert time/ }).click();
  await page.locator('input[type=time]').fill('08:00');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Alert time, 08:00' })).toBeVisible();

  await page.clock.setFixedTime(getInstant('07:59'));
  await runBackgroundTask(page);
  await expect(getBanner(page)).toHaveCount(0);
  await page.clock.setFixedTime(getInstant('08:00'));
  await expect(getBanner(page)).toContainText(BAN_TITLE);
  await getBanner(page).click();
  await expect(getUnreadAlert(page)).toBeVisible();
});

test('Basic sees the locked view', async ({ app, page, server }) => {
  await app.openSignedIn(await createAccount({ pool: server.pool, tier: 'basic' }));
  await app.openSection('Alerts');
  await expect(page.getByRole('heading', { name: 'Alerts come with Pro' })).toBeVisible();
});

test('a zone watched offline gets its 15:00 ban by email at 18:00 with the app closed', async ({
  app,
  page,
  server,
}) => {
  const account = await createAccount({ pool: server.pool, tier: 'pro' });
  await app.openZone(account, ZONE_SLUG);
  await app.goOffline();
  await page.getByRole('switch', { name: 'Watch Grand Paris ZFE' }).click();
  await expect(page.getByRole('switch', { name: 'Watch Grand Paris ZFE' })).toBeChecked();
  await app.goOnline();
  await page.close();

  await publishBan(server);
  expect(await listSubjectsAt(server, account, '15:00')).toEqual([]);
  await expect.poll(() => listSubjectsAt(server, account, '18:00')).toEqual([BAN_TITLE]);
});

test('a ban published at 19:30 is mailed and notified once, and so is its lifting', async ({
  app,
  page,
  server,
}) => {
  const account = await createWatcher(server);
  await page.clock.setSystemTime(getInstant('19:30'));
  await app.openSignedIn(account, '/alerts');
  await publishBan(server);
  await expect.poll(() => listSubjectsAt(server, account, '19:31')).toEqual([BAN_TITLE]);
  await app.sync();
  await expect(getBanner(page)).toContainText(BAN_TITLE);

  await runBackgroundTask(page);
  await page.reload();
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await runBackgroundTask(page);
  await expect(getBanner(page)).toHaveCount(0);
  expect(await listSubjectsAt(server, account, '19:40')).toEqual([BAN_TITLE]);
  const { rows } = await server.pool.query('SELECT notice_id FROM alert_reads WHERE user_id = $1', [
    account.userId,
  ]);

  await liftNotice({ pool: server.pool, noticeId: rows[0].notice_id });
  await app.sync();
  await expect(getBanner(page)).toContainText('Tomorrow’s ban lifted: Grand Paris ZFE');
  await expect(page.getByRole('button', { name: /^Grand Paris ZFE, Lifted/ })).toBeVisible();
});

test('without permission the list works, and the banner leads to the system settings', async ({
  app,
  page,
  server,
}) => {
  await publishBan(server);
  await page.clock.setSystemTime(getInstant('19:30'));
  await page.addInitScript(() => localStorage.setItem('notification_permission', 'denied'));
  await app.openSignedIn(await createWatcher(server), '/alerts');
  await expect(getUnreadAlert(page)).toBeVisible();
  await expect(getBanner(page)).toHaveCount(0);

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Open phone settings' }).click();
  await expect(page.getByText('Notifications are off')).toBeHidden();
  await expect(getBanner(page)).toContainText(BAN_TITLE);
});
