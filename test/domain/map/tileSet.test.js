import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import tileSet from '../../../assets/tileSet.json';
import { getViewBounds, MIN_ZOOM, PAN_BOUNDS } from '../../../app/domain/map/camera.js';
import { projectPoint } from '../../../app/domain/map/projection.js';

const TILE_DIRECTORY = path.join(__dirname, '../../../assets/tiles');
const TABLET_SIZE = { width: 1024, height: 1200 };

const getTileAddress = (point, zoom) => {
  const { x, y } = projectPoint(point, zoom);
  const toIndex = (pixel) => Math.max(0, Math.min(2 ** zoom - 1, Math.floor(pixel / 256)));
  return { x: toIndex(x), y: toIndex(y) };
};

/** The tiles that a tablet can show at `zoom` from anywhere in the pan bounds. */
const listReachableTiles = (zoom) => {
  const [minLng, minLat, maxLng, maxLat] = PAN_BOUNDS;
  const [west, , , north] = getViewBounds({ center: { lat: maxLat, lng: minLng }, zoom }, TABLET_SIZE);
  const [, south, east] = getViewBounds({ center: { lat: minLat, lng: maxLng }, zoom }, TABLET_SIZE);
  const first = getTileAddress({ lat: north, lng: west }, zoom);
  const last = getTileAddress({ lat: south, lng: east }, zoom);
  const tilePaths = [];
  for (let x = first.x; x <= last.x; x += 1) {
    for (let y = first.y; y <= last.y; y += 1) tilePaths.push(`${zoom}/${x}/${y}.png`);
  }
  return tilePaths;
};

const isMissing = (tilePath) => !existsSync(path.join(TILE_DIRECTORY, tilePath));

test.each([MIN_ZOOM, 4, 5, 6, 7])('every reachable tile of zoom %i exists', (zoom) => {
  expect(listReachableTiles(zoom).filter(isMissing)).toEqual([]);
});

test('the backdrop covers everything that is reachable at the deeper zooms', () => {
  expect(
    listReachableTiles(8)
      .map((tilePath) => `backdrop/${tilePath}`)
      .filter(isMissing),
  ).toEqual([]);
});

test('the manifest counts every tile of the tile set', () => {
  const tilePaths = readdirSync(TILE_DIRECTORY, { recursive: true }).filter((name) => name.endsWith('.png'));
  expect(tileSet.tileCount).toBe(tilePaths.length);
});

test('the tile set takes at most 40 MB', () => {
  const tilePaths = readdirSync(TILE_DIRECTORY, { recursive: true }).filter((name) => name.endsWith('.png'));
  const byteCount = tilePaths.reduce((sum, name) => sum + statSync(path.join(TILE_DIRECTORY, name)).size, 0);
  expect(byteCount).toBeLessThanOrEqual(40_000_000);
});
