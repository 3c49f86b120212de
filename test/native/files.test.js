import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from '../../app/native/files.js';

// The file system is Expo's own in-memory mock; only the two system dialogs are replaced.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const stubPickedFile = (text) => {
  const file = new File(Paths.cache, 'picked-copy.csv');
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'fleet.csv', uri: file.uri }] });
  return file;
};

test('a picked file is returned with its name, and its cached copy is deleted', async () => {
  const cachedCopy = stubPickedFile('GÖ-AB 123');
  expect(await files.pickTextFile({ maxBytes: 100 })).toEqual({ name: 'fleet.csv', text: 'GÖ-AB 123' });
  expect(cachedCopy.exists).toBe(false);
});

test('cancelling the picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickTextFile({ maxBytes: 100 })).toBeNull();
});

test('a file over maxBytes is refused', async () => {
  stubPickedFile('123456');
  await expect(files.pickTextFile({ maxBytes: 5 })).rejects.toMatchObject({ code: 'file_too_large' });
});

test('a file that the platform cannot decode is reported as unreadable', async () => {
  stubPickedFile('text');
  jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('Unknown text encoding'));
  await expect(files.pickTextFile({ maxBytes: 100 })).rejects.toMatchObject({ code: 'file_unreadable' });
});

test('sharing replaces an earlier file of the same name', async () => {
  await files.shareTextFile({ name: 'fleet.csv', text: 'a long first export', mimeType: 'text/csv' });
  await files.shareTextFile({ name: 'fleet.csv', text: 'second', mimeType: 'text/csv' });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('second');
  expect(options).toEqual({ mimeType: 'text/csv' });
});
