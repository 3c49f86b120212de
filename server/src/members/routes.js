import { Router } from 'express';
import { requirePermission } from '../contracts/permissions.js';
import { withSyncTransaction } from '../database/transactions.js';
import { HttpError } from '../http/HttpError.js';
import { COLLECTIONS } from '../sync/collections.js';
import { readRecord } from '../sync/readRecords.js';
import { getMember, removeMembers, withdrawManagerRights } from './members.js';

/** Changing roles and removing members. */
export function createMemberRouter({ pool }) {
  const router = Router();

  router
    .route('/members/:id')
    .all(requirePermission('editMembers'))
    .put(async ({ account, params, body }, response) => {
      const record = await withSyncTransaction(pool, async (client) => {
        const member = await getMember(client, account.org_id, params.id);
        if (member.status === 'removed') throw new HttpError('not_found', { field: 'id' });
        if (body.role !== 'manager') await withdrawManagerRights(client, member);
        await client.query('UPDATE members SET role = $2 WHERE id = $1', [member.id, body.role]);
        return readRecord(client, COLLECTIONS.members, account, member.id);
      });
      response.json({ record });
    })
    .delete(async ({ account, params }, response) => {
      await withSyncTransaction(pool, async (client) => {
        const member = await getMember(client, account.org_id, params.id);
        await withdrawManagerRights(client, member);
        await removeMembers(client, 'id = $1', [member.id]);
      });
      response.json({ record: null });
    });

  return router;
}
