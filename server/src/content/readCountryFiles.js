import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { countryFileSchema } from './catalogueSchema.js';
import { throwIfProblems } from './ContentError.js';
import { PARSE_OPTIONS } from './fieldSchemas.js';
import { parseYaml } from './parseYaml.js';

/** Converts a zod path to `{ record, field }`, naming list items by slug or id: `zones[de-berlin]`. */
function locateIssue(document, issuePath) {
  const segments = [];
  let value = document;
  for (const key of issuePath) {
    value = value?.[key];
    if (typeof key === 'number') segments[segments.length - 1] += `[${value?.slug ?? value?.id ?? key}]`;
    else segments.push(key);
  }
  const record = segments[0]?.endsWith(']') ? segments.shift() : undefined;
  return { record, field: segments.join('.') };
}

/**
 * Reads and validates the structure of every YAML file in `directory`.
 * @returns {Promise<object[]>} The parsed files, each with its name in `file`.
 * @throws {import('./ContentError.js').ContentError}
 */
export async function readCountryFiles(directory) {
  const fileNames = (await readdir(directory)).filter((name) => /^[^.].*\.ya?ml$/i.test(name)).sort();
  const problems = fileNames.length === 0 ? [{ file: directory, message: 'contains no .yaml file' }] : [];
  const countryFiles = [];
  for (const file of fileNames) {
    const document = parseYaml(await readFile(path.join(directory, file), 'utf8'), file);
    const { data, error } = countryFileSchema.safeParse(document, PARSE_OPTIONS);
    if (data) countryFiles.push({ ...data, file });
    for (const issue of error?.issues ?? []) {
      problems.push({ file, ...locateIssue(document, issue.path), message: issue.message });
    }
  }
  throwIfProblems(problems);
  return countryFiles;
}
