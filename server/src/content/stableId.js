import { createHash } from 'node:crypto';

/** Returns a name-based UUID (version 8), so that a record keeps its id across loads and databases. */
export function createStableId(...nameParts) {
  const hex = createHash('sha256').update(nameParts.join('/')).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

export const getZoneId = (slug) => createStableId('zone', slug);
