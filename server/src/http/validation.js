import { fileURLToPath } from 'node:url';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { createFieldError } from './HttpError.js';

export const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

// No schema has text below `stops.0.address`; anything deeper is ignored and never stored.
const MAX_TEXT_DEPTH = 3;

function assertNoNulCharacter(value, path = []) {
  if (typeof value === 'string' && value.includes('\0')) {
    throw createFieldError(path.join('.'), 'must not contain U+0000');
  }
  if (value && typeof value === 'object' && path.length < MAX_TEXT_DEPTH) {
    Object.entries(value).forEach(([key, child]) => assertNoNulCharacter(child, [...path, key]));
  }
}

/** PostgreSQL cannot store U+0000, although it is a valid JSON string. */
function rejectNulCharacters(request, response, next) {
  assertNoNulCharacter(request.query);
  assertNoNulCharacter(request.body);
  next();
}

/** Returns the middleware that parses the body and validates the request against openapi.yaml. */
export function createValidation() {
  return [
    express.json({ limit: '512kb' }),
    ...OpenApiValidator.middleware({
      apiSpec: OPENAPI_PATH,
      // The tests check the file itself; here it would only delay the first request.
      validateApiSpec: false,
      // Mail systems append tracking parameters to links.
      validateRequests: { allowUnknownQueryParameters: true },
      validateSecurity: false,
      fileUploader: false,
      // The default mode accepts 2027-02-30.
      ajvFormats: { mode: 'full' },
    }),
    rejectNulCharacters,
  ];
}
