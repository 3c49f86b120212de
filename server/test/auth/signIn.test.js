import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { RATE_LIMITS } from '../../src/http/rateLimits.js';
import { assertError, getMailedCode } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ TRUST_PROXY_HOPS: '1' });
after(server.stop);
const api = server.request();

const signIn = ({ email, password }, headers) => api.post('/auth/password', { email, password }, headers);
const getContract = (session) => server.request(session).get('/me/contract');
const verifyCode = (code) => api.post('/auth/magic/verify', { code });

async function requestMagicCode({ email }) {
  await api.post('/auth/magic', { email });
  return getMailedCode(server.mailer.messages.findLast(({ to }) => to === email));
}

function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, sendRequest));
}

describe('passwords', () => {
  test('the right password opens the account, however the email is capitalised or padded', async () => {
    const account = await server.signIn();
    const { body } = await signIn({ ...account, email: ` ${account.email.toUpperCase()} ` });
    assert.equal((await getContract(body)).body.user_id, account.userId);
  });

  test('an unknown email gets the same answer as a wrong password', async () => {
    const wrongPassword = await signIn({ ...(await server.signIn()), password: 'wrong' });
    const unknownEmail = await signIn({ email: 'nobody@example.com', password: 'wrong' });
    assertError(wrongPassword, 401, 'invalid_credentials');
    assert.deepEqual(unknownEmail.body, wrongPassword.body);
  });

  test('repeated failures block that account at that address, and nobody else', async () => {
    const [account, colleague] = [await server.signIn(), await server.signIn()];
    const { points } = RATE_LIMITS.passwordFailuresPerEmailAndIp;
    await repeatRequest(points, () => signIn({ ...account, password: 'wrong' }));

    const response = await signIn(account);

    assertError(response, 429, 'rate_limited');
    assert.ok(Number(response.headers['retry-after']) > 0);
    assert.equal((await signIn(colleague)).status, 200);
    assert.equal((await signIn(account, { 'X-Forwarded-For': '192.0.2.7' })).status, 200);
  });

  test('a new password replaces the old one and ends the other sessions', async () => {
    const account = await server.signIn();
    const otherSession = (await signIn(account)).body;

    await account.api.put('/me/password', { password: 'a new password' });

    assertError(await signIn(account), 401, 'invalid_credentials');
    assert.equal((await signIn({ ...account, password: 'a new password' })).status, 200);
    assertError(await getContract(otherSession), 401, 'unauthenticated');
    assert.equal((await getContract(account)).status, 200);
  });

  test('a password under 8 characters is refused', async () => {
    const account = await server.signIn();
    assertError(
      await account.api.put('/me/password', { password: '1234567' }),
      400,
      'password_too_short',
      'password',
    );
  });
});

describe('sessions', () => {
  const setExpiry = ({ userId }, interval) =>
    server.pool.query('UPDATE sessions SET expires_at = now() + $2 WHERE user_id = $1', [userId, interval]);

  test('signing out ends the session', async () => {
    const account = await server.signIn();
    await account.api.post('/auth/sign-out');
    assertError(await getContract(account), 401, 'unauthenticated');
  });

  test('an expired session is refused', async () => {
    const account = await server.signIn();
    await setExpiry(account, '-1 second');
    assertError(await getContract(account), 401, 'unauthenticated');
  });

  test('using a session extends it', async () => {
    const account = await server.signIn();
    await setExpiry(account, '1 hour');
    await getContract(account);
    const { rowCount } = await server.pool.query(
      "SELECT FROM sessions WHERE user_id = $1 AND expires_at > now() + '89 days'",
      [account.userId],
    );
    assert.equal(rowCount, 1);
  });
});

describe('magic links', () => {
  test('a code signs in once, also when it is sent several times at once', async () => {
    const account = await server.signIn();
    const code = await requestMagicCode(account);
    const responses = await repeatRequest(4, () => verifyCode(code));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400, 400, 400]);
    assert.equal((await getContract(responses.find(({ ok }) => ok).body)).body.email, account.email);
  });

  test("the mail is in the user's language", async () => {
    await requestMagicCode(await server.signIn({ settings: { language: 'de' } }));
    assert.equal(server.mailer.messages.at(-1).subject, 'Bei ZoneAhead anmelden');
  });

  test("a mail scanner's visit shows the link to the app and leaves the code valid", async () => {
    const code = await requestMagicCode(await server.signIn());
    const page = await api.get(`/open/magic?code=${code}&utm_source=scanner`);
    assert.ok(page.text.includes(`href="zoneahead://magic?code=${code}"`));
    assert.equal((await verifyCode(code)).status, 200);
  });

  const SPELLINGS = {
    'in lower case with spaces': (code) => ` ${code.toLowerCase().replaceAll('-', ' ')}\n`,
    'with O for 0 and l for 1': (code) => code.replaceAll('0', 'O').replaceAll('1', 'l'),
    'as the whole link': (code) => `https://api.example.com/open/magic?code=${code}`,
  };
  for (const [description, spellCode] of Object.entries(SPELLINGS)) {
    test(`a code can be entered ${description}`, async () => {
      const code = await requestMagicCode(await server.signIn());
      assert.equal((await verifyCode(spellCode(code))).status, 200);
    });
  }

  test('an expired code is refused', async () => {
    const code = await requestMagicCode(await server.signIn());
    await server.pool.query("UPDATE magic_codes SET expires_at = now() - interval '1 second'");
    assertError(await verifyCode(code), 400, 'invalid_code', 'code');
  });

  test('an unknown email gets the same answer and no mail', async () => {
    const { status, body } = await api.post('/auth/magic', { email: 'stranger@example.com' });
    assert.deepEqual([status, body], [200, { ok: true }]);
    assert.ok(server.mailer.messages.every(({ to }) => to !== 'stranger@example.com'));
  });

  test('one address receives a limited number of mails', async () => {
    const { email } = await server.signIn();
    const { points } = RATE_LIMITS.magicLinksPerEmail;
    await repeatRequest(points + 3, () => api.post('/auth/magic', { email }));
    assert.equal(server.mailer.messages.filter(({ to }) => to === email).length, points);
  });

  test('the database holds neither tokens nor codes in clear', async () => {
    const account = await server.signIn();
    const code = await requestMagicCode(account);
    const { rows } = await server.pool.query(
      'SELECT token_hash FROM sessions UNION SELECT code_hash FROM magic_codes',
    );
    const storedBytes = Buffer.concat(rows.map((row) => row.token_hash));
    assert.deepEqual(
      [account.token, code, code.replaceAll('-', '')].filter((secret) => storedBytes.includes(secret)),
      [],
    );
  });
});
