import { CommandError } from '../admin/CommandError.js';
import { insertRow } from '../database/insertRow.js';
import { withSyncTransaction } from '../database/transactions.js';
import { createInvite } from '../members/invites.js';
import { findActiveMember } from '../members/members.js';

function getOnlyRow({ rows }, id) {
  if (rows.length === 0) throw new CommandError(`There is no organisation with the id ${id}.`);
  return rows[0];
}

/** Creates an organisation with an active contract, and its first manager's invite. */
export function createOrganisation(pool, { name, tier, contractEnds, managerEmail, billingCustomerId }) {
  return withSyncTransaction(pool, async (client) => {
    const { id } = await insertRow(client, 'organisations', {
      name,
      tier,
      contract_status: 'active',
      contract_ends: contractEnds,
      billing_customer_id: billingCustomerId,
    });
    const { code } = await createInvite(client, { orgId: id, role: 'manager', email: managerEmail });
    return { id, code };
  });
}

/** Changes the given parts of a contract. Repeating `past_due` does not restart the read-only days. */
export async function setContract(pool, id, { tier, status, contractEnds }, today) {
  const result = await pool.query(
    `UPDATE organisations SET
       tier = coalesce($2, tier),
       contract_status = coalesce($3, contract_status),
       contract_ends = coalesce($4, contract_ends),
       past_due_since = CASE WHEN coalesce($3, contract_status) = 'past_due' THEN coalesce(past_due_since, $5) END
     WHERE id = $1 RETURNING *`,
    [id, tier, status, contractEnds, today],
  );
  return getOnlyRow(result, id);
}

/** Invites `email` on the provider's behalf, on any tier, and returns the code. */
export function inviteMember(pool, id, { email, role }) {
  return withSyncTransaction(pool, async (client) => {
    getOnlyRow(await client.query('SELECT FROM organisations WHERE id = $1', [id]), id);
    if (await findActiveMember(client, id, email)) {
      throw new CommandError(`${email} is already a member. To change the role, use set-role.`);
    }
    return (await createInvite(client, { orgId: id, role, email })).code;
  });
}

/** Returns every organisation, by name. */
export async function listOrganisations(pool) {
  return (await pool.query('SELECT * FROM organisations ORDER BY name, id')).rows;
}
