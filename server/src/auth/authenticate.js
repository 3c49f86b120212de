import { getContractAccess, getUtcDate } from '../contracts/access.js';
import { HttpError } from '../http/HttpError.js';
import { hashText } from './secrets.js';
import { renewSession, SESSION_LIFETIME } from './sessions.js';

const PUBLIC_PATH = /^\/(health|auth\/password|auth\/magic|auth\/magic\/verify|invites\/accept|open\/[^/]+)$/;

const SELECT_ACCOUNT = `
  SELECT users.id AS user_id, users.email, users.password_hash IS NOT NULL AS has_password,
    members.role, members.org_id, organisations.name AS organisation_name, tier,
    coalesce(contract_status, 'none') AS contract_status, contract_ends, past_due_since,
    sessions.expires_at < now() + $2::interval - interval '1 day' AS is_renewal_due
  FROM sessions
  JOIN users ON users.id = sessions.user_id
  LEFT JOIN members ON members.user_id = users.id AND members.status = 'active'
  LEFT JOIN organisations ON organisations.id = members.org_id
  WHERE token_hash = $1 AND sessions.expires_at > now()`;

async function loadAccount(pool, authorization) {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw new HttpError('unauthenticated');
  const tokenHash = hashText(token);
  const { rows } = await pool.query({ name: 'select-account', text: SELECT_ACCOUNT }, [
    tokenHash,
    SESSION_LIFETIME,
  ]);
  const [account] = rows;
  if (!account) throw new HttpError('unauthenticated');
  if (account.is_renewal_due) await renewSession(pool, tokenHash);
  return { ...account, ...getContractAccess(account, getUtcDate()), token_hash: tokenHash };
}

/**
 * Returns middleware that requires a session on every path that is not public, and sets
 * `request.account`. Membership and contract are read on each request, so a change applies at once.
 */
export function createAuthentication(pool) {
  return async (request, response, next) => {
    if (!PUBLIC_PATH.test(request.path))
      request.account = await loadAccount(pool, request.get('authorization'));
    next();
  };
}
