import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertError, getMailedCode, getSyncPage } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const api = server.request();
const manager = await server.signIn({ organisation: { name: 'Smith & <Sons>' } });

const PASSWORD = 'a long password';
const generateEmail = () => `${randomUUID()}@example.com`;
const createInvite = async (body = {}, sender = manager) => (await sender.api.post('/invites', body)).body;
const acceptInvite = (fields) =>
  api.post('/invites/accept', { email: generateEmail(), password: PASSWORD, ...fields });
const getContract = async (session) => (await server.request(session).get('/me/contract')).body;

async function mailInvite(email) {
  await createInvite({ email });
  return getMailedCode(server.mailer.messages.at(-1));
}

async function createFormerMember() {
  const account = await server.signIn({ orgId: manager.orgId, role: 'driver' });
  await manager.api.delete(`/members/${account.memberId}`);
  return account;
}

test('a shared code creates an account with the invited role and the chosen settings', async () => {
  const { code } = await createInvite({ role: 'manager' });
  const { body } = await acceptInvite({ code, language: 'pl', time_zone: 'Europe/Warsaw' });

  const { contract, settings } = await getSyncPage(server.request(body));
  assert.deepEqual([contract.org_id, contract.role], [manager.orgId, 'manager']);
  assert.deepEqual([settings[0].language, settings[0].time_zone], ['pl', 'Europe/Warsaw']);
});

test('an invite works once, also when several people accept it at once', async () => {
  const { code } = await createInvite();
  const responses = await Promise.all([1, 2, 3].map(() => acceptInvite({ code })));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400, 400]);
});

test('an emailed invite is bound to its address', async () => {
  const email = generateEmail();
  const code = await mailInvite(email);
  assertError(await acceptInvite({ code }), 400, 'invite_email_mismatch', 'email');
  assert.equal((await getContract((await acceptInvite({ code, email })).body)).role, 'driver');
});

test('the sender of an emailed invite does not learn its code', async () => {
  const { code, url } = await createInvite({ email: generateEmail() });
  assert.deepEqual([code, url], [null, null]);
});

test("the organisation's name stays text in the mail", async () => {
  await mailInvite(generateEmail());
  const { html, subject } = server.mailer.messages.at(-1);
  assert.equal(subject, 'Join Smith & <Sons> on ZoneAhead');
  assert.ok(html.includes('Smith &amp; &lt;Sons&gt;') && !html.includes('<Sons>'));
});

test('a second invite to an address replaces the first', async () => {
  const email = generateEmail();
  const firstCode = await mailInvite(email);
  await mailInvite(email);
  assertError(await acceptInvite({ code: firstCode, email }), 400, 'invalid_code');
});

test('a failed delivery is reported and leaves no invite', async (t) => {
  t.mock.method(server.mailer, 'send', () => Promise.reject(new Error('421 Service not available')));
  const email = generateEmail();
  assertError(await manager.api.post('/invites', { email }), 503, 'mail_unavailable');
  assert.ok((await getSyncPage(manager.api)).members.every((member) => member.email !== email));
});

test('a member cannot be invited again', async () => {
  assertError(await manager.api.post('/invites', { email: manager.email }), 409, 'already_member', 'email');
});

test('an invite code neither opens an existing account nor sets its password', async () => {
  const { email, password } = await createFormerMember();
  for (const code of [(await createInvite()).code, await mailInvite(email)]) {
    assertError(await acceptInvite({ code, email }), 401, 'invalid_credentials');
  }
  assertError(await api.post('/auth/password', { email, password: PASSWORD }), 401, 'invalid_credentials');
  assert.equal((await api.post('/auth/password', { email, password })).status, 200);
});

test('an invite code does not open an account that has no password', async () => {
  const { email, userId } = await createFormerMember();
  await server.pool.query('UPDATE users SET password_hash = NULL WHERE id = $1', [userId]);
  assertError(await acceptInvite({ code: (await createInvite()).code, email }), 401, 'invalid_credentials');
});

test('an existing account joins with its own password', async () => {
  const { email, password, userId } = await createFormerMember();
  const { body } = await acceptInvite({ code: (await createInvite()).code, email, password });
  const contract = await getContract(body);
  assert.deepEqual([contract.user_id, contract.org_id], [userId, manager.orgId]);
});

test('a member of another organisation cannot join, and the invite stays open', async () => {
  const { email, password } = await server.signIn();
  const { code } = await createInvite();
  assertError(await acceptInvite({ code, email, password }), 409, 'already_member');
  assert.equal((await acceptInvite({ code })).status, 200);
});

test("whoever registered someone else's address loses the account when its owner signs in by mail", async () => {
  const email = generateEmail();
  const firstSession = (await acceptInvite({ code: (await createInvite()).code, email })).body;

  await api.post('/auth/magic', { email });
  const { body } = await api.post('/auth/magic/verify', {
    code: getMailedCode(server.mailer.messages.at(-1)),
  });

  assert.equal((await getContract(body)).has_password, false);
  assert.equal((await getContract(firstSession)).error.code, 'unauthenticated');
});

test('a new account needs a password of 8 characters', async () => {
  const { code } = await createInvite();
  assertError(await acceptInvite({ code, password: 'short' }), 400, 'password_too_short', 'password');
});

test('a revoked invite is refused', async () => {
  const { code, record } = await createInvite();
  await manager.api.delete(`/invites/${record.id}`);
  assertError(await acceptInvite({ code }), 400, 'invalid_code', 'code');
});

test('an expired invite is refused', async () => {
  const { code, record } = await createInvite();
  await server.pool.query("UPDATE members SET expires_at = now() - interval '1 second' WHERE id = $1", [
    record.id,
  ]);
  assertError(await acceptInvite({ code }), 400, 'invalid_code', 'code');
});

test("removing a manager revokes that manager's open invites", async () => {
  const otherManager = await server.signIn({ orgId: manager.orgId });
  const { code } = await createInvite({ role: 'manager' }, otherManager);
  await manager.api.delete(`/members/${otherManager.memberId}`);
  assertError(await acceptInvite({ code }), 400, 'invalid_code');
});
