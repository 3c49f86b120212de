import { z } from 'zod';
import { createFieldError } from '../http/HttpError.js';

const timestamp = z.iso.datetime({ precision: 3 }).regex(/^[1-9]/);

// The token is not signed: whatever it holds, a page has only the caller's own records.
const progressSchema = z.object({
  scopeKey: z.string(),
  isFull: z.boolean(),
  deletedAfter: timestamp,
  position: z.object({ changedAt: timestamp, key: z.string().regex(/^[^\0]+$/) }),
});

/** Encodes how far a sync has come. */
export function encodePageToken(progress) {
  return Buffer.from(JSON.stringify(progress)).toString('base64url');
}

/** The inverse of `encodePageToken`. Throws `invalid_request` for anything else. */
export function decodePageToken(token) {
  try {
    return progressSchema.parse(JSON.parse(Buffer.from(token, 'base64url').toString()));
  } catch {
    throw createFieldError('page_token', 'must be the next_page_token of a previous page');
  }
}
