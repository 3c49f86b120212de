import assert from 'node:assert/strict';
import { buildTripStop, buildVehicle } from './builders.js';

/** Returns the ISO time `minuteOffset` minutes from now. */
export const getTime = (minuteOffset = 0) => new Date(Date.now() + minuteOffset * 60_000).toISOString();

// The bodies of writes. The default edit time is later than any stored version; the server caps it.

export const buildVehicleBody = (fields) => buildVehicle({ updated_at: getTime(1), ...fields });

export function buildCredentialBody(fields) {
  return { kind: 'badge', label: 'Green badge', valid_from: '2026-01-01', updated_at: getTime(1), ...fields };
}

export function buildTripBody(fields) {
  return {
    name: 'Delivery',
    date: '2027-03-01',
    stops: [buildTripStop()],
    updated_at: getTime(1),
    ...fields,
  };
}

/** Deletes the synced record at `path`. */
export const deleteRecord = (api, path, updatedAt = getTime(1)) =>
  api.delete(`${path}?updated_at=${updatedAt}`);

/** Returns the path of the sync that follows `page`; without a page, of a full sync. */
export function getNextSyncPath(page) {
  if (!page) return '/sync';
  if (page.next_page_token) return `/sync?page_token=${page.next_page_token}`;
  return `/sync?since=${page.next_cursor}&scope_key=${page.scope_key}`;
}

/** Returns the page that follows `previousPage`; without one, the first page of a full sync. */
export async function getSyncPage(api, previousPage) {
  const { status, body } = await api.get(getNextSyncPath(previousPage));
  assert.equal(status, 200, JSON.stringify(body.error));
  return body;
}

/** Returns all pages that follow `previousPage`, up to the one with a cursor. */
export async function getSyncPages(api, previousPage) {
  const pages = [await getSyncPage(api, previousPage)];
  while (pages.at(-1).next_page_token) pages.push(await getSyncPage(api, pages.at(-1)));
  return pages;
}

/** Applies `pages` in order, as a device does, and returns the records of `collection` by id. */
export function applyPages(pages, collection) {
  const records = new Map();
  for (const page of pages) {
    page[collection].forEach((record) => records.set(record.id, record));
    page.deleted[collection]?.forEach((id) => records.delete(id));
  }
  return records;
}

/** Asserts that `response` is the error `code` with `status`, naming `field` if given. */
export function assertError(response, status, code, field) {
  const { error } = response.body;
  assert.deepEqual(
    { status: response.status, code: error?.code, field: field && error?.field },
    { status, code, field },
  );
}

/** Returns the one-time code in a mailed message. */
export const getMailedCode = (message) => /code=([\w-]+)/.exec(message.text)[1];
