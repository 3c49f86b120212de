import { useCallback, useState } from 'react';
import { useIdSelection } from '../../hooks/useIdSelection.js';

/** The list's multi-select mode. `vehicleIds` leaves out selected vehicles that were deleted meanwhile. */
export const useVehicleSelection = (vehicles) => {
  const [isActive, setIsActive] = useState(false);
  const { selectedIds, toggleId, setSelectedIds } = useIdSelection();

  const start = useCallback(
    (firstVehicleId) => {
      setSelectedIds(new Set(firstVehicleId ? [firstVehicleId] : []));
      setIsActive(true);
    },
    [setSelectedIds],
  );
  const stop = useCallback(() => setIsActive(false), []);
  const vehicleIds = vehicles.map(({ id }) => id).filter((id) => selectedIds.has(id));

  return { isActive, selectedIds, vehicleIds, toggleId, setSelectedIds, start, stop };
};
