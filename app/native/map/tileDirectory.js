import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { create } from 'zustand';
import tileSet from '../../../assets/tileSet.json';

const getBundledDirectory = () => new Directory(Paths.bundle, 'tiles');

// The cache directory is left out of backups. If the system clears it, the tiles are copied again.
const getCopyRoot = () => new Directory(Paths.cache, 'tiles');
const getCopyDirectory = () => new Directory(getCopyRoot(), tileSet.version);

/** `revision` grows whenever more tiles have become readable. */
export const useTileRevision = create(() => ({ revision: 0 }));

/** The `file://` URL of the tile set, without a trailing slash. */
export const getTileDirectoryUrl = () =>
  (Platform.OS === 'android' ? getCopyDirectory() : getBundledDirectory()).uri.replace(/\/$/, '');

const copyTiles = async () => {
  const copyDirectory = getCopyDirectory();
  if (!copyDirectory.exists && getCopyRoot().exists) getCopyRoot().delete();
  copyDirectory.create({ intermediates: true, idempotent: true });
  for (const name of tileSet.directories) {
    const completionMarker = new File(copyDirectory, `${name}.complete`);
    if (completionMarker.exists) continue;
    await new Directory(getBundledDirectory(), name).copy(copyDirectory, { overwrite: true });
    completionMarker.create();
    useTileRevision.setState(({ revision }) => ({ revision: revision + 1 }));
  }
};

let pendingCopy = null;

/**
 * Makes the bundled tiles readable by UrlTile. iOS reads them in place. Android's UrlTile cannot open APK
 * assets, so they are copied out once per tile set version, overview zooms first. An interrupted copy
 * resumes at the first incomplete directory.
 */
export const prepareTiles = async () => {
  if (Platform.OS !== 'android') return;
  pendingCopy ??= copyTiles().finally(() => {
    pendingCopy = null;
  });
  await pendingCopy;
};
