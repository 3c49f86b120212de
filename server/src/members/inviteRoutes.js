import { Router } from 'express';
import { generateCode } from '../auth/secrets.js';
import { findUserByEmail, normalizeEmail } from '../auth/users.js';
import { requirePermission } from '../contracts/permissions.js';
import { withSyncTransaction } from '../database/transactions.js';
import { HttpError } from '../http/HttpError.js';
import { getAppLinkUrl, renderCodeMessage } from '../mail/accountMessages.js';
import { pickSettings } from '../settings/pickSettings.js';
import { COLLECTIONS } from '../sync/collections.js';
import { readRecord } from '../sync/readRecords.js';
import { acceptInvite, createInvite, INVITE_LIFETIME_DAYS } from './invites.js';
import { findActiveMember, getMember, removeMembers } from './members.js';

async function mailInvite({ pool, mailer, config }, { account, email, code, language }) {
  const message = renderCodeMessage({
    config,
    target: 'invite',
    code,
    language: language ?? (await findUserByEmail(pool, account.email)).language,
    values: { organisation: account.organisation_name, days: INVITE_LIFETIME_DAYS },
  });
  try {
    await mailer.send({ to: email, ...message });
  } catch (error) {
    throw new HttpError('mail_unavailable', { cause: error });
  }
}

/** Creating, accepting and revoking invites. */
export function createInviteRouter(context) {
  const { pool, config, rateLimits } = context;
  const router = Router();

  router.post('/invites', requirePermission('editMembers'), async ({ account, body }, response) => {
    await rateLimits.invitesPerOrganisation.consume(account.org_id);
    const email = body.email ? normalizeEmail(body.email) : null;
    const code = generateCode();
    if (email) {
      if (await findActiveMember(pool, account.org_id, email)) {
        throw new HttpError('already_member', { field: 'email' });
      }
      // Mailed before it is stored, so that a failed delivery leaves no invite and replaces none.
      await mailInvite(context, { account, email, code, language: body.language });
    }
    const record = await withSyncTransaction(pool, async (client) => {
      const invite = {
        orgId: account.org_id,
        role: body.role ?? 'driver',
        email,
        invitedBy: account.user_id,
        code,
      };
      const { id } = await createInvite(client, invite);
      return readRecord(client, COLLECTIONS.members, account, id);
    });
    // A mailed code proves ownership of the address, so the sender never sees it.
    const sharing = email ? { code: null, url: null } : { code, url: getAppLinkUrl(config, 'invite', code) };
    response.json({ record, ...sharing });
  });

  router.post('/invites/accept', async ({ body, ip }, response) => {
    await rateLimits.signInsPerIp.consume(ip);
    const { code, password, language, time_zone } = body;
    const settings = pickSettings({ language, time_zone });
    const email = normalizeEmail(body.email);
    response.json({ token: await acceptInvite(context, { code, email, password, settings, ip }) });
  });

  router.delete('/invites/:id', requirePermission('editMembers'), async ({ account, params }, response) => {
    await withSyncTransaction(pool, async (client) => {
      const { id, status } = await getMember(client, account.org_id, params.id);
      if (status === 'active') throw new HttpError('already_member');
      await removeMembers(client, 'id = $1', [id]);
    });
    response.json({ record: null });
  });

  return router;
}
