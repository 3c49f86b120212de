import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { startAlertMailer } from '../../src/alerts/alertMailer.js';
import { sendDueAlerts } from '../../src/alerts/sendDueAlerts.js';
import { getUtcDate } from '../../src/contracts/access.js';
import { setUpAlertFixture } from './alertFixture.js';

const EVENING = '2030-01-14T18:00+01:00';

describe('delivery of alert emails', () => {
  const fixture = setUpAlertFixture();
  const { createWatcher, listRecipients } = fixture;
  async function createWatchers(count) {
    const accounts = await Promise.all(Array.from({ length: count }, () => createWatcher()));
    return accounts.map(({ email }) => email).sort();
  }

  beforeEach(() => fixture.publishNotice());

  test('an instance sends nothing while another is in the middle of its pass', async () => {
    const emails = await createWatchers(1);
    const now = new Date(EVENING);
    let secondInstanceCounts;
    async function send(message) {
      secondInstanceCounts = await sendDueAlerts({ ...fixture, now });
      await fixture.mailer.send(message);
    }
    await sendDueAlerts({ ...fixture, now, mailer: { send } });
    assert.equal(secondInstanceCounts.sentCount, 0);
    assert.deepEqual(await listRecipients(EVENING), emails);
  });

  test('three instances that start together mail each user once', async () => {
    const emails = await createWatchers(12);
    await Promise.all([1, 2, 3].map(() => sendDueAlerts({ ...fixture, now: new Date(EVENING) })));
    assert.deepEqual(await listRecipients(EVENING), emails);
  });

  test('an SMTP outage delays the emails and loses none, even past midnight', async () => {
    const emails = await createWatchers(30);
    fixture.smtp.isDown = true;
    const { failedCount } = await sendDueAlerts({ ...fixture, now: new Date(EVENING) });
    assert.ok(failedCount < emails.length, 'the pass stops early instead of trying every recipient');
    fixture.smtp.isDown = false;
    assert.deepEqual(await listRecipients('2030-01-15T01:00+01:00'), emails);
  });

  test('permanently refused addresses do not block the others', async () => {
    const refusedEmails = await createWatchers(25);
    for (const email of refusedEmails) fixture.smtp.refusals.set(email, 550);
    const emails = await createWatchers(2);
    assert.deepEqual(await listRecipients(EVENING), emails);
  });

  test('a permanently refused address is tried again after half an hour', async () => {
    const emails = await createWatchers(1);
    fixture.smtp.refusals.set(emails[0], 550);
    await fixture.runPass(EVENING);
    fixture.smtp.refusals.clear();
    assert.deepEqual(await listRecipients('2030-01-14T18:29+01:00'), []);
    assert.deepEqual(await listRecipients('2030-01-14T18:30+01:00'), emails);
  });

  test('a temporarily refused address is tried again by the next pass', async () => {
    const emails = await createWatchers(1);
    fixture.smtp.refusals.set(emails[0], 451);
    await fixture.runPass(EVENING);
    fixture.smtp.refusals.clear();
    assert.deepEqual(await listRecipients(EVENING), emails);
  });

  test('the running mailer repeats its pass until a failed email is sent', async () => {
    const [email] = await createWatchers(1);
    await fixture.publishNotice({
      effective_date: getUtcDate(Date.now(), -1),
      effective_until: getUtcDate(Date.now(), 2),
      kind: 'daily_rule',
    });
    let attemptCount = 0;
    let alertMailer;
    const message = await new Promise((resolve) => {
      async function send(sentMessage) {
        attemptCount += 1;
        if (attemptCount === 1) throw new Error('Connection refused');
        resolve(sentMessage);
      }
      alertMailer = startAlertMailer({ ...fixture, mailer: { send }, intervalMs: 1 });
    });
    await alertMailer.stop();
    assert.equal(message.to, email);
  });
});
