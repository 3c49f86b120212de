import { getZoneId } from '../../server/src/content/stableId.js';
import { createTrip, createWatchedZone } from '../../server/test/support/builders.js';
import { getLocalDate } from './localDate.mjs';

const WATCHED_ZONE_SLUGS = [
  'fr-paris',
  'fr-lyon',
  'it-turin',
  'de-stuttgart',
  'be-brussels',
  'at-a12',
  'ch-geneva',
];

const buildStop = (address, lat, lng, zoneSlugs = []) => ({
  address,
  lat,
  lng,
  precision: 'postcode',
  radius_m: 1500,
  zone_ids: zoneSlugs.map(getZoneId),
});

const TRIPS = [
  {
    name: 'Paris deliveries',
    dayOffset: 1,
    vehicleIndex: 1,
    stops: [
      buildStop('70173 Stuttgart', 48.778, 9.18, ['de-stuttgart']),
      buildStop('75012 Paris', 48.84, 2.388, ['fr-paris']),
    ],
  },
  {
    name: 'Munich to Verona',
    dayOffset: 1,
    vehicleIndex: 0,
    stops: [
      buildStop('80331 München', 48.135, 11.571, ['de-munich', 'at-a12']),
      buildStop('37121 Verona', 45.442, 10.998),
    ],
  },
  {
    name: 'Benelux round',
    dayOffset: 4,
    vehicleIndex: 2,
    stops: [
      buildStop('50667 Köln', 50.938, 6.955, ['de-cologne']),
      buildStop('1000 Bruxelles', 50.847, 4.352, ['be-brussels']),
      buildStop('2000 Antwerpen', 51.217, 4.405, ['be-antwerp']),
    ],
  },
  {
    name: 'Berlin coach tour',
    dayOffset: -3,
    vehicleIndex: 3,
    stops: [buildStop('10117 Berlin', 52.517, 13.389, ['de-berlin'])],
  },
];

/** Adds the sample trips, on the first four of `vehicles`, to the account's organisation. */
export async function seedTrips(database, { orgId, userId }, vehicles) {
  for (const { name, dayOffset, vehicleIndex, stops } of TRIPS) {
    const vehicleId = vehicles[vehicleIndex].id;
    const date = getLocalDate(dayOffset);
    await createTrip(database, {
      org_id: orgId,
      created_by: userId,
      name,
      vehicle_id: vehicleId,
      date,
      stops,
    });
  }
}

/** Makes the account watch the sample zones. */
export async function seedWatchlist(database, { userId }) {
  for (const slug of WATCHED_ZONE_SLUGS) {
    await createWatchedZone(database, { user_id: userId, zone_id: getZoneId(slug) });
  }
}
