import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_EUROPE_ZOOM } from './tileCoverage.js';

const getCopyRank = (directoryName) =>
  directoryName === 'backdrop' ? MAX_EUROPE_ZOOM - 0.5 : Number(directoryName);

/** `version` is the hash by which Android detects a new tile set. It copies `directories` in their order. */
export const createTileSetManifest = async (tileDirectory) => {
  const tilePaths = (await readdir(tileDirectory, { recursive: true })).filter((name) =>
    name.endsWith('.png'),
  );
  const hash = createHash('sha256');
  let byteCount = 0;
  for (const tilePath of tilePaths.sort()) {
    const tile = await readFile(path.join(tileDirectory, tilePath));
    hash.update(tilePath).update(tile);
    byteCount += tile.length;
  }
  const directories = (await readdir(tileDirectory)).sort(
    (first, second) => getCopyRank(first) - getCopyRank(second),
  );
  return { version: hash.digest('hex').slice(0, 12), tileCount: tilePaths.length, byteCount, directories };
};
