import Flatbush from 'flatbush';
import { expandBounds, getBounds, getRingBounds } from './geometry/bounds.js';
import { toPoint, toPosition } from './geometry/distance.js';
import { IndexedPolygon } from './geometry/IndexedPolygon.js';

/** A line is searched in chunks, so that one bounding box test rejects many segments. */
const SEGMENTS_PER_CHUNK = 32;

const getAccuracy = (zone) => zone.outline_accuracy_m ?? 0;
const getUniqueZones = (parts) => [...new Set(parts.map((part) => part.zone))];
const acceptEveryZone = () => true;

/** Returns a function that finds the polygons whose bounds, grown by the outline accuracy, touch a box. */
const createPartSearch = (parts) => {
  // Flatbush rejects an empty index.
  if (parts.length === 0) return () => [];
  const tree = new Flatbush(parts.length, 8);
  for (const { zone, polygon } of parts) tree.add(...expandBounds(polygon.bounds, getAccuracy(zone)));
  tree.finish();
  const getPart = (index) => parts[index];
  return (west, south, east, north) => tree.search(west, south, east, north).map(getPart);
};

/**
 * Builds the spatial index of `zones`. A point is `{ lat, lng }`. Boundary points are inside, and zones
 * may nest and overlap. The index ignores dates: callers drop the zones that are not in force.
 */
export const createZoneIndex = (zones) => {
  const searchParts = createPartSearch(
    zones.flatMap((zone) =>
      zone.geometry.coordinates.map((rings) => ({ zone, polygon: new IndexedPolygon(rings) })),
    ),
  );

  const zonesById = new Map(zones.map((zone) => [zone.id, zone]));
  const getZone = (zoneId) => zonesById.get(zoneId);

  /** Returns the zones that contain `point`. */
  const findZonesAtPoint = (point) => {
    const position = toPosition(point);
    const parts = searchParts(point.lng, point.lat, point.lng, point.lat);
    const foundZones = [];
    for (let index = 0; index < parts.length; index++) {
      const { zone, polygon } = parts[index];
      if (!foundZones.includes(zone) && polygon.containsPosition(position)) foundZones.push(zone);
    }
    return foundZones;
  };

  /** Returns the zones within `radiusMeters` plus their outline accuracy of `point`, containing ones too. */
  const findZonesNearPoint = (point, radiusMeters = 0) => {
    const position = toPosition(point);
    return getUniqueZones(
      searchParts(...expandBounds(getBounds([position]), radiusMeters)).filter(({ zone, polygon }) =>
        polygon.isNearPosition(position, radiusMeters + getAccuracy(zone)),
      ),
    );
  };

  /**
   * Finds where a line first comes within `radiusMeters` of each zone.
   * @param {number[][]} positions `[lng, lat]` pairs.
   * @param {object} [options] `isExact` ignores the outline accuracy; `filterZone` limits the zones tested.
   * @returns {{ zone: object, offset: number }[]} In line order. `offset` is a segment's index plus a
   *   fraction of that segment.
   */
  const findLineContacts = (
    positions,
    { radiusMeters = 0, isExact = false, filterZone = acceptEveryZone } = {},
  ) => {
    const line = positions.length === 1 ? [positions[0], positions[0]] : positions;
    const offsetsByZone = new Map();
    for (let chunkStart = 0; chunkStart < line.length - 1; chunkStart += SEGMENTS_PER_CHUNK) {
      const chunk = line.slice(chunkStart, chunkStart + SEGMENTS_PER_CHUNK + 1);
      const bounds = getBounds(chunk);
      for (const { zone, polygon } of searchParts(...expandBounds(bounds, radiusMeters))) {
        const knownOffset = offsetsByZone.get(zone) ?? Infinity;
        if (knownOffset <= chunkStart || !filterZone(zone)) continue;
        const offset = polygon.findLineContact(
          chunk,
          bounds,
          radiusMeters + (isExact ? 0 : getAccuracy(zone)),
        );
        if (offset !== null) offsetsByZone.set(zone, Math.min(knownOffset, chunkStart + offset));
      }
    }
    return [...offsetsByZone]
      .map(([zone, offset]) => ({ zone, offset }))
      .sort((first, second) => first.offset - second.offset);
  };

  /** Returns the zones within `radiusMeters` plus their outline accuracy of a line, in line order. */
  const findZonesAlongLine = (points, radiusMeters = 0) =>
    findLineContacts(points.map(toPosition), { radiusMeters }).map((contact) => contact.zone);

  /** Returns the other zones that share at least one point with `zone`. */
  const findOverlappingZones = (zone) => {
    const filterZone = (otherZone) => otherZone.id !== zone.id;
    const contacts = zone.geometry.coordinates
      .flat()
      .flatMap((ring) => findLineContacts(ring, { isExact: true, filterZone }));
    // A polygon that lies wholly inside the zone touches none of the zone's rings.
    const enclosedParts = zone.geometry.coordinates
      .flatMap((rings) => searchParts(...getRingBounds(rings[0])))
      .filter((part) => filterZone(part.zone))
      .filter(({ polygon }) =>
        findZonesAtPoint(toPoint(polygon.rings[0][0])).some(({ id }) => id === zone.id),
      );
    return getUniqueZones([...contacts, ...enclosedParts]);
  };

  return {
    getZone,
    findZonesAtPoint,
    findZonesNearPoint,
    findZonesAlongLine,
    findLineContacts,
    findOverlappingZones,
  };
};
