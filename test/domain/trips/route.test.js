import fc from 'fast-check';
import { getDistanceToSegment } from '../../../app/domain/geometry/distance.js';
import { createRoute, MAX_ROUTE_POINTS } from '../../../app/domain/trips/route.js';
import { findRouteZones } from '../../../app/domain/trips/routeZones.js';
import { createZoneIndex } from '../../../app/domain/zoneIndex.js';
import { buildSquareGeometry, buildZone } from '../../support/builders.js';
import { buildLine } from '../../support/gpxBuilder.js';

const createTrack = (positions) => createRoute({ name: '', positions, isTrack: true });

describe('createRoute', () => {
  test('every position of the file stays within the radius of the simplified line', () => {
    const stepArbitrary = fc.tuple(fc.integer({ min: -60, max: 200 }), fc.integer({ min: -40, max: 40 }));
    const property = fc.property(
      fc.array(stepArbitrary, { minLength: 2, maxLength: 200, size: 'max' }),
      (steps) => {
        let current = [10, 60];
        const positions = steps.map(
          ([east, north]) => (current = [current[0] + east * 7e-6, current[1] + north * 7e-6]),
        );
        const { points, radius_m } = createTrack(positions);
        const getOffset = (position) =>
          Math.min(
            ...points.slice(1).map((end, index) => getDistanceToSegment(position, points[index], end)),
          );
        expect(Math.max(...positions.map(getOffset))).toBeLessThanOrEqual(radius_m);
      },
    );
    fc.assert(property, { seed: 20_270_112, numRuns: 40 });
  });

  test('a winding track gets a larger radius, so that it fits the point limit', () => {
    const positions = buildLine([10, 50], [15, 50], 8000).map(([lng, lat], index) => [
      lng,
      lat + (index % 2) * 0.0003,
    ]);
    const route = createTrack(positions);
    expect(route.points.length).toBeLessThanOrEqual(MAX_ROUTE_POINTS);
    expect(route.radius_m).toBe(50);
  });

  test('a track that fits at no tolerance is rejected', () => {
    const positions = Array.from({ length: MAX_ROUTE_POINTS + 1 }, (_, index) => [10 + (index % 2), 50]);
    expect(() => createTrack(positions)).toThrow(expect.objectContaining({ code: 'route_too_long' }));
  });

  test('a track with a point every 3 km lists a zone beside its line', () => {
    const zone = buildZone({
      geometry: buildSquareGeometry({ lat: 50.5, lng: 10.105 }),
      outline_accuracy_m: 0,
    });
    const route = createTrack(buildLine([10, 50], [10, 51], 38));
    expect(findRouteZones(route, createZoneIndex([zone])).hits).toMatchObject([{ relation: 'may_cross' }]);
  });

  test('a dense track with one long segment keeps the smallest radius', () => {
    expect(createTrack([...buildLine([10, 50], [10, 50.1]), [10, 50.12]]).radius_m).toBe(10);
  });

  test('a planned route that lists only its turns gets a radius that grows with their spacing', () => {
    expect(
      createRoute({
        name: '',
        positions: [
          [10, 50],
          [10, 50.02],
        ],
        isTrack: false,
      }).radius_m,
    ).toBe(455);
  });
});

describe('findRouteZones', () => {
  const zoneIndex = createZoneIndex([
    buildZone({ id: 'north', geometry: buildSquareGeometry({ lat: 50.8, lng: 10 }) }),
    buildZone({ id: 'south', geometry: buildSquareGeometry({ lat: 50.3, lng: 10 }) }),
    buildZone({
      id: 'beside',
      geometry: buildSquareGeometry({ lat: 50.55, lng: 10.105 }),
      outline_accuracy_m: 500,
    }),
    buildZone({ id: 'highway', geometry: buildSquareGeometry({ lat: 50.5, lng: 9.7 }), type: 'highway' }),
  ]);
  const getRelations = ({ hits }) => hits.map(({ zone, relation }) => [zone.id, relation]);
  const northboundRoute = createTrack(buildLine([10, 50], [10, 51]));

  test('zones are listed in driving order, and one within its accuracy only may be crossed', () => {
    expect(getRelations(findRouteZones(northboundRoute, zoneIndex))).toEqual([
      ['south', 'crosses'],
      ['beside', 'may_cross'],
      ['north', 'crosses'],
    ]);
  });

  test('a zone has the distance at which it is entered', () => {
    expect(findRouteZones(northboundRoute, zoneIndex).hits[0].distanceMeters).toBeCloseTo(22_239, -1);
  });

  test('a long straight road is not mistaken for a gap after simplification', () => {
    expect(findRouteZones(northboundRoute, zoneIndex).untracedMeters).toBe(0);
  });

  test('a zone entered twice is listed at its first entry', () => {
    const route = createTrack([...buildLine([10, 50], [10, 50.42]), ...buildLine([10, 50.42], [10, 50])]);
    expect(findRouteZones(route, zoneIndex).hits).toEqual([
      expect.objectContaining({ distanceMeters: expect.closeTo(22_239, -1) }),
    ]);
  });

  test('a gap in the file is reported, and the highways near it may be on the way', () => {
    const routeZones = findRouteZones(
      createTrack([
        [10, 50],
        [10, 51],
      ]),
      zoneIndex,
    );
    expect(routeZones.untracedMeters).toBeCloseTo(111_195, -1);
    expect(getRelations(routeZones)).toContainEqual(['highway', 'may_be_on_way']);
  });
});
