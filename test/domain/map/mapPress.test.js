import { getFocusCamera } from '../../../app/domain/map/camera.js';
import { resolveMapPress } from '../../../app/domain/map/mapPress.js';
import { createZoneIndex } from '../../../app/domain/zoneIndex.js';
import {
  BERLIN,
  buildHighwayZone,
  buildRing,
  buildRingZone,
  buildSquareZone,
  drawMap,
  PHONE_SIZE,
} from './support.js';

const pressMap = ({ zones, point = BERLIN, zoom }) => {
  const { scene, zoneMarkers } = drawMap({ zones, center: point, zoom });
  return resolveMapPress({ point, zoom, scene, zoneMarkers, zoneIndex: createZoneIndex(zones) });
};
const getPressedIds = (options) =>
  pressMap(options)
    .zones.map((zone) => zone.id)
    .sort();

test('a press inside nested zones gives all of them', () => {
  const zones = [buildSquareZone('inner', { sizeDegrees: 0.1 }), buildSquareZone('outer')];
  expect(getPressedIds({ zones, zoom: 10 })).toEqual(['inner', 'outer']);
});

test('a press in a hole gives no zone', () => {
  const zones = [
    buildRingZone([buildRing({ vertexCount: 64 }), buildRing({ vertexCount: 64, radius: 0.05 })]),
  ];
  expect(getPressedIds({ zones, zoom: 11 })).toEqual([]);
});

test('a press on the stroke just outside a zone gives the zone', () => {
  const point = { lat: 52.5, lng: 13.505 };
  expect(getPressedIds({ zones: [buildSquareZone('berlin')], point, zoom: 10 })).toEqual(['berlin']);
});

test('a zone that is not in force cannot be pressed', () => {
  const zones = [buildSquareZone('abolished', {}, { valid_to: '2020-01-01' })];
  expect(getPressedIds({ zones, zoom: 10 })).toEqual([]);
});

test('a press 20 km beside a highway zone gives it at country scale, but not at city scale', () => {
  const options = { zones: [buildHighwayZone()], point: { lat: 47.48, lng: 11.1 } };
  expect([6, 11].map((zoom) => getPressedIds({ ...options, zoom }))).toEqual([['highway'], []]);
});

test('a press within the touch target of a marker gives its zone', () => {
  const zones = [buildSquareZone('small', { sizeDegrees: 0.02 })];
  expect(getPressedIds({ zones, point: { lat: 52.5, lng: 14.3 }, zoom: 5 })).toEqual(['small']);
});

test('a marker inside a larger zone gives both zones', () => {
  const zones = [
    buildSquareZone('small', { sizeDegrees: 0.01 }),
    buildSquareZone('large', { sizeDegrees: 2 }),
  ];
  expect(getPressedIds({ zones, zoom: 7 })).toEqual(['large', 'small']);
});

test('a press on a cluster zooms in until its zones separate', () => {
  const zones = [13.2, 13.6].map((lng) => buildSquareZone(`at ${lng}`, { lng, sizeDegrees: 0.02 }));
  const camera = getFocusCamera(pressMap({ zones, zoom: 5 }).focus, PHONE_SIZE);
  expect(drawMap({ zones, ...camera }).zoneMarkers).toHaveLength(2);
});

test('a press on a cluster of overlapping zones gives the zones', () => {
  const zones = [buildSquareZone('emission'), buildSquareZone('safety')];
  expect(getPressedIds({ zones, zoom: 5 })).toEqual(['emission', 'safety']);
});
