import { createZoneIndex } from '../../app/domain/zoneIndex.js';
import { buildSquareGeometry, buildZone } from '../support/builders.js';

const buildSquareZone = (id, square, fields) =>
  buildZone({ id, geometry: buildSquareGeometry(square), ...fields });
const getIds = (zones) => zones.map(({ id }) => id);

const outerZone = buildSquareZone('outer', { lat: 50, lng: 10, sizeDegrees: 2 });
const innerZone = buildSquareZone('inner', { lat: 50, lng: 10, sizeDegrees: 1 });
const [outerRing, innerRing] = [outerZone, innerZone].map(({ geometry }) => geometry.coordinates[0][0]);
const withPolygons = (coordinates) => buildZone({ geometry: { type: 'MultiPolygon', coordinates } });

test.each([
  ['on a vertex', { lat: 49, lng: 9 }, 1],
  ['on the northern edge', { lat: 51, lng: 10 }, 1],
  ["on a hole's edge", { lat: 50, lng: 9.5 }, 1],
  ["level with a hole's edge", { lat: 50.5, lng: 9.2 }, 1],
  ['in a hole', { lat: 50, lng: 10 }, 0],
  ['just outside', { lat: 51.0000001, lng: 10 }, 0],
])('a point %s, %j, is in %i zones', (_, point, expectedCount) => {
  expect(createZoneIndex([withPolygons([[outerRing, innerRing]])]).findZonesAtPoint(point)).toHaveLength(
    expectedCount,
  );
});

test('a point in two overlapping parts of a zone lists it once', () => {
  const zoneIndex = createZoneIndex([withPolygons([[outerRing], [innerRing]])]);
  expect(zoneIndex.findZonesAtPoint({ lat: 50, lng: 10 })).toHaveLength(1);
});

test('an index without zones finds none', () => {
  expect(createZoneIndex([]).findZonesNearPoint({ lat: 50, lng: 10 }, 1000)).toEqual([]);
});

describe('1,112 m north of a zone whose outline is accurate to 500 m', () => {
  const zoneIndex = createZoneIndex([{ ...outerZone, outline_accuracy_m: 500 }]);
  const point = { lat: 51.01, lng: 10 };

  test('the point is not in the zone', () => {
    expect(zoneIndex.findZonesAtPoint(point)).toEqual([]);
  });

  test.each([
    [600, 0],
    [620, 1],
  ])('a radius of %i m finds %i zones, around a point and along a line', (radiusMeters, expectedCount) => {
    const line = [
      { ...point, lng: 5 },
      { ...point, lng: 15 },
    ];
    expect(zoneIndex.findZonesNearPoint(point, radiusMeters)).toHaveLength(expectedCount);
    expect(zoneIndex.findZonesAlongLine(line, radiusMeters)).toHaveLength(expectedCount);
  });
});

test('a line whose ends are outside lists the zones that it crosses, in order', () => {
  const zoneIndex = createZoneIndex([innerZone, outerZone]);
  expect(
    getIds(
      zoneIndex.findZonesAlongLine([
        { lat: 50, lng: 5 },
        { lat: 50, lng: 15 },
      ]),
    ),
  ).toEqual(['outer', 'inner']);
});

test('a zone overlaps the zones that it encloses, lies in or intersects', () => {
  const zoneIndex = createZoneIndex([
    outerZone,
    innerZone,
    buildSquareZone('core', { lat: 50, lng: 10, sizeDegrees: 0.1 }),
    buildSquareZone('corner', { lat: 50.5, lng: 10.5, sizeDegrees: 0.1 }),
    buildSquareZone('apart', { lat: 50.8, lng: 10.8, sizeDegrees: 0.1 }),
  ]);
  expect(getIds(zoneIndex.findOverlappingZones(innerZone)).sort()).toEqual(['core', 'corner', 'outer']);
});
