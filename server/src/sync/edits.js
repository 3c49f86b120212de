import { describeRow } from '../database/insertRow.js';
import { withSyncTransaction } from '../database/transactions.js';
import { HttpError } from '../http/HttpError.js';
import { readRecord } from './readRecords.js';

/**
 * @typedef {object} Edit
 * @property {import('pg').PoolClient} client Holds the sync clock's lock.
 * @property {object} collection An entry of COLLECTIONS.
 * @property {object} account
 * @property {string} id
 * @property {object} [body]
 * @property {object} [stored] The current row, which may be a tombstone.
 * @property {string} updatedAt The edit time to store.
 */

/** An organisation's record has a global id; a user's is keyed by the user and a zone or notice. */
function getPrimaryKey({ collection, account, id }) {
  const ownerKey = collection.ownerColumn === 'user_id' ? { user_id: account.user_id } : {};
  return { ...ownerKey, [collection.idColumn]: id };
}

async function findStoredRow(edit) {
  const { columns, values } = describeRow(getPrimaryKey(edit));
  const condition = columns.map((column, index) => `${column} = $${index + 1}`).join(' AND ');
  const { rows } = await edit.client.query(
    `SELECT * FROM ${edit.collection.table} WHERE ${condition}`,
    values,
  );
  const [stored] = rows;
  if (stored?.org_id && stored.org_id !== edit.account.org_id)
    throw new HttpError('not_found', { field: 'id' });
  return stored;
}

/** Tells whether the record of `edit` exists and is not deleted. */
export function isStored({ stored }) {
  return Boolean(stored) && !stored.deleted_at;
}

/** Inserts or updates the row of `edit` with `fields`, its owner and its edit time. */
export async function upsertRow(edit, fields) {
  const { table, ownerColumn } = edit.collection;
  const primaryKey = getPrimaryKey(edit);
  const row = {
    ...primaryKey,
    [ownerColumn]: edit.account[ownerColumn],
    updated_at: edit.updatedAt,
    ...fields,
  };
  const { columns, insertClause, values } = describeRow(row);
  await edit.client.query(
    `INSERT INTO ${table} ${insertClause} ON CONFLICT (${Object.keys(primaryKey).join()})
     DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    values,
  );
}

/** Turns the organisation's record of `edit` into a tombstone, if there is one. */
export async function tombstoneRow({ client, collection, id, updatedAt }) {
  await client.query(`UPDATE ${collection.table} SET deleted_at = now(), updated_at = $2 WHERE id = $1`, [
    id,
    updatedAt,
  ]);
}

/** The user who first saved the record stays its creator. */
export function getCreatorId({ stored, account }) {
  return stored ? stored.created_by : account.user_id;
}

/**
 * Returns the handler of a PUT or DELETE under last write wins. `write(edit)` runs only for an edit
 * that is later than the stored version. Either way the answer is the stored record, so a retry is harmless.
 * @param {{ collection: object, write: (edit: Edit) => Promise<void>, authorize?: (edit: Edit) => void }} options
 */
export function createEditHandler({ pool, rateLimits }, { collection, write, authorize }) {
  return async ({ account, method, params, query, body }, response) => {
    await rateLimits.writesPerUser.consume(account.user_id);
    const id = params.id ?? account.user_id;
    const editTime = Date.parse((method === 'DELETE' ? query : body).updated_at);
    const record = await withSyncTransaction(pool, async (client) => {
      const edit = { client, collection, account, id, body };
      edit.stored = await findStoredRow(edit);
      authorize?.(edit);
      const storedTime = edit.stored ? Date.parse(edit.stored.updated_at) : -Infinity;
      if (editTime > storedTime) {
        // Capped, so that a device whose clock is ahead cannot lock others out of the record.
        // Always later than the stored version, so that the row changes and is synced.
        edit.updatedAt = new Date(Math.max(Math.min(editTime, Date.now()), storedTime + 1)).toISOString();
        await write(edit);
      }
      return readRecord(client, collection, account, id);
    });
    response.json({ record });
  };
}
