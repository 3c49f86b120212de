import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** AsyncStorage over IndexedDB. Its own browser version uses localStorage, which real outlines outgrow. */
export const storage = {
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys(),
  multiGet: async (rowKeys) =>
    (await getMany(rowKeys)).map((value, index) => [rowKeys[index], value ?? null]),
  multiSet: (rows) => setMany(rows),
  multiRemove: (rowKeys) => delMany(rowKeys),
};
