import { addChecksum, parseWithChecksum } from './checksum.js';
import {
  listKeys,
  MAX_ROW_LENGTH,
  packItems,
  readRows,
  removeRows,
  removeRowsByPrefix,
  writeRows,
} from './storageRows.js';

/**
 * @typedef {object} Edit
 * @property {number} id Increases in edit order.
 * @property {string} collection
 * @property {'put' | 'delete'} action
 * @property {{ id: string | null, updated_at?: string }} record For a delete, the last version.
 * @property {{ code: string, field: string | null } | null} error Null while the edit is pending.
 */

/** Error code of the entry that stands for a damaged row. Its record has only a null `id`. */
export const UNREADABLE_EDIT = 'edit_unreadable';

/** Unlike the cache, a queue cannot be downloaded again: a new version must migrate this one. */
const QUEUE_PREFIX = 'queue/v1/';
const TARGET_ROW_LENGTH = 32_000;

/** Removes a user's queues, for all organisations. */
export const removeQueues = (storage, userId) => removeRowsByPrefix(storage, `${QUEUE_PREFIX}${userId}/`);

const parseEdits = (key, text) => {
  const edits = parseWithChecksum(text);
  if (edits) return edits;
  const [collection, id] = key.split('/').slice(-2);
  const error = { code: UNREADABLE_EDIT, field: null };
  return [{ id: Number(id), collection, action: 'put', record: { id: null }, error }];
};

/**
 * Stores one owner's edits. Each save adds its own rows and there is no index row, so a damaged
 * row affects no other save. Calls must not overlap.
 *
 * @param {{ storage: object, ownerKey: string }} options
 */
export const createQueueStorage = ({ storage, ownerKey }) => {
  const keyPrefix = `${QUEUE_PREFIX}${ownerKey}/`;
  /** @type {Map<string, Edit[]>} */
  let editsByKey = new Map();
  let lastEditId = 0;

  const listEdits = () => [...editsByKey.values()].flat().sort((a, b) => a.id - b.id);

  /** @returns {Promise<Edit[]>} In edit order. */
  const readEdits = async () => {
    const valuesByKey = await readRows(storage, await listKeys(storage, keyPrefix));
    editsByKey = new Map([...valuesByKey].map(([key, text]) => [key, parseEdits(key, text)]));
    const edits = listEdits();
    lastEditId = edits[edits.length - 1]?.id ?? 0;
    return edits;
  };

  const packNewEdits = (newEdits) => {
    const numberedEdits = newEdits.map((edit, index) => ({ ...edit, id: lastEditId + index + 1 }));
    lastEditId += newEdits.length;
    return packItems(numberedEdits, TARGET_ROW_LENGTH).map(({ items, text }) => {
      if (text.length > MAX_ROW_LENGTH) {
        throw new RangeError(`Edit has length ${text.length}, the limit is ${MAX_ROW_LENGTH}`);
      }
      return { key: `${keyPrefix}${items[0].collection}/${items[0].id}`, edits: items, text };
    });
  };

  /**
   * Changes the queue in one storage write.
   *
   * @param {{ newEdits?: Omit<Edit, 'id'>[], updateEdit: (edit: Edit) => Edit | null }} change
   *   `updateEdit` returns its argument to keep an edit, and null to remove it.
   * @returns {Promise<Edit[]>} In edit order.
   */
  const writeEdits = async ({ newEdits = [], updateEdit }) => {
    const changedRows = packNewEdits(newEdits);
    editsByKey.forEach((storedEdits, key) => {
      const results = storedEdits.map(updateEdit);
      if (results.every((edit, index) => edit === storedEdits[index])) return;
      const edits = results.filter(Boolean);
      changedRows.push({ key, edits, text: JSON.stringify(edits) });
    });

    await writeRows(
      storage,
      changedRows.map(({ key, text }) => [key, addChecksum(text)]),
    );
    changedRows.forEach(({ key, edits }) => editsByKey.set(key, edits));
    return listEdits();
  };

  /** Removes the rows that `writeEdits` has emptied. */
  const removeEmptyRows = async () => {
    const emptyKeys = [...editsByKey.keys()].filter((key) => editsByKey.get(key).length === 0);
    await removeRows(storage, emptyKeys);
    emptyKeys.forEach((key) => editsByKey.delete(key));
  };

  return { readEdits, writeEdits, removeEmptyRows };
};
