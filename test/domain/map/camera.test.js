import {
  constrainCamera,
  getFocusCamera,
  getViewBounds,
  isOutsidePanBounds,
  limitRuralZoom,
  MAX_ZOOM,
  PAN_BOUNDS,
} from '../../../app/domain/map/camera.js';
import { getMetersPerPixel, projectPoint } from '../../../app/domain/map/projection.js';
import { createZoneIndex } from '../../../app/domain/zoneIndex.js';
import { buildZone } from '../../support/builders.js';
import { BERLIN, PHONE_SIZE } from './support.js';

const getScreenY = (lat, camera) =>
  projectPoint({ lat, lng: 0 }, camera.zoom).y -
  projectPoint(camera.center, camera.zoom).y +
  PHONE_SIZE.height / 2;

test('a focus on bounds shows all of them', () => {
  const [west, south, east, north] = getViewBounds(
    getFocusCamera({ bounds: [2, 48, 3, 49] }, PHONE_SIZE),
    PHONE_SIZE,
  );
  expect([west < 2, south < 48, east > 3, north > 49]).toEqual([true, true, true, true]);
  expect(east - west).toBeLessThan(1.3);
});

test('a focus stays clear of the overlays at the top and the bottom', () => {
  const camera = getFocusCamera({ bounds: [2, 48, 2.2, 49] }, PHONE_SIZE, { top: 100, bottom: 500 });
  expect(getScreenY(49, camera)).toBeGreaterThan(100);
  expect(getScreenY(48, camera)).toBeLessThan(PHONE_SIZE.height - 500);
});

test('a focus on a single point stops at its maximum zoom', () => {
  expect(getFocusCamera({ bounds: [13, 52, 13, 52], maxZoom: 10 }, PHONE_SIZE).zoom).toBe(10);
});

test('overlays that cover the whole view still give a finite camera', () => {
  const { center, zoom } = getFocusCamera({ bounds: [2, 48, 3, 49] }, PHONE_SIZE, { top: 500, bottom: 500 });
  expect([center.lat, center.lng, zoom].every(Number.isFinite)).toBe(true);
});

test('a 2 km zone fills most of a phone at the deepest zoom', () => {
  expect(2000 / getMetersPerPixel({ center: BERLIN, zoom: MAX_ZOOM })).toBeGreaterThan(
    0.85 * PHONE_SIZE.width,
  );
});

test('a camera over the Atlantic is moved to the edge of the pan bounds', () => {
  const camera = { center: { lat: 50, lng: -40 }, zoom: 6 };
  expect(isOutsidePanBounds(camera)).toBe(true);
  expect(constrainCamera(camera).center).toEqual({ lat: 50, lng: PAN_BOUNDS[0] });
});

test('a rounding error at the edge of the pan bounds does not count as outside', () => {
  expect(isOutsidePanBounds({ center: { lat: 50, lng: PAN_BOUNDS[0] - 0.001 }, zoom: 6 })).toBe(false);
});

test('the deepest zooms are allowed near a zone only', () => {
  const zoneIndex = createZoneIndex([buildZone()]);
  const getZoom = (lng) => limitRuralZoom({ center: { lat: 52.5, lng }, zoom: MAX_ZOOM }, zoneIndex).zoom;
  expect([13.6, 14].map(getZoom)).toEqual([MAX_ZOOM, 11]);
});
