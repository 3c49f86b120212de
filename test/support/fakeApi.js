import { AxiosError } from 'axios';

import { buildContract } from './builders.js';
import { createFakeDatabase } from './fakeDatabase.js';

export const FAKE_TOKEN = 'fake-session-token';

const WRITE_PATH = /^\/(?:me\/(settings)|(vehicles|credentials|trips|watched-zones|alert-reads)\/(.+))$/;

/** Builds an error response, for a handler to return. */
export const buildErrorResponse = (status, code, field) => ({
  status,
  data: { error: { code, message: code, field } },
});

/**
 * The API in memory, as an axios adapter. It stores writes by edit time and keeps plates unique; it checks
 * no password, role or tier. The tests under test/integration and e2e use the real server.
 *
 * @param {{ contract?: object, records?: Record<string, object[]>, pageSize?: number }} [options]
 *   `records` is by collection.
 */
export const createFakeApi = ({ contract = buildContract(), records = {}, pageSize = Infinity } = {}) => {
  const database = createFakeDatabase({ userId: contract.user_id, pageSize });
  Object.entries(records).forEach(([collection, list]) => database.putRecords(collection, list));
  const state = { contract, isOffline: false, writeError: null };
  const requests = [];

  const getSyncPage = ({ params }) => {
    const { access, user_id, org_id, role, tier } = state.contract;
    if (access === 'locked') return buildErrorResponse(403, 'contract_locked');
    const page = database.getPage(params, [user_id, org_id, role, tier].join());
    return { data: { ...page, server_time: new Date().toISOString(), contract: state.contract } };
  };

  const writeRecord = ({ method, url, params, body }) => {
    const [, settings, path, id = contract.user_id] = url.match(WRITE_PATH);
    const collection = settings ?? path.replace('-', '_');
    if (state.writeError) {
      return buildErrorResponse(state.writeError.status, state.writeError.code, state.writeError.field);
    }
    const hasSamePlate = (vehicle) => vehicle.id !== id && vehicle.plate === body.plate;
    if (collection === 'vehicles' && body && database.getRecords(collection).some(hasSamePlate)) {
      return buildErrorResponse(409, 'plate_taken', 'plate');
    }
    if ((body ?? params).updated_at > (database.getRecord(collection, id)?.updated_at ?? '')) {
      if (method === 'PUT') database.putRecords(collection, [body]);
      else database.deleteRecords(collection, [id]);
    }
    return { data: { record: database.getRecord(collection, id) } };
  };

  const issueToken = () => ({ data: { token: FAKE_TOKEN } });
  const acknowledge = () => ({ data: { ok: true } });
  const handlers = {
    'GET /me/contract': () => ({ data: state.contract }),
    'GET /sync': getSyncPage,
    'POST /auth/password': issueToken,
    'POST /auth/magic/verify': issueToken,
    'POST /invites/accept': issueToken,
    'POST /auth/magic': acknowledge,
    'POST /auth/sign-out': acknowledge,
    'PUT /me/password': acknowledge,
    'POST /account/delete': acknowledge,
  };
  const overrides = {};

  const respond = (request) => {
    const handler = handlers[`${request.method} ${request.url}`];
    if (handler) return handler(request);
    return WRITE_PATH.test(request.url) ? writeRecord(request) : buildErrorResponse(404, 'not_found');
  };

  const adapter = async (config) => {
    if (state.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { url, params = {}, data: bodyText, headers } = config;
    const method = config.method.toUpperCase();
    const request = { method, url, params, headers, body: bodyText && JSON.parse(bodyText) };
    requests.push(request);
    const override = overrides[`${method} ${url}`] ?? overrides['*'];
    const { status = 200, data } = await (override
      ? override(request, () => respond(request))
      : respond(request));
    const response = {
      status,
      config,
      headers: {},
      data: typeof data === 'string' ? data : JSON.stringify(data),
    };
    if (status >= 300)
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };

  return {
    ...database,
    adapter,
    /** Every request that arrived, as `{ method, url, params, headers, body }`. */
    requests,
    setOffline: (isOffline) => Object.assign(state, { isOffline }),
    setContract: (newContract) => Object.assign(state, { contract: newContract }),
    /** @param {{ status: number, code: string, field?: string } | null} writeError */
    refuseWrites: (writeError) => Object.assign(state, { writeError }),
    /**
     * Overrides one route, such as `POST /invites`, or all with `*`. A null handler restores it.
     * @param {((request: object, respond: () => object) => { status?: number, data: unknown }) | null} handler
     */
    handle: (route, handler) => Object.assign(overrides, { [route]: handler }),
  };
};
