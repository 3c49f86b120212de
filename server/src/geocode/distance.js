import { distance } from '@turf/distance';

/** Distance in metres between two `{ lat, lng }` points. */
export const getDistance = (from, to) =>
  distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
