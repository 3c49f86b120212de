import { HttpError } from '../http/HttpError.js';

export const ROLES = ['manager', 'driver'];

/** Tombstones the members and invites that match the SQL `condition`, and returns their count. */
export async function removeMembers(client, condition, parameters) {
  const { rowCount } = await client.query(
    `UPDATE members
     SET status = 'removed', user_id = NULL, invited_email = NULL, invite_code_hash = NULL, expires_at = NULL
     WHERE status <> 'removed' AND (${condition})`,
    parameters,
  );
  return rowCount;
}

/** Counts the active members of `org_id` other than `user_id`. */
export async function countOtherMembers(client, { org_id, user_id }) {
  const { rows } = await client.query(
    `SELECT count(*) AS "memberCount", count(*) FILTER (WHERE role = 'manager') AS "managerCount"
     FROM members WHERE org_id = $1 AND status = 'active' AND user_id <> $2`,
    [org_id, user_id],
  );
  return rows[0];
}

/** Returns the organisation's member or invite `id`, removed ones included, or throws `not_found`. */
export async function getMember(client, orgId, id) {
  const { rows } = await client.query('SELECT * FROM members WHERE org_id = $1 AND id = $2', [orgId, id]);
  if (rows.length === 0) throw new HttpError('not_found', { field: 'id' });
  return rows[0];
}

/** Returns the active member of `orgId` with the normalised `email`, or undefined. */
export async function findActiveMember(database, orgId, email) {
  const { rows } = await database.query(
    `SELECT members.* FROM members JOIN users ON users.id = user_id
     WHERE org_id = $1 AND status = 'active' AND email = $2`,
    [orgId, email],
  );
  return rows[0];
}

/**
 * Call before `member` is removed or demoted. Refuses for the last manager, and revokes a manager's
 * open invites, with which they could let themselves in again.
 */
async function withdrawManagerRights(client, member) {
  if (member.status !== 'active' || member.role !== 'manager') return;
  const { managerCount } = await countOtherMembers(client, member);
  if (managerCount === 0) throw new HttpError('last_manager');
  await removeMembers(client, "status = 'invited' AND invited_by = $1", [member.user_id]);
}

/** Changes the role of a member or invite. Throws `last_manager` rather than demote the last one. */
export async function setMemberRole(client, member, role) {
  if (role !== 'manager') await withdrawManagerRights(client, member);
  await client.query('UPDATE members SET role = $2 WHERE id = $1', [member.id, role]);
}

/** Removes a member or invite. Throws `last_manager` rather than remove the last one. */
export async function removeMember(client, member) {
  await withdrawManagerRights(client, member);
  await removeMembers(client, 'id = $1', [member.id]);
}
