import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { assertFileSize, FileError } from '../domain/fileError.js';

const readText = async (file) => {
  try {
    return await file.text();
  } catch (error) {
    // iOS rejects bytes that are not valid Unicode; Android decodes them to U+FFFD.
    throw new FileError('file_unreadable', 'The picked file could not be read as text', { cause: error });
  }
};

/**
 * Opens the system's file picker.
 * @returns {Promise<{ name: string, text: string } | null>} null when the user cancels
 * @throws {FileError}
 */
const pickTextFile = async ({ maxBytes }) => {
  // No type filter: Android providers report CSV and GPX files under many MIME types.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;

  const cachedCopy = new File(assets[0].uri);
  try {
    assertFileSize(cachedCopy.size, maxBytes);
    return { name: assets[0].name, text: await readText(cachedCopy) };
  } finally {
    cachedCopy.delete();
  }
};

/** Writes `text` to the cache directory as UTF-8 and opens the system's share sheet. */
const shareTextFile = async ({ name, text, mimeType }) => {
  // The file is not deleted afterwards: the receiving app may read it after the sheet closes.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};

export const files = { pickTextFile, shareTextFile };
