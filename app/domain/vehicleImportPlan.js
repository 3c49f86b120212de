import { getFreeSlotCount, VEHICLE_FIELDS } from './vehicleFields.js';

const EMPTY_OPTIONAL_FIELDS = { first_registered_on: null, plate_country: null, engine_fuel: null };

const SKIP_CODES = ['trailer_skipped', 'plate_repeated'];

/**
 * Decides what an import does with each parsed row. New vehicles take the tier's free slots in file order.
 * @returns {{ rows: object[], records: object[], counts: Record<string, number> }} Each row gains
 *   `action` (create, update, unchanged, skipped, invalid or over_limit) and, for an update,
 *   `changedFields`. `records` are the vehicles to save; a new one has no `id` yet.
 */
export const planVehicleImport = ({ rows, fleet, vehicleLimit }) => {
  const vehiclesByPlate = new Map(fleet.map((vehicle) => [vehicle.plate, vehicle]));
  const freeSlotCount = getFreeSlotCount(fleet.length, vehicleLimit);
  const counts = { create: 0, update: 0, unchanged: 0, skipped: 0, invalid: 0, over_limit: 0 };

  const planRow = ({ vehicle, errors }) => {
    if (!vehicle)
      return { action: errors.every(({ code }) => SKIP_CODES.includes(code)) ? 'skipped' : 'invalid' };
    const knownVehicle = vehiclesByPlate.get(vehicle.plate);
    if (!knownVehicle) {
      if (counts.create === freeSlotCount) return { action: 'over_limit' };
      return { action: 'create', record: { ...EMPTY_OPTIONAL_FIELDS, ...vehicle } };
    }
    const record = { ...knownVehicle, ...vehicle };
    const changedFields = VEHICLE_FIELDS.filter(
      (field) => (record[field] ?? null) !== (knownVehicle[field] ?? null),
    );
    return changedFields.length > 0 ? { action: 'update', record, changedFields } : { action: 'unchanged' };
  };

  const plannedRows = rows.map((row) => {
    const plannedRow = { ...row, ...planRow(row) };
    counts[plannedRow.action] += 1;
    return plannedRow;
  });
  return { rows: plannedRows, records: plannedRows.flatMap(({ record }) => record ?? []), counts };
};
