import { TOKEN_KEY } from '../../app/store/sessionStorage.js';

/** Android cannot read a larger row back. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;

/**
 * AsyncStorage in memory, with its limits. `rows` is the stored data and `writtenKeys` lists the key of
 * every write and removal. Lists of rows are written one by one, as on iOS, and `beforeWrite` may throw
 * before any of them.
 */
export const createMemoryStorage = (rows = new Map()) => {
  const writeRow = (key, value) => {
    storage.beforeWrite(key);
    storage.writtenKeys.push(key);
    if (value === null) rows.delete(key);
    else rows.set(key, value);
  };
  const readRow = (key) => {
    storage.beforeRead(key);
    const value = rows.get(key) ?? null;
    if (value && Buffer.byteLength(value) > MAX_ROW_BYTES) throw new Error(`Row ${key} is too big to read`);
    return value;
  };
  const requireItems = (list) => {
    if (list.length === 0) throw new Error('AsyncStorage expects a non-empty array');
    return list;
  };

  const storage = {
    rows,
    writtenKeys: [],
    beforeWrite: () => {},
    beforeRead: () => {},
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => readRow(key),
    setItem: async (key, value) => writeRow(key, value),
    removeItem: async (key) => writeRow(key, null),
    multiGet: async (keys) => keys.map((key) => [key, readRow(key)]),
    multiSet: async (pairs) => requireItems(pairs).forEach(([key, value]) => writeRow(key, value)),
    multiRemove: async (keys) => requireItems(keys).forEach((key) => writeRow(key, null)),
  };
  return storage;
};

/** A secure store in memory. With a `token`, the app starts signed in. */
export const createMemorySecureStore = ({ token } = {}) => {
  const items = new Map(token ? [[TOKEN_KEY, token]] : []);
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
};
