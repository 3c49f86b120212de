import { useMemo } from 'react';
import { sortVehiclesByPlate } from '../domain/plate.js';
import { useRecords } from './useRecords.js';

/** Returns the fleet in the order of its plates. */
export const useSortedVehicles = () => {
  const vehicles = useRecords('vehicles');
  return useMemo(() => sortVehiclesByPlate(vehicles), [vehicles]);
};
