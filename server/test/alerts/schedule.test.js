import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setUpAlertFixture } from './alertFixture.js';

const BAN_TOMORROW = ['Driving ban tomorrow: Paris'];

describe('when alerts are mailed', () => {
  const fixture = setUpAlertFixture();
  const { createWatcher, publishNotice, updateNotice, listSubjects, runPass } = fixture;
  const setTimeZone = ({ userId }, timeZone) =>
    fixture.pool.query('UPDATE user_settings SET time_zone = $2 WHERE user_id = $1', [userId, timeZone]);

  test('a ban published at 15:00 is mailed at 18:00, once', async () => {
    await createWatcher();
    await publishNotice({ published_at: '2030-01-14T15:00+01:00' });
    assert.deepEqual(await listSubjects('2030-01-14T17:59:59+01:00'), []);
    assert.deepEqual(await listSubjects('2030-01-14T18:00+01:00'), BAN_TOMORROW);
    assert.deepEqual(await listSubjects('2030-01-14T18:01+01:00'), []);
  });

  test('a ban published at 19:30 is mailed by the next pass, without the earlier alerts', async () => {
    await createWatcher();
    await publishNotice({ kind: 'daily_rule', severity: 'info' });
    await runPass('2030-01-14T18:00+01:00');
    await publishNotice({ published_at: '2030-01-14T19:30+01:00' });
    assert.deepEqual(await listSubjects('2030-01-14T19:30:20+01:00'), BAN_TOMORROW);
    assert.deepEqual(await listSubjects('2030-01-14T19:30:40+01:00'), []);
  });

  test('a mailed ban is not repeated after midnight', async () => {
    await createWatcher();
    await publishNotice();
    assert.deepEqual(await listSubjects('2030-01-14T23:59:50+01:00'), BAN_TOMORROW);
    assert.deepEqual(await listSubjects('2030-01-15T00:00:10+01:00'), []);
  });

  test('a ban first seen after midnight is mailed as a ban for today', async () => {
    await createWatcher();
    await publishNotice({ published_at: '2030-01-14T23:59:55+01:00' });
    assert.deepEqual(await listSubjects('2030-01-15T00:00:10+01:00'), ['Driving ban today: Paris']);
  });

  test('an alert time of 00:00 announces the following day', async () => {
    await createWatcher({ settings: { alert_time: '00:00' } });
    await publishNotice();
    assert.deepEqual(await listSubjects('2030-01-13T23:59+01:00'), []);
    assert.deepEqual(await listSubjects('2030-01-14T00:00+01:00'), BAN_TOMORROW);
  });

  test('a notice for several days is mailed each evening before one of them', async () => {
    await createWatcher();
    await publishNotice({ effective_until: '2030-01-16' });
    const emailCounts = [];
    for (const day of [13, 14, 15, 16])
      emailCounts.push((await runPass(`2030-01-${day}T18:00+01:00`)).length);
    assert.deepEqual(emailCounts, [0, 1, 1, 0]);
  });

  for (const [season, day, offset, nextDay] of [
    ['summer', '2030-03-31', '+02:00', '2030-04-01'],
    ['winter', '2030-10-27', '+01:00', '2030-10-28'],
  ]) {
    test(`18:00 is the local 18:00 on the day that ${season} time begins`, async () => {
      await createWatcher();
      await publishNotice({ effective_date: nextDay });
      assert.deepEqual(await listSubjects(`${day}T17:59${offset}`), []);
      assert.deepEqual(await listSubjects(`${day}T18:00${offset}`), BAN_TOMORROW);
    });
  }

  test('an alert time that summer time skips is served when the gap ends', async () => {
    await createWatcher({ settings: { alert_time: '02:30' } });
    await publishNotice({ effective_date: '2030-04-01' });
    assert.deepEqual(await listSubjects('2030-03-31T01:59+01:00'), []);
    assert.deepEqual(await listSubjects('2030-03-31T03:00+02:00'), BAN_TOMORROW);
  });

  test('an alert time that winter time repeats is served once', async () => {
    await createWatcher({ settings: { alert_time: '02:30' } });
    await publishNotice({ effective_date: '2030-10-28' });
    assert.deepEqual(await listSubjects('2030-10-27T02:30+02:00'), BAN_TOMORROW);
    assert.deepEqual(await listSubjects('2030-10-27T02:30+01:00'), []);
  });

  test('moving east past the alert time sends the alert at once', async () => {
    const account = await createWatcher();
    await publishNotice();
    assert.deepEqual(await listSubjects('2030-01-14T17:30+01:00'), []);
    await setTimeZone(account, 'Europe/Bucharest');
    assert.deepEqual(await listSubjects('2030-01-14T18:31+02:00'), BAN_TOMORROW);
  });

  test('moving west after the alert time does not repeat the alert', async () => {
    const account = await createWatcher();
    await publishNotice();
    await runPass('2030-01-14T18:00+01:00');
    await setTimeZone(account, 'Europe/London');
    assert.deepEqual(await listSubjects('2030-01-14T18:00Z'), []);
  });

  test('an unknown time zone is served on UTC', async () => {
    await createWatcher({ settings: { time_zone: 'Europe/Atlantis' } });
    await publishNotice();
    assert.deepEqual(await listSubjects('2030-01-14T18:00Z'), BAN_TOMORROW);
  });

  describe('after a ban was mailed', () => {
    async function mailBan(fields) {
      await createWatcher();
      const notice = await publishNotice(fields);
      await runPass('2030-01-14T18:00+01:00');
      return notice;
    }

    test('a correction is mailed once', async () => {
      await updateNotice(await mailBan(), `published_at = published_at + '1 hour'`);
      assert.deepEqual(await listSubjects('2030-01-14T19:00+01:00'), [
        'Correction – Driving ban tomorrow: Paris',
      ]);
      assert.deepEqual(await listSubjects('2030-01-14T19:01+01:00'), []);
    });

    test('its lifting is mailed once', async () => {
      await updateNotice(await mailBan(), 'lifted_at = now()');
      assert.deepEqual(await listSubjects('2030-01-15T09:00+01:00'), ["Today's ban lifted: Paris"]);
      assert.deepEqual(await listSubjects('2030-01-15T09:01+01:00'), []);
    });

    test('shortening it is mailed as a lifting for the day that it no longer covers', async () => {
      const notice = await mailBan({ effective_date: '2030-01-13', effective_until: '2030-01-15' });
      await updateNotice(notice, `effective_until = '2030-01-14'`);
      assert.deepEqual(await listSubjects('2030-01-14T19:00+01:00'), ["Tomorrow's ban lifted: Paris"]);
    });

    test('imposing it again after a lifting is mailed', async () => {
      const notice = await mailBan();
      await updateNotice(notice, 'lifted_at = now()');
      await runPass('2030-01-14T19:00+01:00');
      await updateNotice(notice, 'lifted_at = NULL');
      assert.deepEqual(await listSubjects('2030-01-14T20:00+01:00'), BAN_TOMORROW);
    });

    test('its state is deleted a few days later', async () => {
      const notice = await mailBan();
      await runPass('2030-01-18T12:00Z');
      const { rowCount } = await fixture.pool.query('SELECT FROM mailed_alerts WHERE notice_id = $1', [
        notice.id,
      ]);
      assert.equal(rowCount, 0);
    });
  });

  test('a ban lifted before the alert time is never mentioned', async () => {
    await createWatcher();
    await publishNotice({ lifted_at: '2030-01-14T16:00+01:00' });
    assert.deepEqual(await listSubjects('2030-01-14T18:00+01:00'), []);
  });
});
