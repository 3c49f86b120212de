import { getUtcDate } from '../../server/src/contracts/access.js';
import { createCredential, createVehicle } from '../../server/test/support/builders.js';

// A credential is its scheme's id, or [id, days until it expires].
const BADGE = 'de-green-badge';
const CRITAIR = 'fr-critair';

// Plate, plate country, class, Euro standard, fuel, weight in t, first registration, credentials.
const VEHICLE_ROWS = [
  [
    'M-ZA-4471',
    'DE',
    'truck',
    6,
    'diesel',
    40,
    '2022-03-14',
    [BADGE, CRITAIR, 'at-igl', ['be-brussels', 500]],
  ],
  ['M-ZA-2208', 'DE', 'truck', 5, 'diesel', 18, '2012-06-05', [BADGE, CRITAIR]],
  ['M-ZA-310E', 'DE', 'van', 0, 'electric', 3.5, '2024-09-02', [BADGE, CRITAIR, ['be-brussels', 12]]],
  ['M-ZA-905', 'DE', 'coach', 6, 'diesel', 24, '2019-04-23', [BADGE, CRITAIR, ['gb-tfl', 21]]],
  ['M-ZA-117', 'DE', 'van', 4, 'diesel', 2.8, '2009-11-17', [BADGE]],
  ['WX-4821K', 'PL', 'truck', 6, 'diesel', 40, null, [BADGE]],
  ['M-ZA-4472', 'DE', 'truck', 6, 'diesel', 40, '2025-02-10', [BADGE, CRITAIR, 'at-igl']],
  ['M-ZA-760', 'DE', 'bus', 6, 'gas', 19, '2020-08-31', [BADGE]],
  ['FT-482-ZA', 'FR', 'van', 6, 'diesel', 3.5, '2021-01-19', [CRITAIR, ['be-brussels', -15]]],
  ['M-ZA-52', 'DE', 'car', 6, 'hybrid', 2.1, '2023-05-08', [BADGE, CRITAIR]],
  ['42-BZA-7', 'NL', 'truck', 0, 'electric', 27, '2025-06-16', [BADGE]],
  ['M-ZA-881', 'DE', 'coach', 5, 'diesel', 18, '2011-03-29', [BADGE]],
  ['M-ZA-1630', 'DE', 'truck', 3, 'diesel', 7.49, '2005-10-04', []],
  ['I-4827-ZA', 'AT', 'truck', 6, 'gas', 26, '2021-10-12', [BADGE, 'at-igl', CRITAIR]],
];

/** Returns the fields and credentials of the sample fleet's vehicle `index`. The models repeat with new plates. */
function buildSampleVehicle(index) {
  const [
    plate,
    plate_country,
    vehicleClass,
    euro_standard,
    fuel,
    gross_weight_t,
    first_registered_on,
    credentials,
  ] = VEHICLE_ROWS[index % VEHICLE_ROWS.length];
  return {
    plate: index < VEHICLE_ROWS.length ? plate : plate.replace(/\d{2,}/, 5000 + index),
    plate_country,
    class: vehicleClass,
    euro_standard,
    fuel,
    engine_fuel: fuel === 'hybrid' ? 'petrol' : null,
    gross_weight_t,
    first_registered_on,
    credentials,
  };
}

/** Adds `vehicleCount` sample vehicles with their credentials to the account's organisation, and returns them. */
export async function seedVehicles(database, { orgId, userId }, vehicleCount) {
  const { rows: schemes } = await database.query('SELECT id, name, kind FROM credential_schemes');
  const vehicles = [];
  for (let index = 0; index < vehicleCount; index += 1) {
    const { credentials, ...fields } = buildSampleVehicle(index);
    const vehicle = await createVehicle(database, { org_id: orgId, created_by: userId, ...fields });
    vehicles.push(vehicle);
    for (const credential of credentials) {
      const [schemeId, expiresInDays] = [credential].flat();
      const scheme = schemes.find(({ id }) => id === schemeId);
      await createCredential(database, {
        org_id: orgId,
        vehicle_id: vehicle.id,
        scheme_id: scheme.id,
        kind: scheme.kind,
        label: scheme.name,
        valid_from: getUtcDate(Date.now(), -400),
        valid_to: expiresInDays && getUtcDate(Date.now(), expiresInDays),
      });
    }
  }
  return vehicles;
}
