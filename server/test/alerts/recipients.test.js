import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { createTrip, createWatchedZone, createZone } from '../support/builders.js';
import { setUpAlertFixture } from './alertFixture.js';

const EVENING = '2030-01-14T18:00+01:00';

describe('who is mailed', () => {
  const fixture = setUpAlertFixture();
  const { createUser, createWatcher, listRecipients } = fixture;
  const saveTrip = ({ orgId, userId }, fields) =>
    createTrip(fixture.pool, {
      org_id: orgId,
      created_by: userId,
      date: '2030-01-15',
      stops: [{ zone_ids: [fixture.zone.id] }],
      ...fields,
    });

  beforeEach(() => fixture.publishNotice());

  for (const [description, options, expectedCount] of [
    ['on Pro', { tier: 'pro' }, 1],
    ['in the read-only week', { status: 'past_due', organisation: { past_due_since: '2030-01-08' } }, 1],
    ['on Basic', { tier: 'basic' }, 0],
    ['after the read-only week', { status: 'past_due', organisation: { past_due_since: '2030-01-07' } }, 0],
    ['whose contract has ended', { organisation: { contract_ends: '2030-01-13' } }, 0],
    ['whose contract is cancelled', { status: 'cancelled' }, 0],
    ['who turned the email off', { settings: { email_alerts_enabled: false } }, 0],
  ]) {
    test(`a watcher ${description} is ${expectedCount ? 'mailed' : 'not mailed'}`, async () => {
      await createWatcher(options);
      assert.equal((await listRecipients(EVENING)).length, expectedCount);
    });
  }

  test('a removed member is not mailed', async () => {
    const { memberId } = await createWatcher();
    await fixture.pool.query(`UPDATE members SET status = 'removed' WHERE id = $1`, [memberId]);
    assert.deepEqual(await listRecipients(EVENING), []);
  });

  test('a user who watches another zone, or no longer this one, is not mailed', async () => {
    const { userId } = await createUser();
    await createWatchedZone(fixture.pool, { user_id: userId, zone_id: (await createZone(fixture.pool)).id });
    await createWatchedZone(fixture.pool, {
      user_id: userId,
      zone_id: fixture.zone.id,
      deleted_at: new Date(),
    });
    assert.deepEqual(await listRecipients(EVENING), []);
  });

  test('a trip alerts its author and the managers, but no other driver or organisation', async () => {
    const manager = await createUser();
    const author = await createUser({ orgId: manager.orgId, role: 'driver' });
    await createUser({ orgId: manager.orgId, role: 'driver' });
    await createUser();
    await saveTrip(author);
    assert.deepEqual(await listRecipients(EVENING), [author.email, manager.email]);
  });

  test('a trip alerts the driver who chose its vehicle', async () => {
    const manager = await createUser({ vehicles: [{}], settings: { email_alerts_enabled: false } });
    const vehicleId = manager.vehicles[0].id;
    const driver = await createUser({
      orgId: manager.orgId,
      role: 'driver',
      settings: { selected_vehicle_id: vehicleId },
    });
    await saveTrip(manager, { vehicle_id: vehicleId });
    assert.deepEqual(await listRecipients(EVENING), [driver.email]);
  });

  test("a zone on a trip's route counts like one at a stop", async () => {
    const account = await createUser();
    await saveTrip(account, { stops: [{}], route_zone_ids: [fixture.zone.id] });
    assert.deepEqual(await listRecipients(EVENING), [account.email]);
  });

  test('a trip counts for seven days after its date', async () => {
    const account = await createUser();
    await saveTrip(account, { date: '2030-01-07' });
    await saveTrip(await createUser(), { date: '2030-01-06' });
    assert.deepEqual(await listRecipients(EVENING), [account.email]);
  });

  test('a deleted trip does not count', async () => {
    await saveTrip(await createUser(), { deleted_at: new Date() });
    assert.deepEqual(await listRecipients(EVENING), []);
  });

  test('a zone that is watched and on two trips gives one card that names the trips', async () => {
    const account = await createWatcher();
    await saveTrip(account, { name: 'Depot run' });
    await saveTrip(account, { name: 'Market run' });
    const [{ text }] = await fixture.runPass(EVENING);
    assert.equal(text.match(/Driving ban: Paris/g).length, 1);
    assert.match(text, /On your trips: Depot run, Market run/);
  });
});
