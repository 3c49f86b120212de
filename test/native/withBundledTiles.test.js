import { IOSConfig } from 'expo/config-plugins';
import { unzipSync } from 'fflate';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import withBundledTiles from '../../plugins/withBundledTiles.js';

const EMPTY_XCODE_PROJECT = `{
  objects = {
/* Begin PBXBuildFile section */
/* End PBXBuildFile section */
/* Begin PBXFileReference section */
/* End PBXFileReference section */
/* Begin PBXGroup section */
    ROOT = { isa = PBXGroup; children = (); };
/* End PBXGroup section */
/* Begin PBXNativeTarget section */
    TARGET /* App */ = { isa = PBXNativeTarget; buildPhases = (PHASE /* Resources */,); productType = "com.apple.product-type.application"; };
/* End PBXNativeTarget section */
/* Begin PBXProject section */
    PROJECT = { isa = PBXProject; mainGroup = ROOT; targets = (TARGET /* App */,); };
/* End PBXProject section */
/* Begin PBXResourcesBuildPhase section */
    PHASE /* Resources */ = { isa = PBXResourcesBuildPhase; files = (); };
/* End PBXResourcesBuildPhase section */
  };
  rootObject = PROJECT;
}
`;

let projectRoot;

const writeProjectFile = (filePath, content = '') => {
  mkdirSync(path.dirname(path.join(projectRoot, filePath)), { recursive: true });
  writeFileSync(path.join(projectRoot, filePath), content);
};

const runMod = (platform, modName, modResults) => {
  const { mods } = withBundledTiles({ name: 'App', slug: 'app' });
  const modRequest = { projectRoot, platformProjectRoot: path.join(projectRoot, platform) };
  return mods[platform][modName]({ mods, modRequest, modResults });
};

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'tiles-plugin-'));
  writeProjectFile('assets/tiles/3/4/2.png');
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

test('Android gets the tiles with their paths in one archive', async () => {
  await runMod('android', 'dangerous');
  const archive = readFileSync(path.join(projectRoot, 'android/app/src/main/assets/tiles.zip'));
  expect(Object.keys(unzipSync(archive))).toEqual(['3/4/2.png']);
});

test('iOS gets one folder reference in its resources, also after a second prebuild', async () => {
  writeProjectFile('ios/App.xcodeproj/project.pbxproj', EMPTY_XCODE_PROJECT);
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  await runMod('ios', 'xcodeproj', project);
  await runMod('ios', 'xcodeproj', project);
  expect(project.writeSync().match(/path = "..\/assets\/tiles";.*lastKnownFileType = folder;/g)).toHaveLength(
    1,
  );
  expect(project.pbxResourcesBuildPhaseObj().files).toMatchObject([{ comment: 'tiles in Resources' }]);
});
