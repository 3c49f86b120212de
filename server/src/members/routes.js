import { Router } from 'express';
import { requirePermission } from '../contracts/permissions.js';
import { withSyncTransaction } from '../database/transactions.js';
import { HttpError } from '../http/HttpError.js';
import { COLLECTIONS } from '../sync/collections.js';
import { readRecord } from '../sync/readRecords.js';
import { getMember, removeMember, setMemberRole } from './members.js';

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
        await setMemberRole(client, member, body.role);
        return readRecord(client, COLLECTIONS.members, account, member.id);
      });
      response.json({ record });
    })
    .delete(async ({ account, params }, response) => {
      await withSyncTransaction(pool, async (client) => {
        await removeMember(client, await getMember(client, account.org_id, params.id));
      });
      response.json({ record: null });
    });

  return router;
}
