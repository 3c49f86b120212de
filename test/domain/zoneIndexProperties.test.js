// The index against brute force. Coordinates lie on a coarse binary grid, so that vertices, edges and
// query points coincide often, and so that the oracle's plain arithmetic is exact.
import fc from 'fast-check';
import { toPoint } from '../../app/domain/geometry/distance.js';
import { createZoneIndex } from '../../app/domain/zoneIndex.js';
import { buildZone } from '../support/builders.js';

const RUN_OPTIONS = { seed: 20_270_112, numRuns: 300 };
const GRID_STEP = 1 / 64;
/** The oracle projects around one latitude, so distances within this fraction of the radius may differ. */
const DISTANCE_TOLERANCE = 0.01;

const createPositionArbitrary = (gridSize) =>
  fc.tuple(fc.nat(gridSize), fc.nat(gridSize)).map(([x, y]) => [10 + x * GRID_STEP, 55 + y * GRID_STEP]);
const ringArbitrary = fc
  .array(createPositionArbitrary(12), { minLength: 3, maxLength: 30, size: 'max' })
  .map((positions) => [...positions, positions[0]]);
const zonesArbitrary = fc
  .array(fc.tuple(fc.array(ringArbitrary, { minLength: 1, maxLength: 2 }), fc.constantFrom(0, 300)), {
    maxLength: 4,
  })
  .map((entries) =>
    entries.map(([rings, accuracy], index) =>
      buildZone({
        id: `zone-${index}`,
        outline_accuracy_m: accuracy,
        geometry: { type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) },
      }),
    ),
  );
const positionArbitrary = createPositionArbitrary(20);
const radiusArbitrary = fc.oneof(fc.constant(0), fc.nat(6000));

const getEdges = (positions) => positions.slice(1).map((end, index) => [positions[index], end]);
const getCrossProduct = ([a, b], p) => (b[0] - a[0]) * (p[1] - a[1]) - (b[1] - a[1]) * (p[0] - a[0]);
const isOnEdge = ([a, b], p) =>
  getCrossProduct([a, b], p) === 0 &&
  (p[0] - a[0]) * (p[0] - b[0]) <= 0 &&
  (p[1] - a[1]) * (p[1] - b[1]) <= 0;
const splitsEdge = (edge, [a, b]) => getCrossProduct(edge, a) * getCrossProduct(edge, b) < 0;

/** Casts a northward ray, where the index casts an eastward one. */
const isInRing = (ring, p) => {
  const crossesRay = ([a, b]) =>
    a[0] > p[0] !== b[0] > p[0] && getCrossProduct([a, b], p) * (b[0] - a[0]) < 0;
  return (
    getEdges(ring).some((edge) => isOnEdge(edge, p)) || getEdges(ring).filter(crossesRay).length % 2 === 1
  );
};

const getEdgeDistance = (edge, p) => {
  if (isOnEdge(edge, p)) return 0;
  const scale = Math.cos((55.15 * Math.PI) / 180);
  const [[ax, ay], [bx, by]] = edge.map(([x, y]) => [(x - p[0]) * scale * 111_195, (y - p[1]) * 111_195]);
  const isBesideEdge = (ax * (bx - ax) + ay * (by - ay)) * (bx * (bx - ax) + by * (by - ay)) < 0;
  return isBesideEdge
    ? Math.abs(ax * by - ay * bx) / Math.hypot(bx - ax, by - ay)
    : Math.min(Math.hypot(ax, ay), Math.hypot(bx, by));
};

const getRingDistance = (ring, line) => {
  if (isInRing(ring, line[0])) return 0;
  const getPairDistance = (edge, segment) =>
    splitsEdge(edge, segment) && splitsEdge(segment, edge)
      ? 0
      : Math.min(
          ...segment.map((p) => getEdgeDistance(edge, p)),
          ...edge.map((p) => getEdgeDistance(segment, p)),
        );
  return Math.min(
    ...getEdges(ring).flatMap((edge) => getEdges(line).map((segment) => getPairDistance(edge, segment))),
  );
};

const expectZonesWithinRadius = (foundZones, { zones, line, radiusMeters }) => {
  for (const zone of zones) {
    const distance = Math.min(...zone.geometry.coordinates.map(([ring]) => getRingDistance(ring, line)));
    const limit = radiusMeters + zone.outline_accuracy_m;
    if (distance <= limit * (1 - DISTANCE_TOLERANCE)) expect(foundZones).toContain(zone);
    if (distance > limit * (1 + DISTANCE_TOLERANCE)) expect(foundZones).not.toContain(zone);
  }
};

test('findZonesAtPoint agrees with brute force', () => {
  const property = fc.property(zonesArbitrary, createPositionArbitrary(13), (zones, position) => {
    const expectedZones = zones.filter(({ geometry }) =>
      geometry.coordinates.some(([ring]) => isInRing(ring, position)),
    );
    expect(new Set(createZoneIndex(zones).findZonesAtPoint(toPoint(position)))).toEqual(
      new Set(expectedZones),
    );
  });
  fc.assert(property, RUN_OPTIONS);
});

test('findZonesNearPoint agrees with brute force', () => {
  const property = fc.property(
    zonesArbitrary,
    positionArbitrary,
    radiusArbitrary,
    (zones, position, radiusMeters) => {
      const foundZones = createZoneIndex(zones).findZonesNearPoint(toPoint(position), radiusMeters);
      expectZonesWithinRadius(foundZones, { zones, line: [position, position], radiusMeters });
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test('findZonesAlongLine agrees with brute force', () => {
  const lineArbitrary = fc.array(positionArbitrary, { minLength: 2, maxLength: 4 });
  const property = fc.property(
    zonesArbitrary,
    lineArbitrary,
    radiusArbitrary,
    fc.nat(40),
    (zones, line, radiusMeters, repeatCount) => {
      // Repeating the first position moves the other segments across the index's chunk boundary.
      const points = [...Array(repeatCount).fill(line[0]), ...line].map(toPoint);
      expectZonesWithinRadius(createZoneIndex(zones).findZonesAlongLine(points, radiusMeters), {
        zones,
        line,
        radiusMeters,
      });
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
