/** iOS opens four connections to a host. A request that waited for one would use up its timeout. */
const MAX_CONCURRENT_WRITES = 4;

/** Whether the outcome of another record's edit can depend on `edit`, or `edit` needs the whole bandwidth. */
const isExclusive = ({ collection, action, record }, getStoredVehicle) => {
  // A trip with a route is large enough to time out on a shared slow link.
  if (collection === 'trips') return true;
  if (collection !== 'vehicles') return false;
  // A deletion or a new plate frees a plate or a slot that a later edit may take.
  const storedVehicle = getStoredVehicle(record.id);
  return action === 'delete' || (Boolean(storedVehicle) && storedVehicle.plate !== record.plate);
};

const mustFollow = ({ collection, record }, earlierEdit) =>
  collection !== earlierEdit.collection ||
  record.id === earlierEdit.record.id ||
  (collection === 'vehicles' && record.plate === earlierEdit.record.plate);

/**
 * Returns the edits from `startIndex` on that can be sent at the same time; at least one.
 *
 * @param {import('./queueStorage.js').Edit[]} edits In sending order.
 * @param {number} startIndex
 * @param {(id: string) => object | null | undefined} getStoredVehicle The server's last known version.
 */
export const getConcurrentEdits = (edits, startIndex, getStoredVehicle) => {
  const candidates = edits.slice(startIndex, startIndex + MAX_CONCURRENT_WRITES);
  const conflictIndex = candidates.findIndex(
    (edit, index) =>
      isExclusive(edit, getStoredVehicle) ||
      candidates.slice(0, index).some((earlierEdit) => mustFollow(edit, earlierEdit)),
  );
  return conflictIndex === -1 ? candidates : candidates.slice(0, Math.max(conflictIndex, 1));
};
