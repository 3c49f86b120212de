import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertError } from '../support/requests.js';
import { buildSampleRequests, createSampleRecords } from '../support/sampleRequests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);
const account = await server.signIn();
const { api } = account;
const requests = buildSampleRequests(await createSampleRecords(server.pool, account));

const INVALID_VALUES = {
  string: [7, 'a\0b', 'x'.repeat(2000)],
  number: ['7', 1e300, -1e300],
  boolean: ['yes'],
  object: [7],
};

/** Yields `[field, body]` for each way of making one field of `value` invalid. */
function* listInvalidBodies(value, path = []) {
  for (const [key, child] of Object.entries(value)) {
    const replaceChild = (replacement) => Object.assign(structuredClone(value), { [key]: replacement });
    for (const invalidValue of INVALID_VALUES[typeof child])
      yield [[...path, key].join('.'), replaceChild(invalidValue)];
    if (child === null || typeof child !== 'object') continue;
    for (const [field, invalidChild] of listInvalidBodies(child, [...path, key]))
      yield [field, replaceChild(invalidChild)];
  }
}

for (const [operationId, [method, path, body]] of Object.entries(requests)) {
  const url = new URL(path, server.url);

  if (body) {
    test(`${operationId} names each invalid field of its body`, async () => {
      for (const [field, invalidBody] of listInvalidBodies(body)) {
        assertError(await api[method](path, invalidBody), 400, 'invalid_request', field);
      }
    });

    test(`${operationId} refuses a body that is broken, too large or not JSON`, async () => {
      const sendText = (text, type = 'application/json') => api[method](path, text, { 'Content-Type': type });
      assertError(await sendText('{"email":'), 400, 'invalid_request', 'body');
      assertError(
        await sendText(`${'['.repeat(50_000)}${']'.repeat(50_000)}`),
        400,
        'invalid_request',
        'body',
      );
      assertError(
        await sendText(JSON.stringify({ text: 'x'.repeat(530_000) })),
        413,
        'payload_too_large',
        'body',
      );
      assertError(await sendText('a=b', 'text/plain'), 415, 'unsupported_media_type', 'body');
    });
  }

  for (const name of url.searchParams.keys()) {
    test(`${operationId} names an invalid ${name} parameter`, async () => {
      for (const value of ['a\0b', 'x'.repeat(2000)]) {
        const query = new URLSearchParams({ ...Object.fromEntries(url.searchParams), [name]: value });
        assertError(await api[method](`${url.pathname}?${query}`), 400, 'invalid_request', name);
      }
    });
  }

  if (/[\da-f-]{36}$/.test(url.pathname)) {
    test(`${operationId} names an invalid id`, async () => {
      const { status, body: answer } = await api[method](path.replace(/[\da-f-]{36}/, 'not-an-id'), body);
      assert.equal(status, 400);
      assert.match(answer.error.field, /id$/);
    });
  }
}

const [, vehiclePath, vehicle] = requests.putVehicle;
const EDGE_CASES = [
  ['plate', undefined],
  ['euro_standard', 5.5],
  ['gross_weight_t', 0.49],
  ['gross_weight_t', 60.01],
  ['first_registered_on', '2027-02-30'],
  ['first_registered_on', '0000-01-01'],
  ['updated_at', '2026-12-31T23:59:60Z'],
  ['updated_at', '2027-01-01T10:00:00+23:59'],
  ['updated_at', '2027-01-01T10:00:00'],
];
for (const [field, value] of EDGE_CASES) {
  test(`a vehicle whose ${field} is ${value} is refused`, async () => {
    assertError(await api.put(vehiclePath, { ...vehicle, [field]: value }), 400, 'invalid_request', field);
  });
}

test('a URL that cannot be decoded is refused', async () => {
  assertError(await api.put('/vehicles/%E0%A4%A', vehicle), 400, 'invalid_request', 'url');
});

test('a body that is not the gzip stream it claims to be is refused', async () => {
  assertError(
    await api.put(vehiclePath, vehicle, { 'Content-Encoding': 'gzip' }),
    400,
    'invalid_request',
    'body',
  );
});

test('an unknown route or method gets an error from the catalogue', async () => {
  assertError(await api.get('/unknown'), 404, 'not_found');
  assertError(await api.post('/sync'), 405, 'method_not_allowed');
});
