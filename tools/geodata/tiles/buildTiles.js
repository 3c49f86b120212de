import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { buildLabels } from './buildLabels.js';
import { readShapes } from './readShapes.js';
import { MAX_EUROPE_ZOOM, readTileCoverage } from './tileCoverage.js';
import { writeTiles } from './writeTiles.js';

const ASSET_DIRECTORY = fileURLToPath(new URL('../../../assets/', import.meta.url));
const TILE_DIRECTORY = path.join(ASSET_DIRECTORY, 'tiles');
const MAX_TILE_SET_BYTES = 40_000_000;

const writeAsset = (fileName, value) =>
  writeFile(path.join(ASSET_DIRECTORY, fileName), `${JSON.stringify(value, null, 2)}\n`);

/** Writes the content hash by which Android detects a new tile set, and the order in which it copies one. */
const writeTileSetManifest = async () => {
  const tilePaths = (await readdir(TILE_DIRECTORY, { recursive: true })).filter((name) =>
    name.endsWith('.png'),
  );
  const hash = createHash('sha256');
  let byteCount = 0;
  for (const tilePath of tilePaths.sort()) {
    const tile = await readFile(path.join(TILE_DIRECTORY, tilePath));
    hash.update(tilePath).update(tile);
    byteCount += tile.length;
  }
  const getRank = (name) => (name === 'backdrop' ? MAX_EUROPE_ZOOM - 0.5 : Number(name));
  const directories = (await readdir(TILE_DIRECTORY)).sort(
    (first, second) => getRank(first) - getRank(second),
  );
  await writeAsset('tileSet.json', { version: hash.digest('hex').slice(0, 12), directories });
  console.log(`Built ${tilePaths.length} tiles, ${(byteCount / 1e6).toFixed(1)} MB.`);
  if (byteCount > MAX_TILE_SET_BYTES) {
    program.error(
      `The tile set exceeds ${MAX_TILE_SET_BYTES} bytes: reduce ZONE_MARGINS_M in tileCoverage.js.`,
    );
  }
};

program
  .description('Builds assets/tiles, assets/tileSet.json and assets/mapLabels.json.')
  .argument('<natural-earth-directory>', 'the directory that holds cultural/ and physical/')
  .option('--labels-only', 'rebuild the place names and keep the tiles')
  .parse();
const [naturalEarthDirectory] = program.processedArgs;

const { hasTile } = await readTileCoverage();
await writeAsset('mapLabels.json', await buildLabels(naturalEarthDirectory, hasTile));
if (!program.opts().labelsOnly) {
  const shapes = await readShapes(naturalEarthDirectory);
  await rm(TILE_DIRECTORY, { recursive: true, force: true });
  await writeTiles({ tile: { z: 0, x: 0, y: 0 }, shapes, hasTile, outputDirectory: TILE_DIRECTORY });
  await writeTileSetManifest();
}
