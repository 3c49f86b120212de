import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createSession } from '../../src/auth/sessions.js';
import { getUtcDate } from '../../src/contracts/access.js';
import { OPERATIONS } from '../support/openapi.js';
import { getSyncPage } from '../support/requests.js';
import { buildSampleRequests, createSampleRecords } from '../support/sampleRequests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const PROTECTED = OPERATIONS.filter(({ security }) => !security).map(({ operationId }) => operationId);
const VEHICLE_WRITES = ['putVehicle', 'deleteVehicle', 'putCredential', 'deleteCredential'];
const TRIP_WRITES = ['putTrip', 'deleteTrip'];
const WATCHLIST_WRITES = ['putWatchedZone', 'deleteWatchedZone'];
const READ_MARK_WRITES = ['putAlertRead', 'deleteAlertRead'];
const MEMBER_WRITES = ['createInvite', 'revokeInvite', 'changeMemberRole', 'removeMember'];
const EDITS = [...VEHICLE_WRITES, ...TRIP_WRITES, ...WATCHLIST_WRITES, ...MEMBER_WRITES];
const CONTRACT_OPERATIONS = [...EDITS, ...READ_MARK_WRITES, 'getSyncPage', 'geocode'];

const mapToCode = (operationIds, code) => Object.fromEntries(operationIds.map((id) => [id, code]));

/** Sends every protected operation as `account`, and returns the error code of each refused one. */
async function collectRefusals(account, records) {
  const { signOut, ...requests } = buildSampleRequests(records);
  // Deleting the account ends its sessions, so signing out comes first, on a session of its own.
  const signOutToken = account.userId && (await createSession(server.pool, account.userId));
  const refusals = {};
  for (const [operationId, [method, path, body]] of Object.entries({ signOut, ...requests })) {
    if (!PROTECTED.includes(operationId)) continue;
    const api = server.request(operationId === 'signOut' ? { token: signOutToken } : account);
    const response = await api[method](path, body);
    if (response.status !== 200) refusals[operationId] = response.body.error.code;
  }
  return refusals;
}

async function collectOwnRefusals(options) {
  const account = await server.signIn(options);
  return collectRefusals(account, await createSampleRecords(server.pool, account));
}

test('the sample requests cover every operation of openapi.yaml', () => {
  const operationIds = OPERATIONS.map(({ operationId }) => operationId);
  assert.deepEqual(Object.keys(buildSampleRequests({})).sort(), operationIds.sort());
});

test('an unknown token is refused on every protected route', async () => {
  const records = await createSampleRecords(server.pool, await server.signIn());
  assert.deepEqual(
    await collectRefusals({ token: 'unknown' }, records),
    mapToCode(PROTECTED, 'unauthenticated'),
  );
});

test('a Fleet manager may use every route', async () => {
  assert.deepEqual(await collectOwnRefusals({ tier: 'fleet', role: 'manager' }), {});
});

test('a Fleet driver may not change vehicles, credentials or members', async () => {
  const expected = mapToCode([...VEHICLE_WRITES, ...MEMBER_WRITES], 'role_required');
  assert.deepEqual(await collectOwnRefusals({ tier: 'fleet', role: 'driver' }), expected);
});

for (const role of ['manager', 'driver']) {
  test(`a Pro ${role} may do everything but manage members`, async () => {
    assert.deepEqual(
      await collectOwnRefusals({ tier: 'pro', role }),
      mapToCode(MEMBER_WRITES, 'tier_required'),
    );
  });
}

test('Basic may read zones and use its own account, and nothing else', async () => {
  const expected = mapToCode([...EDITS, ...READ_MARK_WRITES], 'tier_required');
  assert.deepEqual(await collectOwnRefusals({ tier: 'basic' }), expected);
});

test('a past-due contract may read and mark alerts read, but not edit', async () => {
  assert.deepEqual(await collectOwnRefusals({ status: 'past_due' }), mapToCode(EDITS, 'contract_read_only'));
});

const LOCKED_CONTRACTS = {
  missing: { status: 'none' },
  cancelled: { status: 'cancelled' },
  ended: { organisation: { contract_ends: getUtcDate(Date.now(), -1) } },
  'long overdue': { status: 'past_due', organisation: { past_due_since: getUtcDate(Date.now(), -8) } },
};
for (const [description, options] of Object.entries(LOCKED_CONTRACTS)) {
  test(`a contract that is ${description} leaves only the personal routes`, async () => {
    assert.deepEqual(await collectOwnRefusals(options), mapToCode(CONTRACT_OPERATIONS, 'contract_locked'));
  });
}

test("another organisation's ids are not found, and its records stay as they were", async () => {
  const owner = await server.signIn();
  const records = await createSampleRecords(server.pool, owner);
  const pageBefore = await getSyncPage(owner.api);

  const refusals = await collectRefusals(await server.signIn(), records);

  const memberWrites = MEMBER_WRITES.filter((id) => id !== 'createInvite');
  assert.deepEqual(refusals, mapToCode([...VEHICLE_WRITES, ...TRIP_WRITES, ...memberWrites], 'not_found'));
  const { vehicles, credentials, trips, members, deleted } = await getSyncPage(owner.api, pageBefore);
  assert.deepEqual([...vehicles, ...credentials, ...trips, ...members, ...Object.values(deleted)], []);
});
