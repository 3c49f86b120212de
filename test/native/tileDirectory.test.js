import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { getTileDirectoryUrl, prepareTiles, useTileRevision } from '../../app/native/map/tileDirectory.js';

jest.mock('../../assets/tileSet.json', () => ({ version: 'v2', directories: ['3', 'backdrop'] }));

const describeOn = (platform) => (Platform.OS === platform ? describe : () => {});

let copiedNames;
let copyDirectory;

beforeEach(() => {
  const copyRoot = new Directory(Paths.cache, 'tiles');
  if (copyRoot.exists) copyRoot.delete();
  copiedNames = [];
  copyDirectory = jest.spyOn(Directory.prototype, 'copy').mockImplementation(async function () {
    copiedNames.push(this.name);
  });
});

afterEach(() => copyDirectory.mockRestore());

describeOn('ios')('on iOS', () => {
  test('the tiles are read in the app bundle', async () => {
    await prepareTiles();
    expect(getTileDirectoryUrl()).toBe(`${Paths.bundle.uri}tiles`);
    expect(copiedNames).toEqual([]);
  });
});

describeOn('android')('on Android', () => {
  test('the tiles are copied once, although two maps ask at the same time', async () => {
    await Promise.all([prepareTiles(), prepareTiles()]);
    await prepareTiles();
    expect(copiedNames).toEqual(['3', 'backdrop']);
    expect(getTileDirectoryUrl()).toBe(`${Paths.cache.uri}tiles/v2`);
  });

  test('each copied directory raises the revision', async () => {
    const { revision } = useTileRevision.getState();
    await prepareTiles();
    expect(useTileRevision.getState().revision).toBe(revision + 2);
  });

  test('a failed copy resumes at the incomplete directory', async () => {
    copyDirectory.mockResolvedValueOnce().mockRejectedValueOnce(new Error('No space left on device'));
    await expect(prepareTiles()).rejects.toThrow('No space left');
    await prepareTiles();
    expect(copiedNames).toEqual(['backdrop']);
  });

  test('the copy of an earlier tile set is deleted', async () => {
    const earlierFile = new File(Paths.cache, 'tiles/v1/3.complete');
    earlierFile.create({ intermediates: true });
    await prepareTiles();
    expect(earlierFile.exists).toBe(false);
  });
});
