const fs = require('node:fs/promises');
const path = require('node:path');
const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');
const { zipSync } = require('fflate');

const TILE_DIRECTORY = 'assets/tiles';

const createTileArchive = async (tileDirectory) => {
  const tilePaths = (await fs.readdir(tileDirectory, { recursive: true })).filter((name) =>
    name.endsWith('.png'),
  );
  const entries = {};
  for (const tilePath of tilePaths) {
    entries[tilePath.replaceAll(path.sep, '/')] = await fs.readFile(path.join(tileDirectory, tilePath));
  }
  // PNG data is compressed already.
  return zipSync(entries, { level: 0 });
};

const withAndroidTiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/assets');
      const archive = await createTileArchive(path.join(projectRoot, TILE_DIRECTORY));
      await fs.mkdir(outputDirectory, { recursive: true });
      await fs.writeFile(path.join(outputDirectory, 'tiles.zip'), archive);
      return modConfig;
    },
  ]);

const withIosTiles = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const project = modConfig.modResults;
    const filepath = path.relative(platformProjectRoot, path.join(projectRoot, TILE_DIRECTORY));
    IOSConfig.XcodeUtils.ensureGroupRecursively(project, 'Resources');
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: 'Resources',
      project,
      isBuildFile: true,
    });
    // Xcode keeps the directory structure only of a reference whose type is `folder`.
    const reference = Object.values(project.pbxFileReferenceSection()).find(
      (entry) => entry.path?.replaceAll('"', '') === filepath,
    );
    reference.lastKnownFileType = 'folder';
    return modConfig;
  });

/**
 * Bundles the map tiles with their paths, which the expo-asset plugin would flatten. iOS gets the directory.
 * Android gets `tiles.zip`: copying a directory out of the APK scans the APK's index once per file.
 */
module.exports = (config) => withIosTiles(withAndroidTiles(config));
