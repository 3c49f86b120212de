import { readFileSync } from 'node:fs';
import i18n from '../../app/locales/i18n.js';
import { DEPENDENCY_NOT_SAVED } from '../../app/sync/editRules.js';
import { UNREADABLE_EDIT } from '../../app/sync/queueStorage.js';

/** Reads the `code` union of the API's error schema from the generated types. */
function readServerErrorCodes() {
  const [union] = readFileSync('app/api/schema.d.ts', 'utf8').match(/code:[^;]*plate_taken[^;]*;/);
  return [...union.matchAll(/["'](\w+)["']/g)].map(([, code]) => code);
}

test('every error code of the server and of the app has a text', () => {
  const codes = [...readServerErrorCodes(), 'network', 'timeout', DEPENDENCY_NOT_SAVED, UNREADABLE_EDIT];

  expect(codes).toContain('invite_email_mismatch');
  expect(codes.filter((code) => !i18n.exists(`errors.${code}`))).toEqual([]);
});
