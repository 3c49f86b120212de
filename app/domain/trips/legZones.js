import { getDistance } from '../geometry/distance.js';
import { DETOUR_RATIO } from './route.js';

const MIN_CORRIDOR_METERS = 5000;
const MAX_CORRIDOR_METERS = 60_000;

const isHighway = (zone) => zone.type === 'highway';

/**
 * Finds the highway zones near the straight line between two positions whose road is not known.
 * Nobody stops on a motorway, so testing the stops alone would never find them.
 * @returns {{ zone: object, offset: number }[]} In line order.
 */
export const findHighwayContacts = (start, end, zoneIndex) => {
  const corridorMeters = DETOUR_RATIO * getDistance(start, end);
  const radiusMeters = Math.min(Math.max(corridorMeters, MIN_CORRIDOR_METERS), MAX_CORRIDOR_METERS);
  return zoneIndex.findLineContacts([start, end], { radiusMeters, filterZone: isHighway });
};
