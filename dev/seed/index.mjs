import { createStableId } from '../../server/src/content/stableId.js';
import { getUtcDate } from '../../server/src/contracts/access.js';
import { withSyncTransaction } from '../../server/src/database/transactions.js';
import { createInvite } from '../../server/src/members/invites.js';
import { rotateEpoch } from '../../server/src/sync/rotateEpoch.js';
import { createAccount, createOrganisation } from '../../server/test/support/builders.js';
import { LOGINS, ORGANISATIONS } from './logins.mjs';
import { seedNotices } from './notices.mjs';
import { seedTrips, seedWatchlist } from './trips.mjs';
import { seedVehicles } from './vehicles.mjs';

export { getZoneId } from '../../server/src/content/stableId.js';
export {
  createAccount,
  createCredential,
  createTrip,
  createVehicle,
  createWatchedZone,
} from '../../server/test/support/builders.js';
export { getLocalDate } from './localDate.mjs';
export { LOGINS, TEST_PASSWORD } from './logins.mjs';
export { createNotice } from './notices.mjs';
export { seedTrips, seedVehicles, seedWatchlist };

const getOrganisationId = (key) => createStableId('sample-organisation', key);

/** Other organisations and users in the database are left alone. */
async function deleteSampleAccounts(client) {
  const orgIds = Object.keys(ORGANISATIONS).map(getOrganisationId);
  const emails = LOGINS.map(({ email }) => email);
  for (const table of ['credentials', 'trips', 'vehicles', 'members']) {
    await client.query(`DELETE FROM ${table} WHERE org_id = ANY($1)`, [orgIds]);
  }
  await client.query('DELETE FROM members USING users WHERE users.id = user_id AND email = ANY($1)', [
    emails,
  ]);
  await client.query('DELETE FROM users WHERE email = ANY($1)', [emails]);
  await client.query('DELETE FROM organisations WHERE id = ANY($1)', [orgIds]);
}

async function seedOrganisation(client, key) {
  const { name, tier, status = 'active', endsInDays = 365, vehicleCount = 0 } = ORGANISATIONS[key];
  const { id: orgId } = await createOrganisation(client, {
    id: getOrganisationId(key),
    name,
    tier,
    contract_status: status,
    contract_ends: endsInDays && getUtcDate(Date.now(), endsInDays),
  });
  const accounts = [];
  for (const { email, role } of LOGINS.filter((login) => login.organisationKey === key)) {
    accounts.push(await createAccount({ pool: client, orgId, email, role }));
  }
  if (vehicleCount === 0) return;
  const [manager] = accounts;
  await seedTrips(client, manager, await seedVehicles(client, manager, vehicleCount));
  for (const account of accounts) await seedWatchlist(client, account);
  if (tier === 'fleet')
    await createInvite(client, { orgId, role: 'driver', email: 'night-shift@example.com' });
}

/** Replaces the sample organisations, their logins and the sample notices. The catalogue must be loaded. */
export function seedDatabase(pool) {
  return withSyncTransaction(pool, async (client) => {
    await deleteSampleAccounts(client);
    for (const key of Object.keys(ORGANISATIONS)) await seedOrganisation(client, key);
    await seedNotices(client);
    // The deletions above leave no tombstones.
    await rotateEpoch(client);
  });
}
