import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { buildTripStop } from '../support/builders.js';
import { assertError, buildTripBody, buildVehicleBody, getMailedCode } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const PLATE = 'ZZ-4471';
const STREET = 'Rosenthaler';

const findInLog = (texts) => texts.filter((text) => server.logLines.some((line) => line.includes(text)));

test('requests are logged by route, without plates, addresses, emails, codes or tokens', async () => {
  const { api, email, password, token } = await server.signIn({ vehicles: [{ plate: PLATE }] });
  await api.post('/auth/password', { email, password });
  await api.post('/auth/magic', { email });
  const code = getMailedCode(server.mailer.messages.at(-1));
  await api.get(`/open/magic?code=${code}`);
  await api.post('/auth/magic/verify', { code });
  await api.put(`/vehicles/${randomUUID()}`, buildVehicleBody({ plate: PLATE }));
  await api.put(`/vehicles/${PLATE}`, `{"plate": ${PLATE}`, { 'Content-Type': 'application/json' });
  await api.put(`/trips/${randomUUID()}`, buildTripBody({ stops: [buildTripStop({ address: STREET })] }));
  await api.get(`/geocode?q=${STREET}`);
  await api.get(`/${email}`);

  assert.deepEqual(findInLog([PLATE, STREET, email, password, code, token, '127.0.0.1']), []);
  assert.deepEqual(findInLog(['"route":"/geocode"', 'plate_taken']), ['"route":"/geocode"', 'plate_taken']);
});

test('an SMTP refusal is logged without the address that it quotes', async (t) => {
  const { api, email } = await server.signIn();
  const refusal = Object.assign(new Error(`550 <${email}> unknown`), {
    code: 'EENVELOPE',
    rejected: [email],
  });
  t.mock.method(server.mailer, 'send', () => Promise.reject(refusal));

  assert.equal((await api.post('/auth/magic', { email })).status, 200);

  assert.deepEqual(findInLog([email, 'EENVELOPE']), ['EENVELOPE']);
});

test('an unexpected database error is logged and answered without the row that it quotes', async () => {
  const { api } = await server.signIn();
  await server.pool.query(
    'ALTER TABLE vehicles ADD CONSTRAINT plate_is_numeric CHECK (plate::integer > 0) NOT VALID',
  );

  const response = await api.put(`/vehicles/${randomUUID()}`, buildVehicleBody({ plate: PLATE }));

  assertError(response, 500, 'internal_error');
  assert.ok(!response.text.includes(PLATE));
  assert.deepEqual(findInLog([PLATE, '22P02']), ['22P02']);
});
