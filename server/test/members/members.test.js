import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createTrip, createWatchedZone, createZone } from '../support/builders.js';
import { assertError, getSyncPage } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

async function createTeam({ colleagueRole = 'driver', ...options } = {}) {
  const manager = await server.signIn(options);
  const colleague = await server.signIn({ orgId: manager.orgId, role: colleagueRole, vehicles: [{}] });
  return { manager, colleague };
}

describe('members', () => {
  test('a promoted driver gets a full sync that includes the members', async () => {
    const { manager, colleague } = await createTeam();
    const pageBefore = await getSyncPage(colleague.api);

    await manager.api.put(`/members/${colleague.memberId}`, { role: 'manager' });

    const page = await getSyncPage(colleague.api, pageBefore);
    assert.deepEqual([pageBefore.members.length, page.members.length, page.is_full], [0, 2, true]);
  });

  test('a removed member loses access at the next request', async () => {
    const { manager, colleague } = await createTeam();
    await manager.api.delete(`/members/${colleague.memberId}`);

    assertError(await colleague.api.get('/sync'), 403, 'contract_locked');
    const { org_id, status, access } = (await colleague.api.get('/me/contract')).body;
    assert.deepEqual({ org_id, status, access }, { org_id: null, status: 'none', access: 'locked' });
  });

  test('the last manager can be neither removed nor demoted', async () => {
    const { api, memberId } = (await createTeam()).manager;
    assertError(await api.delete(`/members/${memberId}`), 409, 'last_manager');
    assertError(await api.put(`/members/${memberId}`, { role: 'driver' }), 409, 'last_manager');
  });

  test('of two managers who step down at once, one stays', async () => {
    const team = await createTeam({ colleagueRole: 'manager' });
    const responses = await Promise.all(
      Object.values(team).map(({ api, memberId }) => api.put(`/members/${memberId}`, { role: 'driver' })),
    );
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });

  test('revoking an invite that has been accepted removes nobody', async () => {
    const { manager, colleague } = await createTeam();
    assertError(await manager.api.delete(`/invites/${colleague.memberId}`), 409, 'already_member');
  });
});

describe('account deletion', () => {
  test("no table keeps the person's id or email", async () => {
    const { colleague } = await createTeam();
    const { orgId, userId, email } = colleague;
    await createWatchedZone(server.pool, { user_id: userId, zone_id: (await createZone(server.pool)).id });
    await createTrip(server.pool, { org_id: orgId, created_by: userId });
    await (await server.signIn()).api.post('/invites', { email });
    await server.request().post('/auth/magic', { email });

    await colleague.api.post('/account/delete');

    const { rows: tables } = await server.pool.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
    for (const { tablename } of tables) {
      const statement = `SELECT FROM ${tablename} record WHERE record::text ~ $1`;
      assert.equal((await server.pool.query(statement, [`${userId}|${email}`])).rowCount, 0, tablename);
    }
  });

  test("the fleet keeps the person's vehicles and sees the member leave", async () => {
    const { manager, colleague } = await createTeam();
    const pageBefore = await getSyncPage(manager.api);

    await colleague.api.post('/account/delete');

    const { vehicles, deleted } = await getSyncPage(manager.api, pageBefore);
    assert.deepEqual(
      vehicles.map(({ id, created_by }) => [id, created_by]),
      [[colleague.vehicles[0].id, null]],
    );
    assert.deepEqual(deleted, { members: [colleague.memberId] });
  });

  test('the last manager of a team must promote someone first', async () => {
    const { manager } = await createTeam();
    assertError(await manager.api.post('/account/delete'), 409, 'last_manager');
  });

  test('a last manager who cannot promote anyone may still delete the account', async () => {
    const { manager } = await createTeam({ status: 'cancelled' });
    assert.equal((await manager.api.post('/account/delete')).status, 200);
  });
});
