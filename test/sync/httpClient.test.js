import { createGeocoder } from '../../app/api/geocoder.js';
import { createApiClient } from '../../app/api/httpClient.js';
import { buildErrorResponse, createFakeApi } from '../support/fakeApi.js';

const PORTAL_PAGE = '<html><body>Accept the terms to use this Wi-Fi</body></html>';

const setUp = (handler) => {
  const api = createFakeApi();
  api.handle('*', handler);
  const apiClient = createApiClient({ baseUrl: 'http://api.invalid', adapter: api.adapter });
  return { api, apiClient, search: () => createGeocoder(apiClient).search('Berlin') };
};

it('gives every request a timeout of 10 seconds', async () => {
  const adapter = async ({ timeout }) => ({ status: 200, data: { ok: true, timeout } });
  const { timeout } = await createApiClient({ baseUrl: 'http://api.invalid', adapter }).request({
    url: '/health',
  });
  expect(timeout).toBe(10_000);
});

it('sends the token as a bearer header', async () => {
  const { api, apiClient, search } = setUp(() => ({ data: { results: [] } }));
  apiClient.setToken('secret');
  await search();
  expect(api.requests[0].headers.Authorization).toBe('Bearer secret');
});

it('keeps the status, code and field of an API error', async () => {
  const { search } = setUp(() => buildErrorResponse(400, 'invalid_request', 'q'));
  await expect(search()).rejects.toMatchObject({
    status: 400,
    code: 'invalid_request',
    field: 'q',
    isNetworkError: false,
  });
});

it.each([
  [200, PORTAL_PAGE],
  [200, { status: 'login required' }],
  [204, ''],
  [401, PORTAL_PAGE],
  [403, { error: 'blocked by proxy' }],
  [502, PORTAL_PAGE],
  [511, PORTAL_PAGE],
])('treats a %i with the foreign body %j as a network failure', async (status, data) => {
  const { search } = setUp(() => ({ status, data }));
  await expect(search()).rejects.toMatchObject({ code: 'network', status: null, isNetworkError: true });
});

it('tells no listener about a failure of the previous session', async () => {
  const { apiClient, search } = setUp(() => buildErrorResponse(401, 'unauthenticated'));
  const listener = jest.fn();
  apiClient.addErrorListener(listener);
  apiClient.setToken('previous');
  const result = search();
  apiClient.setToken('current');

  await expect(result).rejects.toMatchObject({ status: 401 });
  expect(listener).not.toHaveBeenCalled();
});
