const fs = require('node:fs/promises');
const path = require('node:path');
const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

const TILE_DIRECTORY = 'assets/tiles';

const withAndroidTiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/assets/tiles');
      await fs.rm(outputDirectory, { recursive: true, force: true });
      await fs.cp(path.join(projectRoot, TILE_DIRECTORY), outputDirectory, { recursive: true });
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

/** Bundles the map tiles as `tiles/{z}/{x}/{y}.png`. The expo-asset plugin would flatten the paths. */
module.exports = (config) => withIosTiles(withAndroidTiles(config));
