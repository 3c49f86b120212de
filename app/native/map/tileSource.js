import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { create } from 'zustand';
import tileSet from '../../../assets/tileSet.json';

const getBundledTileUrl = () => new Directory(Paths.bundle, 'tiles').uri.replace(/\/$/, '');

/** `url` is the root of the tile set, without a trailing slash. On Android it is null until `prepareTiles` ends. */
export const useTileSource = create(() => ({ url: Platform.OS === 'android' ? null : getBundledTileUrl() }));

const copyArchive = async () => {
  // The cache directory is left out of backups. If the system clears it, the archive is copied again.
  const directory = new Directory(Paths.cache, 'tiles');
  const archive = new File(directory, `${tileSet.version}.zip`);
  if (!archive.exists) {
    if (directory.exists) directory.delete();
    directory.create();
    const partialCopy = new File(directory, 'partial.zip');
    await new File(Paths.bundle, 'tiles.zip').copy(partialCopy);
    partialCopy.rename(archive.name);
  }
  // UrlTile opens a tile with java.net.URL, whose `jar:` scheme reads an entry of a ZIP file.
  useTileSource.setState({ url: `jar:${archive.uri}!` });
};

let pendingCopy = null;

/**
 * Makes the bundled tiles readable by UrlTile. iOS reads them in place. Android's UrlTile cannot open APK
 * assets, so their archive is copied out once per tile set version.
 */
export const prepareTiles = async () => {
  if (Platform.OS !== 'android') return;
  pendingCopy ??= copyArchive().finally(() => {
    pendingCopy = null;
  });
  await pendingCopy;
};
