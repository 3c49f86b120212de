import { toPosition } from '../geometry/distance.js';
import { findHighwayContacts } from './legZones.js';
import { doesRoutePassStop, findRouteZones } from './routeZones.js';

/**
 * @typedef {object} ZoneHit
 * @property {object} zone
 * @property {'inside' | 'may_be_inside' | 'may_be_on_way' | 'crosses' | 'may_cross'} relation
 * @property {number} [distanceMeters] For a route, the distance at which the zone is entered.
 */

const createHits = (zones, relation) => zones.map((zone) => ({ zone, relation }));

const findStopHits = (stop, zoneIndex) => {
  // A zone as a stop means anywhere in it, so its stored point says nothing about the zones that overlap it.
  const chosenZone = stop.precision === 'zone' && zoneIndex.getZone(stop.zone_ids[0]);
  const containingZones = chosenZone ? [chosenZone] : zoneIndex.findZonesAtPoint(stop);
  const nearbyZones = chosenZone
    ? zoneIndex.findOverlappingZones(chosenZone)
    : zoneIndex.findZonesNearPoint(stop, stop.radius_m);
  return [
    ...createHits(containingZones, 'inside'),
    ...createHits(
      nearbyZones.filter((zone) => !containingZones.includes(zone)),
      'may_be_inside',
    ),
  ];
};

const findLegHits = (start, end, zoneIndex) => {
  const zones = findHighwayContacts(toPosition(start), toPosition(end), zoneIndex).map(({ zone }) => zone);
  return createHits(zones, 'may_be_on_way');
};

/**
 * Finds the zones of a trip from its coordinates, whatever the vehicle and the date. Each stop has its
 * own `hits` and the `legHits` on the way to the next stop. A route replaces the legs that it serves.
 * @returns {{
 *   stops: { stop: object, hits: ZoneHit[], legHits: ZoneHit[], isOnRoute: boolean }[],
 *   route: { hits: ZoneHit[], lengthMeters: number, untracedMeters: number } | null,
 * }}
 */
export const findTripZones = ({ stops, route }, zoneIndex) => {
  const areOnRoute = stops.map((stop) => Boolean(route) && doesRoutePassStop(route, stop));
  const hasUntracedLeg = (index) => index < stops.length - 1 && !(areOnRoute[index] && areOnRoute[index + 1]);
  return {
    stops: stops.map((stop, index) => ({
      stop,
      hits: findStopHits(stop, zoneIndex),
      legHits: hasUntracedLeg(index) ? findLegHits(stop, stops[index + 1], zoneIndex) : [],
      isOnRoute: areOnRoute[index],
    })),
    route: route ? findRouteZones(route, zoneIndex) : null,
  };
};

/** Returns every hit of `findTripZones` or `checkTrip`, the route's first; a zone may recur. */
export const listHits = ({ stops, route }) => [
  ...(route?.hits ?? []),
  ...stops.flatMap(({ hits, legHits }) => [...hits, ...legHits]),
];

const getZoneIds = (hits) => [...new Set(hits.map(({ zone }) => zone.id))];

/** Keyed by index and then by trip, so that an entry is dropped when the zones or the trip change. */
const tripZonesCache = new WeakMap();

/** `findTripZones`, memoised for lists of saved trips. Neither argument may be mutated afterwards. */
export const getTripZones = (trip, zoneIndex) => {
  if (!tripZonesCache.has(zoneIndex)) tripZonesCache.set(zoneIndex, new WeakMap());
  const zonesByTrip = tripZonesCache.get(zoneIndex);
  if (!zonesByTrip.has(trip)) zonesByTrip.set(trip, findTripZones(trip, zoneIndex));
  return zonesByTrip.get(trip);
};

/** Returns the ids of a trip's zones by the current outlines, "May be" zones included. */
export const getTripZoneIds = (trip, zoneIndex) => getZoneIds(listHits(getTripZones(trip, zoneIndex)));

/** Returns `trip` with `order` and `zone_ids` filled in for saving. A leg's zones go with its first stop. */
export const withStoredZoneIds = (trip, zoneIndex) => {
  const { stops, route } = getTripZones(trip, zoneIndex);
  return {
    ...trip,
    stops: stops.map(({ stop, hits, legHits }, order) => {
      const chosenZoneIds = stop.precision === 'zone' ? stop.zone_ids.slice(0, 1) : [];
      return {
        ...stop,
        order,
        zone_ids: [...new Set([...chosenZoneIds, ...getZoneIds([...hits, ...legHits])])],
      };
    }),
    route: route && { ...trip.route, zone_ids: getZoneIds(route.hits) },
  };
};
