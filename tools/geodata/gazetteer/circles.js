import { distance } from '@turf/turf';

/** Distance in metres between two `{ lat, lng }` points. */
export const getDistance = (from, to) =>
  distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });

/** Smallest radius around `center` that contains every `{ lat, lng, radius_m }` circle. */
export const getCoveringRadius = (center, circles) =>
  Math.max(...circles.map((circle) => getDistance(center, circle) + circle.radius_m));

/** A circle around the centre of the circles' bounding box that contains all of them. */
export function getCoveringCircle(circles) {
  const getMiddle = (values) => (Math.min(...values) + Math.max(...values)) / 2;
  const center = {
    lat: getMiddle(circles.map(({ lat }) => lat)),
    lng: getMiddle(circles.map(({ lng }) => lng)),
  };
  return { ...center, radius_m: getCoveringRadius(center, circles) };
}

/** Groups items in a Map by `getKey`, leaving out items without a key. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!key) continue;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** The item with the highest `getValue`; undefined for an empty list. */
export const findMaximum = (items, getValue) =>
  items.reduce((best, item) => (getValue(item) > getValue(best) ? item : best), items[0]);
