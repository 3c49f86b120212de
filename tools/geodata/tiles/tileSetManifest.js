import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** `version` is the hash by which Android detects a new tile set. */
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
  return { version: hash.digest('hex').slice(0, 12), tileCount: tilePaths.length, byteCount };
};
