import fc from 'fast-check';
import { countVertices, MAX_VERTEX_COUNT } from '../../../app/domain/map/mapShapes.js';
import { createPath } from '../../../app/domain/map/path.js';
import { createZoneIndex } from '../../../app/domain/zoneIndex.js';
import { buildNotice, buildZone } from '../../support/builders.js';
import { BERLIN, buildHighwayZone, buildRing, buildRingZone, buildSquareZone, drawMap } from './support.js';

const getZoneIds = ({ polygons }) => polygons.map((polygon) => polygon.zone.id);

test('only the zones in view are drawn', () => {
  const zones = [buildSquareZone('berlin'), buildSquareZone('paris', { lat: 48.85, lng: 2.35 })];
  expect(getZoneIds(drawMap({ zones, zoom: 10 }))).toEqual(['berlin']);
});

test('a zone that is not in force is not drawn', () => {
  const { polygons, zoneMarkers } = drawMap({ zones: [buildZone({ valid_from: '2028-01-01' })], zoom: 10 });
  expect([polygons, zoneMarkers]).toEqual([[], []]);
});

test('a nested zone is drawn after the zone around it', () => {
  const zones = [buildSquareZone('inner', { sizeDegrees: 0.1 }), buildSquareZone('outer')];
  expect(getZoneIds(drawMap({ zones, zoom: 10 }))).toEqual(['outer', 'inner']);
});

test.each([
  ['a ban', {}, 'ban'],
  ['a restriction', { severity: 'restriction' }, 'notice'],
  ['a lifted ban', { lifted_at: '2027-01-11T16:00:00.000Z' }, 'normal'],
  ['a ban on another day', { effective_date: '2027-01-11' }, 'normal'],
])('a zone with %s has the matching status', (_, notice, expectedStatus) => {
  const { polygons } = drawMap({ zones: [buildZone()], notices: [buildNotice(notice)], zoom: 10 });
  expect(polygons[0].status).toBe(expectedStatus);
});

test('a highway zone is drawn at country scale', () => {
  const features = drawMap({ zones: [buildHighwayZone()], center: { lat: 47.3, lng: 11.5 }, zoom: 6 });
  expect(getZoneIds(features)).toEqual(['highway']);
});

test('a hole is kept', () => {
  const zone = buildRingZone([buildRing({ vertexCount: 64 }), buildRing({ vertexCount: 64, radius: 0.03 })]);
  expect(drawMap({ zones: [zone], zoom: 10 }).polygons[0].rings).toHaveLength(2);
});

test('an outline has fewer vertices at a lower zoom', () => {
  const zones = [buildRingZone([buildRing({ vertexCount: 1000, toothDepth: 0.004 })])];
  expect(countVertices(drawMap({ zones, zoom: 7 }))).toBeLessThan(
    countVertices(drawMap({ zones, zoom: 10 })) / 5,
  );
});

test('an outline too intricate for the vertex limit is drawn coarser', () => {
  const zones = [buildRingZone([buildRing({ vertexCount: 30000, toothDepth: 0.02 })])];
  const features = drawMap({ zones, zoom: 10 });
  expect(features.polygons).toHaveLength(1);
  expect(countVertices(features)).toBeLessThanOrEqual(MAX_VERTEX_COUNT);
});

test('a straight route is drawn with few of its 5,000 points', () => {
  const positions = Array.from({ length: 5000 }, (_, index) => [13 + index / 5000, 52.5]);
  const { line } = drawMap({ zoom: 8, linePath: createPath(positions) });
  expect(line.positions.length).toBeLessThan(50);
  expect([line.positions[0], line.positions.at(-1)]).toEqual([positions[0], positions.at(-1)]);
});

test('a polygon keeps its key during a short pan and changes it with its geometry', () => {
  const zone = buildZone();
  const getKey = (options) => drawMap({ zones: [zone], zoom: 10, ...options }).polygons[0].key;
  expect(getKey({ center: { lat: 52.51, lng: 13.41 } })).toBe(getKey());
  expect(getKey({ zones: [buildSquareZone(zone.id, { sizeDegrees: 0.21 })] })).not.toBe(getKey());
});

test('the drawn polygon covers the centre of the view exactly when the zone does, away from its edge', () => {
  const zone = buildRingZone([buildRing({ vertexCount: 4000 })]);
  const distances = fc.oneof(
    fc.double({ min: 0, max: 0.0995, noNaN: true }),
    fc.double({ min: 0.1005, max: 0.12, noNaN: true }),
  );
  const property = fc.property(fc.double({ min: 0, max: 7, noNaN: true }), distances, (angle, distance) => {
    const center = {
      lng: BERLIN.lng + distance * Math.cos(angle),
      lat: BERLIN.lat + distance * Math.sin(angle),
    };
    const drawnZones = drawMap({ zones: [zone], center, zoom: 14 }).polygons.map(({ rings }) =>
      buildRingZone(rings),
    );
    expect(createZoneIndex(drawnZones).findZonesAtPoint(center)).toHaveLength(distance < 0.1 ? 1 : 0);
  });
  fc.assert(property, { seed: 1 });
});
