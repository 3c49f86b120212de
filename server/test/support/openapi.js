import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';
import { parse } from 'yaml';
import { OPENAPI_PATH } from '../../src/http/validation.js';

const openapiDocument = parse(readFileSync(OPENAPI_PATH, 'utf8'));

/** Every operation of openapi.yaml, as `{ method, path, pathPattern, ...operation }`. */
export const OPERATIONS = Object.entries(openapiDocument.paths).flatMap(([path, pathItem]) =>
  ['get', 'put', 'post', 'delete']
    .filter((method) => pathItem[method])
    .map((method) => {
      const pathPattern = new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`);
      return { method, path, pathPattern, ...pathItem[method] };
    }),
);

const ajv = addFormats(new Ajv({ strict: false })).addSchema(openapiDocument, 'openapi');

function getSchemaReference(method, path, status) {
  if (status !== 200) return '#/components/schemas/Error';
  const operation = OPERATIONS.find((entry) => entry.method === method && entry.pathPattern.test(path));
  const { $ref, content } = operation.responses[200];
  return $ref ? `${$ref}/content/application~1json/schema` : content['application/json'].schema.$ref;
}

/** Fails unless a JSON response has the shape that openapi.yaml gives for it. */
export function assertMatchesOpenapi({ method, path, status, body }) {
  const validate = ajv.getSchema(`openapi${getSchemaReference(method, path.split('?')[0], status)}`);
  if (!validate(body))
    assert.fail(`${method} ${path} answered ${status}: ${ajv.errorsText(validate.errors)}`);
}
