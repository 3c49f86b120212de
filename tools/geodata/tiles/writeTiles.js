import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { encodeTile, renderTile } from './renderTile.js';
import { clipShapes } from './shapes.js';
import { getTileBounds, MAX_EUROPE_ZOOM } from './tileCoverage.js';
import { TILE_STYLE } from './tileStyle.js';

/** Wider than half of any line, so that strokes continue across tile edges. */
const CLIP_MARGIN_TILES = 0.03;
const BACKDROP_STYLE = TILE_STYLE.filter((entry) => !entry.getWidth);

const getChildTiles = ({ z, x, y }) =>
  [0, 1, 2, 3].map((index) => ({ z: z + 1, x: 2 * x + (index % 2), y: 2 * y + Math.floor(index / 2) }));

const writeTile = async (outputDirectory, { z, x, y }, pixels) => {
  await mkdir(path.join(outputDirectory, `${z}/${x}`), { recursive: true });
  await writeFile(path.join(outputDirectory, `${z}/${x}/${y}.png`), await encodeTile(pixels));
};

/**
 * Writes `tile` and its covered descendants. Each level clips its parent's shapes, so a deep tile
 * handles a few vertices of the coastline instead of all of it.
 */
export const writeTiles = async ({ tile, shapes, hasTile, outputDirectory }) => {
  const tileShapes = clipShapes(shapes, getTileBounds(tile, CLIP_MARGIN_TILES));
  const pixels = renderTile(tileShapes, tile, TILE_STYLE);
  // Where a tile has one colour, the backdrop shows the same.
  if (tile.z < MAX_EUROPE_ZOOM || pixels.some((pixel) => pixel !== pixels[0])) {
    await writeTile(outputDirectory, tile, pixels);
  }
  if (tile.z === MAX_EUROPE_ZOOM) {
    await writeTile(
      path.join(outputDirectory, 'backdrop'),
      tile,
      renderTile(tileShapes, tile, BACKDROP_STYLE),
    );
  }
  for (const childTile of getChildTiles(tile).filter(hasTile)) {
    await writeTiles({ tile: childTile, shapes: tileShapes, hasTile, outputDirectory });
  }
};
