import { DEPENDENCY_NOT_SAVED, getRequiredVehicleId } from '../../sync/editRules.js';

const FIELD_ERROR_CODES = ['plate_taken', 'invalid_request'];
const CONTRACT_ERROR_CODES = ['vehicle_limit_reached', 'tier_required'];

/**
 * Returns the screen on which the cause of a refused `edit` can be removed, or null if there is none.
 * A dependant has the remedy of the vehicle that it waits for.
 *
 * @returns {{ name: 'fix' | 'fixVehicle' | 'viewContract', route: [string, object?] } | null}
 */
export const getRemedy = (edit, refusedEdits) => {
  const { collection, action, record, error } = edit;
  if (CONTRACT_ERROR_CODES.includes(error.code)) return { name: 'viewContract', route: ['Contract'] };
  if (error.code === DEPENDENCY_NOT_SAVED) {
    const vehicleId = getRequiredVehicleId(edit);
    const vehicleEdit = refusedEdits.find(
      (other) => other.collection === 'vehicles' && other.record.id === vehicleId,
    );
    const remedy = vehicleEdit ? getRemedy(vehicleEdit, refusedEdits) : null;
    return remedy?.name === 'fix' ? { ...remedy, name: 'fixVehicle' } : remedy;
  }
  const isVehicleMissing =
    collection === 'trips' && error.code === 'not_found' && error.field === 'vehicle_id';
  if (action !== 'put' || !(isVehicleMissing || FIELD_ERROR_CODES.includes(error.code))) return null;
  if (collection === 'trips') return { name: 'fix', route: ['Check', { draft: record }] };
  if (collection === 'vehicles') {
    return { name: 'fix', route: ['VehicleEdit', { draft: record, focusField: error.field }] };
  }
  if (collection !== 'credentials') return null;
  return { name: 'fix', route: ['CredentialEdit', { vehicleIds: [record.vehicle_id], draft: record }] };
};
