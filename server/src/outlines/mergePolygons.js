import { union } from 'polyclip-ts';

/** Five decimals are about one metre. */
const COORDINATE_SCALE = 1e5;
const MIN_RING_LENGTH = 4;

const roundPosition = ([lng, lat]) =>
  [lng, lat].map((value) => Math.round(value * COORDINATE_SCALE) / COORDINATE_SCALE);
const isSamePosition = (first, second) => first[0] === second[0] && first[1] === second[1];

function normalizeRing(ring) {
  const closedRing = [...ring, ...ring.slice(0, 1)].map(roundPosition);
  return closedRing.filter(
    (position, index) => index === 0 || !isSamePosition(position, closedRing[index - 1]),
  );
}

/** Rounds positions, drops their elevation, closes rings and removes the rings that enclose nothing. */
export function normalizePolygons(polygons) {
  const isRing = (ring) => ring?.length >= MIN_RING_LENGTH;
  return polygons
    .map((rings) => rings.map(normalizeRing))
    .filter(([outerRing]) => isRing(outerRing))
    .map((rings) => rings.filter(isRing));
}

/** Returns one MultiPolygon. The union also resolves overlapping parts and self-intersecting rings. */
export function mergePolygons(polygons) {
  return { type: 'MultiPolygon', coordinates: normalizePolygons(union(polygons)) };
}
