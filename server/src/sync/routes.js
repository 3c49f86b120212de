import { Router } from 'express';
import { describeContract } from '../contracts/describeContract.js';
import { requirePermission } from '../contracts/permissions.js';
import { COLLECTIONS } from './collections.js';
import { createPageReader } from './readPage.js';

/** The records are JSON text already, so they are spliced into the body instead of being parsed. */
function serializePage(page, contract) {
  const envelope = JSON.stringify({
    scope_key: page.scopeKey,
    is_full: page.isFull,
    server_time: new Date(),
    next_cursor: page.nextCursor ?? null,
    next_page_token: page.nextPageToken ?? null,
    contract,
    deleted: page.deleted,
  });
  const collections = Object.keys(COLLECTIONS).map(
    (name) => `"${name}":[${page.recordTexts[name]?.join() ?? ''}]`,
  );
  return `${envelope.slice(0, -1)},${collections.join()}}`;
}

/** `GET /sync`. */
export function createSyncRouter(context) {
  const readPage = createPageReader(context);
  return Router().get('/sync', requirePermission('readZones'), async ({ account, query }, response) => {
    const page = await readPage(account, query);
    response.type('json').send(serializePage(page, describeContract(account, context.config)));
  });
}
