import { Router } from 'express';
import { describeContract } from '../contracts/describeContract.js';
import { hasPermission } from '../contracts/permissions.js';
import { withSyncTransaction } from '../database/transactions.js';
import { HttpError } from '../http/HttpError.js';
import { countOtherMembers, removeMembers } from '../members/members.js';

async function deleteAccount(client, account) {
  // Only a manager who can promote someone is asked to: deletion must stay possible under any contract.
  if (hasPermission(account, 'editMembers')) {
    const { managerCount, memberCount } = await countOtherMembers(client, account);
    if (managerCount === 0 && memberCount > 0) throw new HttpError('last_manager');
  }
  await removeMembers(
    client,
    "user_id = $1 OR invited_email = $2 OR (invited_by = $1 AND status = 'invited')",
    [account.user_id, account.email],
  );
  // Foreign keys delete the personal records, and clear created_by on the fleet's.
  await client.query('DELETE FROM users WHERE id = $1', [account.user_id]);
}

/** The routes that work under any contract, and without a membership. */
export function createAccountRouter({ pool, config }) {
  const router = Router();

  router.get('/me/contract', ({ account }, response) => {
    response.json(describeContract(account, config));
  });

  router.post('/account/delete', async ({ account }, response) => {
    await withSyncTransaction(pool, (client) => deleteAccount(client, account));
    response.json({ ok: true });
  });

  return router;
}
