import { applyFuelRules, parsePlate, VEHICLE_FIELDS } from '../../domain/vehicleFields.js';
import { isZeroEmission } from '../../domain/vehicleFilters.js';
import { parseWeight, toKilograms } from '../../domain/weight.js';

/** Returns the form's values for `vehicle`, which is null for a new one. The weight is shown unrounded. */
export const toFormValues = (vehicle, { weightUnit, decimalSeparator }) => {
  const values = Object.fromEntries(VEHICLE_FIELDS.map((field) => [field, vehicle?.[field] ?? null]));
  if (!vehicle) return { ...values, plate: '', class: 'truck', gross_weight_t: '' };

  const weight = weightUnit === 'kg' ? toKilograms(vehicle.gross_weight_t) : vehicle.gross_weight_t;
  return {
    ...values,
    // The 0 of a zero-emission vehicle is a placeholder: choosing another fuel asks for the real standard.
    euro_standard: isZeroEmission(vehicle) && vehicle.euro_standard === 0 ? null : vehicle.euro_standard,
    gross_weight_t: String(weight).replace('.', decimalSeparator),
  };
};

/** Returns the vehicle fields of validated form `values`. */
export const toVehicleFields = (values, weightUnit) =>
  applyFuelRules({
    ...values,
    plate: parsePlate(values.plate).value,
    gross_weight_t: parseWeight(values.gross_weight_t, weightUnit).value,
  });
