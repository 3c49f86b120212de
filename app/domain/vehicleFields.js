// The rules of a vehicle's fields, shared by the form and the import. server/openapi.yaml enforces the same.
import { isValidPlate, normalizePlate } from './plate.js';
import { isZeroEmission } from './vehicleFilters.js';

/** @typedef {{ value: unknown, error?: undefined } | { error: string }} ParseResult */

export const VEHICLE_CLASSES = ['truck', 'bus', 'coach', 'van', 'car'];
export const FUELS = ['diesel', 'petrol', 'electric', 'hybrid', 'gas', 'hydrogen'];
export const ENGINE_FUELS = ['diesel', 'petrol'];
export const EURO_STANDARDS = [0, 1, 2, 3, 4, 5, 6, 7];
const MIN_REGISTRATION_DATE = '1900-01-01';

/** The fields that a user edits, in the order of the export's columns. */
export const VEHICLE_FIELDS = [
  'plate',
  'class',
  'euro_standard',
  'fuel',
  'gross_weight_t',
  'first_registered_on',
  'plate_country',
  'engine_fuel',
];
export const REQUIRED_VEHICLE_FIELDS = ['plate', 'class', 'euro_standard', 'fuel', 'gross_weight_t'];

/** @returns {ParseResult} the normalised plate, or `plate_invalid` */
export const parsePlate = (text) => {
  const plate = normalizePlate(text);
  return isValidPlate(plate) ? { value: plate } : { error: 'plate_invalid' };
};

/** Whether `date` can be a first registration: not in the future, and not before motor vehicles. */
export const isValidRegistrationDate = (date, today) => MIN_REGISTRATION_DATE <= date && date <= today;

/**
 * Applies the rules that depend on `fuel`: a zero-emission vehicle needs no Euro standard and stores 0,
 * and only a hybrid has an `engine_fuel`.
 */
export const applyFuelRules = (vehicle) => ({
  ...vehicle,
  ...(isZeroEmission(vehicle) && { euro_standard: vehicle.euro_standard ?? 0 }),
  ...(vehicle.engine_fuel && vehicle.fuel !== 'hybrid' && { engine_fuel: null }),
});

/** Returns how many vehicles may still be added. `vehicleLimit` is null for a tier without a limit. */
export const getFreeSlotCount = (vehicleCount, vehicleLimit) =>
  vehicleLimit === null ? Infinity : Math.max(0, vehicleLimit - vehicleCount);
