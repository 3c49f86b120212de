import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { buildLabels } from './buildLabels.js';
import { readShapes } from './readShapes.js';
import { readTileCoverage } from './tileCoverage.js';
import { createTileSetManifest } from './tileSetManifest.js';
import { writeTiles } from './writeTiles.js';

const ASSET_DIRECTORY = fileURLToPath(new URL('../../../assets/', import.meta.url));
const TILE_DIRECTORY = path.join(ASSET_DIRECTORY, 'tiles');
const MAX_TILE_SET_BYTES = 40_000_000;

const writeAsset = (fileName, value) =>
  writeFile(path.join(ASSET_DIRECTORY, fileName), `${JSON.stringify(value, null, 2)}\n`);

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
  const manifest = await createTileSetManifest(TILE_DIRECTORY);
  await writeAsset('tileSet.json', manifest);
  console.log(`Built ${manifest.tileCount} tiles, ${manifest.byteCount} bytes.`);
  if (manifest.byteCount > MAX_TILE_SET_BYTES) {
    program.error(
      `The tile set exceeds ${MAX_TILE_SET_BYTES} bytes: reduce ZONE_MARGINS_M in tileCoverage.js.`,
    );
  }
}
