import { toPoint } from '../geometry/distance.js';
import { getInteriorPosition } from '../geometry/interiorPosition.js';
import { formatCoordinates } from './coordinates.js';

/**
 * A trip stop without its `id` and `order`.
 * @typedef {object} Place
 * @property {string} address
 * @property {number} lat
 * @property {number} lng
 * @property {string} precision
 * @property {number} radius_m
 * @property {string[]} zone_ids With precision `zone`, that zone comes first.
 * @property {string} [country] For suggestions only; it is not stored.
 */

export const MAX_STOP_COUNT = 10;
const MAX_RECENT_PLACES = 6;

/** @returns {Place} */
export const createGeocodedPlace = ({ label, ...result }) => ({ ...result, address: label, zone_ids: [] });

/** @returns {Place} */
export const createCoordinatePlace = (point) => ({
  address: formatCoordinates(point),
  lat: point.lat,
  lng: point.lng,
  precision: 'coordinates',
  radius_m: 0,
  zone_ids: [],
});

/** @returns {Place} */
export const createPinPlace = (point, radiusMeters) => ({
  ...createCoordinatePlace(point),
  precision: 'pin',
  radius_m: radiusMeters,
});

/** @returns {Place} */
export const createZonePlace = (zone) => ({
  ...toPoint(getInteriorPosition(zone.geometry)),
  address: zone.name,
  precision: 'zone',
  radius_m: 0,
  zone_ids: [zone.id],
  country: zone.country,
});

/** Returns a trip stop with exactly the stored fields. */
export const createStop = ({ address, lat, lng, precision, radius_m, zone_ids }, id, order) => ({
  id,
  order,
  address,
  lat,
  lng,
  precision,
  radius_m,
  zone_ids,
});

export const getPlaceKey = ({ precision, address, lat, lng }) => [precision, address, lat, lng].join();

/** Returns the first part of the address, or rounded coordinates for a place that has no name. */
export const getShortPlaceName = (place) =>
  place.precision === 'pin' || place.precision === 'coordinates'
    ? formatCoordinates(place, 2)
    : place.address.split(',')[0];

/** Returns the list of recent places with `places` in front, each once. */
export const addRecentPlaces = (recentPlaces, places) =>
  [...new Map([...places, ...recentPlaces].map((place) => [getPlaceKey(place), place])).values()].slice(
    0,
    MAX_RECENT_PLACES,
  );
