/**
 * Android cannot read back a row above 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8,
 * so a row of this length stays under 1.2 MB.
 */
export const MAX_ROW_LENGTH = 400_000;

/** AsyncStorage's multiGet is quadratic in the number of keys. */
const READ_BATCH_SIZE = 200;

/** Lists the keys of `storage` that start with `prefix`. */
export const listKeys = async (storage, prefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** @returns {Promise<Map<string, string | null>>} Values by key; null for a missing row. */
export const readRows = async (storage, keys) => {
  const valuesByKey = new Map();
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    const rows = await storage.multiGet(keys.slice(start, start + READ_BATCH_SIZE));
    rows.forEach(([key, value]) => valuesByKey.set(key, value));
  }
  return valuesByKey;
};

/** Writes `[key, value]` pairs. AsyncStorage rejects an empty list. */
export const writeRows = async (storage, rows) => {
  if (rows.length > 0) await storage.multiSet(rows);
};

/** Removes rows. AsyncStorage rejects an empty list. */
export const removeRows = async (storage, keys) => {
  if (keys.length > 0) await storage.multiRemove(keys);
};

/** Removes every row whose key starts with `prefix`. */
export const removeRowsByPrefix = async (storage, prefix) =>
  removeRows(storage, await listKeys(storage, prefix));

/** Parses a stored value; null if it is missing or is not JSON. */
export const parseRow = (text) => {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
};

/**
 * Serialises `items` into JSON arrays of about `targetLength` characters at most. An item that
 * is longer than that gets an array of its own.
 *
 * @returns {{ items: object[], text: string }[]}
 */
export const packItems = (items, targetLength) => {
  const groups = [];
  let group = null;
  for (const item of items) {
    const text = JSON.stringify(item);
    if (!group || group.length + text.length > targetLength) {
      group = { items: [], texts: [], length: 0 };
      groups.push(group);
    }
    group.items.push(item);
    group.texts.push(text);
    group.length += text.length + 1;
  }
  return groups.map((packed) => ({ items: packed.items, text: `[${packed.texts.join(',')}]` }));
};
