import { HttpError } from '../http/HttpError.js';
import { COLLECTIONS } from '../sync/collections.js';
import { createRecordRouter } from '../sync/createRecordRouter.js';
import { tombstoneRow, upsertRow } from '../sync/edits.js';
import { findVehicle } from '../vehicles/findVehicle.js';

async function saveCredential(edit) {
  const { body } = edit;
  const vehicle = await findVehicle(edit, body.vehicle_id);
  if (!vehicle || vehicle.deleted_at) throw new HttpError('not_found', { field: 'vehicle_id' });
  await upsertRow(edit, {
    vehicle_id: vehicle.id,
    zone_id: body.zone_id,
    scheme_id: body.scheme_id,
    kind: body.kind,
    label: body.label ?? '',
    valid_from: body.valid_from,
    valid_to: body.valid_to,
    deleted_at: null,
  });
}

/** `PUT` and `DELETE /credentials/:id`. */
export function createCredentialRouter(context) {
  return createRecordRouter(context, {
    path: '/credentials',
    collection: COLLECTIONS.credentials,
    permission: 'editVehicles',
    save: saveCredential,
    remove: tombstoneRow,
  });
}
