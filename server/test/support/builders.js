import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../src/auth/passwords.js';
import { createSession } from '../../src/auth/sessions.js';
import { createUser } from '../../src/auth/users.js';
import { getUtcDate } from '../../src/contracts/access.js';
import { insertRow } from '../../src/database/insertRow.js';

// Each create function inserts one record with defaults for the fields left out, and returns the row.

export const TEST_PASSWORD = 'zoneahead-test';
let passwordHashPromise;

const generateSuffix = () => randomUUID().slice(0, 8);
const toJson = (value) => (value ? JSON.stringify(value) : null);

/** Returns a square MultiPolygon whose south-west corner is at `lng`, `lat`. */
export function buildSquareGeometry({ lng = 13, lat = 52, size = 0.1 } = {}) {
  const ring = [
    [lng, lat],
    [lng + size, lat],
    [lng + size, lat + size],
    [lng, lat + size],
    [lng, lat],
  ];
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}

export function buildVehicle(fields = {}) {
  const plate = `T-${generateSuffix().toUpperCase()}`;
  return { plate, class: 'truck', euro_standard: 6, fuel: 'diesel', gross_weight_t: 18, ...fields };
}

export function buildTripStop(fields = {}) {
  const location = { address: 'Berlin', lat: 52.52, lng: 13.4, precision: 'town', radius_m: 5000 };
  return { id: randomUUID(), order: 0, ...location, zone_ids: [], ...fields };
}

export function createZone(pool, fields = {}) {
  return insertRow(pool, 'zones', {
    slug: `zone-${generateSuffix()}`,
    name: 'Test zone',
    country: 'DE',
    type: 'city',
    authority: 'Test authority',
    geometry: buildSquareGeometry(),
    ...fields,
    credential_vehicle_filters: toJson(fields.credential_vehicle_filters),
  });
}

/** By default, a ban on all classes for tomorrow (UTC). Requires `zone_id`. */
export function createNotice(pool, fields) {
  return insertRow(pool, 'notices', {
    effective_date: getUtcDate(Date.now(), 1),
    kind: 'temporary_ban',
    severity: 'ban',
    summary: 'Driving ban because of high particulate levels.',
    source_authority: 'Test authority',
    ...fields,
    vehicle_filters: toJson(fields.vehicle_filters),
  });
}

/** Requires `org_id`. */
export function createVehicle(pool, fields) {
  return insertRow(pool, 'vehicles', buildVehicle(fields));
}

/** Requires `org_id` and `vehicle_id`. */
export function createCredential(pool, fields) {
  return insertRow(pool, 'credentials', { kind: 'badge', valid_from: '2020-01-01', ...fields });
}

/** Requires `org_id`. `stops` holds the fields of each stop. */
export async function createTrip(pool, { stops = [{}], ...fields }) {
  const trip = await insertRow(pool, 'trips', {
    name: 'Test trip',
    date: getUtcDate(Date.now(), 1),
    ...fields,
  });
  for (const [order, stop] of stops.entries()) {
    await insertRow(pool, 'trip_stops', buildTripStop({ trip_id: trip.id, order, ...stop }));
  }
  return trip;
}

/** Requires `user_id` and `zone_id`. */
export function createWatchedZone(pool, fields) {
  return insertRow(pool, 'watched_zones', fields);
}

/** By default, an active Fleet contract with a year to run. */
export function createOrganisation(pool, fields = {}) {
  return insertRow(pool, 'organisations', {
    name: 'Example Haulage',
    tier: 'fleet',
    contract_status: 'active',
    contract_ends: getUtcDate(Date.now(), 365),
    past_due_since: fields.contract_status === 'past_due' ? getUtcDate(Date.now(), -2) : null,
    ...fields,
  });
}

/**
 * Creates a signed-in member of the organisation `orgId`, or of a new one with `tier`, `status` and
 * the columns in `organisation`. `vehicles` holds the fields of each vehicle to add.
 */
export async function createAccount({
  pool,
  tier = 'fleet',
  status = 'active',
  role = 'manager',
  orgId: existingOrgId,
  organisation,
  email = `${role}-${generateSuffix()}@example.com`,
  settings,
  vehicles = [],
}) {
  const orgId =
    existingOrgId ?? (await createOrganisation(pool, { tier, contract_status: status, ...organisation })).id;
  passwordHashPromise ??= hashPassword(TEST_PASSWORD);
  const columns = { email, password_hash: await passwordHashPromise, email_verified_at: new Date() };
  const { id: userId } = await createUser(pool, columns, settings);
  const member = await insertRow(pool, 'members', { org_id: orgId, user_id: userId, role, status: 'active' });
  const vehicleRows = [];
  for (const fields of vehicles) {
    vehicleRows.push(await createVehicle(pool, { org_id: orgId, created_by: userId, ...fields }));
  }
  const token = await createSession(pool, userId);
  return { email, password: TEST_PASSWORD, token, orgId, userId, memberId: member.id, vehicles: vehicleRows };
}
