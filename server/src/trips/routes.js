import { assertPermission } from '../contracts/permissions.js';
import { createFieldError, HttpError } from '../http/HttpError.js';
import { COLLECTIONS } from '../sync/collections.js';
import { createRecordRouter } from '../sync/createRecordRouter.js';
import { getCreatorId, tombstoneRow, upsertRow } from '../sync/edits.js';
import { findVehicle } from '../vehicles/findVehicle.js';

function authorizeTripEdit(edit) {
  if (getCreatorId(edit) !== edit.account.user_id) assertPermission(edit.account, 'editAllTrips');
}

/** A trip outlives its vehicle, also when it was saved offline after the vehicle's deletion. */
async function resolveVehicleId(edit) {
  if (!edit.body.vehicle_id) return null;
  const vehicle = await findVehicle(edit, edit.body.vehicle_id);
  if (!vehicle) throw new HttpError('not_found', { field: 'vehicle_id' });
  return vehicle.deleted_at ? null : vehicle.id;
}

function toRouteColumns(route) {
  if (route?.points.some(([, lat]) => Math.abs(lat) > 90)) {
    throw createFieldError('route.points', 'must be [lng, lat] pairs with lat from -90 to 90');
  }
  return {
    route_name: route?.name,
    route_points: route && JSON.stringify(route.points),
    route_radius_m: route?.radius_m,
    route_zone_ids: route?.zone_ids ?? [],
  };
}

function deleteStops({ client, id }) {
  return client.query('DELETE FROM trip_stops WHERE trip_id = $1', [id]);
}

async function saveTrip(edit) {
  const { client, id, body } = edit;
  await upsertRow(edit, {
    name: body.name,
    date: body.date,
    vehicle_id: await resolveVehicleId(edit),
    ...toRouteColumns(body.route),
    created_by: getCreatorId(edit),
    deleted_at: null,
  });
  await deleteStops(edit);
  for (const stop of body.stops) {
    await client.query(
      `INSERT INTO trip_stops (trip_id, id, "order", address, lat, lng, precision, radius_m, zone_ids)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
      [
        id,
        stop.id,
        stop.order,
        stop.address,
        stop.lat,
        stop.lng,
        stop.precision,
        stop.radius_m,
        stop.zone_ids,
      ],
    );
  }
}

async function removeTrip(edit) {
  await tombstoneRow(edit);
  await deleteStops(edit);
}

/** `PUT` and `DELETE /trips/:id`. */
export function createTripRouter(context) {
  return createRecordRouter(context, {
    path: '/trips',
    collection: COLLECTIONS.trips,
    permission: 'editOwnTrips',
    authorize: authorizeTripEdit,
    save: saveTrip,
    remove: removeTrip,
  });
}
