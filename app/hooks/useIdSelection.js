import { useCallback, useState } from 'react';

/** State for a list with checkboxes: `{ selectedIds: Set, toggleId(id), setSelectedIds(set) }`. */
export const useIdSelection = (initialIds = []) => {
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialIds));
  const toggleId = useCallback(
    (id) =>
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(id)) nextIds.add(id);
        return nextIds;
      }),
    [],
  );
  return { selectedIds, toggleId, setSelectedIds };
};
