import { getVehicleLimit } from '../contracts/access.js';
import { createFieldError, HttpError } from '../http/HttpError.js';
import { COLLECTIONS } from '../sync/collections.js';
import { createRecordRouter } from '../sync/createRecordRouter.js';
import { getCreatorId, isStored, tombstoneRow, upsertRow } from '../sync/edits.js';

/** The sync clock's lock is held, so concurrent requests cannot all pass the count. */
async function assertBelowVehicleLimit({ client, account }) {
  const limit = getVehicleLimit(account.tier);
  if (limit === null) return;
  const { rows } = await client.query(
    'SELECT count(*) FROM vehicles WHERE org_id = $1 AND deleted_at IS NULL',
    [account.org_id],
  );
  if (rows[0].count >= limit) throw new HttpError('vehicle_limit_reached');
}

async function saveVehicle(edit) {
  const { body } = edit;
  // Another spelling of the same plate would pass the unique index.
  if (body.plate !== body.plate.normalize('NFKC').toUpperCase()) {
    throw createFieldError('plate', 'must be upper case and in Unicode form NFKC');
  }
  if (!isStored(edit)) await assertBelowVehicleLimit(edit);
  await upsertRow(edit, {
    plate: body.plate,
    plate_country: body.plate_country,
    class: body.class,
    euro_standard: body.euro_standard,
    fuel: body.fuel,
    engine_fuel: body.fuel === 'hybrid' ? body.engine_fuel : null,
    gross_weight_t: body.gross_weight_t,
    first_registered_on: body.first_registered_on,
    created_by: getCreatorId(edit),
    deleted_at: null,
  });
}

/** The dependants keep their updated_at, so that this does not supersede an unsent edit to them. */
async function removeVehicle(edit) {
  const { client, id } = edit;
  await tombstoneRow(edit);
  await client.query(
    'UPDATE credentials SET deleted_at = now() WHERE vehicle_id = $1 AND deleted_at IS NULL',
    [id],
  );
  await client.query('UPDATE trips SET vehicle_id = NULL WHERE vehicle_id = $1', [id]);
  await client.query('UPDATE user_settings SET selected_vehicle_id = NULL WHERE selected_vehicle_id = $1', [
    id,
  ]);
}

/** `PUT` and `DELETE /vehicles/:id`. */
export function createVehicleRouter(context) {
  return createRecordRouter(context, {
    path: '/vehicles',
    collection: COLLECTIONS.vehicles,
    permission: 'editVehicles',
    save: saveVehicle,
    remove: removeVehicle,
  });
}
