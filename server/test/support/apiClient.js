import supertest from 'supertest';
import { assertMatchesOpenapi } from './openapi.js';

/**
 * Creates `{ get, put, post, delete }`, each `(path, body?, headers?)`, signed in with `token` if given.
 * They resolve with supertest's response, whose JSON body has been validated against openapi.yaml.
 */
export function createApiClient(url, token) {
  const createMethod =
    (method) =>
    async (path, body, headers = {}) => {
      const request = supertest(url)[method](path).set(headers);
      if (token) request.auth(token, { type: 'bearer' });
      const response = await request.send(body);
      if (response.type === 'application/json') {
        assertMatchesOpenapi({ method, path, status: response.status, body: response.body });
      }
      return response;
    };
  return Object.fromEntries(['get', 'put', 'post', 'delete'].map((method) => [method, createMethod(method)]));
}
