import { Router } from 'express';
import { withTransaction } from '../database/transactions.js';
import { limitPerUser } from '../http/rateLimits.js';
import { renderCodeMessage } from '../mail/accountMessages.js';
import { checkPassword } from './checkPassword.js';
import { createMagicCode, MAGIC_CODE_LIFETIME_MINUTES, redeemMagicCode } from './magicCodes.js';
import { hashNewPassword } from './passwords.js';
import { createSession, deleteSession, deleteUserSessions } from './sessions.js';
import { findUserByEmail, normalizeEmail } from './users.js';

/** Sign-in, sign-out and passwords. */
export function createAuthRouter({ pool, mailer, config, logger, rateLimits }) {
  const router = Router();

  router.post('/auth/password', async ({ body, ip }, response) => {
    await rateLimits.signInsPerIp.consume(ip);
    const email = normalizeEmail(body.email);
    const user = await findUserByEmail(pool, email);
    await checkPassword(rateLimits, { user, email, password: body.password, ip });
    response.json({ token: await createSession(pool, user.id) });
  });

  router.post('/auth/magic', async ({ body, ip }, response) => {
    await rateLimits.signInsPerIp.consume(ip);
    const email = normalizeEmail(body.email);
    await rateLimits.magicLinksPerEmail.consume(email);
    const magicCode = await createMagicCode(pool, email);
    response.json({ ok: true });
    if (!magicCode) return;
    // Sent after the response, so that neither its duration nor an SMTP failure reveals the account.
    const values = { minutes: MAGIC_CODE_LIFETIME_MINUTES };
    await mailer
      .send({ to: email, ...renderCodeMessage({ config, target: 'magic', ...magicCode, values }) })
      .catch((error) => logger.error({ err: error }, 'magic link not sent'));
  });

  router.post('/auth/magic/verify', async ({ body, ip }, response) => {
    await rateLimits.signInsPerIp.consume(ip);
    response.json({ token: await redeemMagicCode(pool, body.code) });
  });

  router.post('/auth/sign-out', async ({ account }, response) => {
    await deleteSession(pool, account.token_hash);
    response.json({ ok: true });
  });

  router.put(
    '/me/password',
    limitPerUser(rateLimits.passwordChangesPerUser),
    async ({ account, body }, response) => {
      const passwordHash = await hashNewPassword(body.password);
      await withTransaction(pool, async (client) => {
        await client.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
          account.user_id,
          passwordHash,
        ]);
        await deleteUserSessions(client, account.user_id, account.token_hash);
      });
      response.json({ ok: true });
    },
  );

  return router;
}
