import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { ContentError } from '../content/ContentError.js';
import { parseYaml } from '../content/parseYaml.js';
import { parseNoticeCsv } from './parseNoticeCsv.js';

const MAX_FILE_BYTES = 1_000_000;

function decodeText(bytes, encoding, file) {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    const message = `is not ${encoding} text; save it as "CSV UTF-8", or pass --encoding (such as windows-1252)`;
    throw new ContentError([{ file, message }]);
  }
}

function parseNoticeYaml(text, file) {
  const document = parseYaml(text, file);
  const notices = document?.notices ?? document;
  if (!Array.isArray(notices)) throw new ContentError([{ file, message: 'must be a list of notices' }]);
  return notices.map((fields, index) => ({ record: `notice ${index + 1}`, fields }));
}

/**
 * Reads a `.yaml`, `.yml` or `.json` file as YAML, and any other file as CSV.
 * @returns {Promise<{ file: string, record: string, fields: object }[]>} The input of `publishNotices`.
 * @throws {ContentError}
 */
export async function readNoticeFile(filePath, { encoding = 'utf-8' } = {}) {
  const file = path.basename(filePath);
  const stats = await stat(filePath);
  if (!stats.isFile() || stats.size > MAX_FILE_BYTES) {
    throw new ContentError([{ file, message: `must be a file of at most ${MAX_FILE_BYTES} bytes` }]);
  }
  const text = decodeText(await readFile(filePath), encoding, file);
  const parseEntries = /\.(ya?ml|json)$/i.test(file) ? parseNoticeYaml : parseNoticeCsv;
  const entries = parseEntries(text, file);
  if (entries.length === 0) throw new ContentError([{ file, message: 'contains no notice' }]);
  return entries.map((entry) => ({ ...entry, file }));
}
