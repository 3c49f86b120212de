import { readdir, readFile } from 'node:fs/promises';
import RBush from 'rbush';
import { expandBounds, getBounds } from '../../../app/domain/geometry/bounds.js';
import { doBoundsIntersect } from '../../../app/domain/map/bounds.js';
import { PAN_BOUNDS } from '../../../app/domain/map/camera.js';
import { getWorldSize } from '../../../app/domain/map/projection.js';
import { projectPosition } from './shapes.js';

const OUTLINE_DIRECTORY = new URL('../../../server/content/outlines/', import.meta.url);

export const MAX_EUROPE_ZOOM = 8;
/** Half of a tablet screen beyond the pan bounds. */
const PAN_MARGIN_TILES = 2.5;
/** Zoom 9 covers the part of Europe with most road freight. */
const CORE_BOUNDS = [-6, 39.5, 24, 55.5];
const ZONE_MARGINS_M = { 9: 70_000, 10: 35_000, 11: 11_000, 12: 2_500 };
/** A larger zone, such as a federal state, gets deep tiles along its edge only. */
const MAX_FILLED_ZONE_DEGREES = 1;

const projectBounds = ([west, south, east, north]) => [
  ...projectPosition([west, north]),
  ...projectPosition([east, south]),
];
const toBox = ([minX, minY, maxX, maxY]) => ({ minX, minY, maxX, maxY });

/** The tile's bounds in dp at zoom 0, extended by `margin` tile widths. */
export const getTileBounds = ({ z, x, y }, margin = 0) =>
  [x - margin, y - margin, x + 1 + margin, y + 1 + margin].map((value) => (value * getWorldSize(0)) / 2 ** z);

const getRingCoverage = (ring) => {
  const [west, south, east, north] = getBounds(ring);
  if (Math.max(east - west, north - south) <= MAX_FILLED_ZONE_DEGREES) return [[west, south, east, north]];
  return ring.slice(1).map((end, index) => getBounds([ring[index], end]));
};

const readZoneBounds = async () => {
  const fileNames = (await readdir(OUTLINE_DIRECTORY)).filter((name) => name.endsWith('.geojson'));
  const outlines = await Promise.all(
    fileNames.map((name) => readFile(new URL(name, OUTLINE_DIRECTORY), 'utf8')),
  );
  return outlines.flatMap((text) =>
    JSON.parse(text).geometry.coordinates.flatMap(([ring]) => getRingCoverage(ring)),
  );
};

/** Returns `hasTile({ z, x, y })`, which tells whether the tile set covers a tile. */
export const readTileCoverage = async () => {
  const zoneBounds = await readZoneBounds();
  const treesByZoom = {};
  for (const [zoom, margin] of Object.entries(ZONE_MARGINS_M)) {
    treesByZoom[zoom] = new RBush().load(
      zoneBounds.map((bounds) => toBox(projectBounds(expandBounds(bounds, margin)))),
    );
  }
  treesByZoom[MAX_EUROPE_ZOOM + 1].insert(toBox(projectBounds(CORE_BOUNDS)));

  const hasTile = (tile) =>
    tile.z <= MAX_EUROPE_ZOOM
      ? doBoundsIntersect(getTileBounds(tile, PAN_MARGIN_TILES), projectBounds(PAN_BOUNDS))
      : (treesByZoom[tile.z]?.collides(toBox(getTileBounds(tile))) ?? false);
  return { hasTile };
};
