import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { prepareTiles, useTileSource } from '../../app/native/map/tileSource.js';

jest.mock('../../assets/tileSet.json', () => ({ version: 'v2' }));

const describeOn = (platform) => (Platform.OS === platform ? describe : () => {});
const directory = new Directory(Paths.cache, 'tiles');
const listFileNames = () => directory.list().map(({ name }) => name);

let copyFile;

beforeEach(() => {
  if (directory.exists) directory.delete();
  useTileSource.setState(useTileSource.getInitialState());
  copyFile = jest
    .spyOn(File.prototype, 'copy')
    .mockImplementation(async (destination) => destination.create());
});

afterEach(() => copyFile.mockRestore());

describeOn('ios')('on iOS', () => {
  test('the tiles are read in the app bundle', async () => {
    await prepareTiles();
    expect(useTileSource.getState().url).toBe(`${Paths.bundle.uri}tiles`);
    expect(copyFile).not.toHaveBeenCalled();
  });
});

describeOn('android')('on Android', () => {
  test('the tiles are read in a copy of the archive', async () => {
    await prepareTiles();
    expect(useTileSource.getState().url).toBe(`jar:${Paths.cache.uri}tiles/v2.zip!`);
  });

  test('the archive is copied once, although two maps ask at the same time', async () => {
    await Promise.all([prepareTiles(), prepareTiles()]);
    await prepareTiles();
    expect(copyFile).toHaveBeenCalledTimes(1);
  });

  test('an interrupted copy is not used, and the next map repeats it', async () => {
    copyFile.mockImplementationOnce(async (destination) => {
      destination.create();
      throw new Error('No space left on device');
    });
    await expect(prepareTiles()).rejects.toThrow('No space left');
    expect(useTileSource.getState().url).toBeNull();
    await prepareTiles();
    expect(listFileNames()).toEqual(['v2.zip']);
  });

  test('the copy of an earlier tile set is deleted', async () => {
    new File(directory, 'v1.zip').create({ intermediates: true });
    await prepareTiles();
    expect(listFileNames()).toEqual(['v2.zip']);
  });
});
