import { useMemo } from 'react';

import { useRuntime } from '../context/RuntimeContext.jsx';
import { selectSettings } from '../store/selectors.js';
import { useDataStore } from './useDataStore.js';

const selectChosenVehicle = (state) =>
  state.recordsById.vehicles.get(selectSettings(state).selected_vehicle_id) ?? null;

/** Returns the user's chosen vehicle, which is one of their settings, or null. */
export const useSelectedVehicle = () => {
  const { updateSettings } = useRuntime();
  const vehicle = useDataStore(selectChosenVehicle);
  return useMemo(
    () => ({ vehicle, selectVehicle: (id) => updateSettings({ selected_vehicle_id: id }) }),
    [vehicle, updateSettings],
  );
};
