import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { getUtcDate } from '../../src/contracts/access.js';
import { readNoticeFile } from '../../src/notices/readNoticeFile.js';
import { createNotice, createZone } from '../support/builders.js';
import { runAdmin } from '../support/runAdmin.js';
import { createTestDatabase } from '../support/testDatabase.js';

const TOMORROW = getUtcDate(Date.now(), 1);
const CSV_TEXT = `zone;effective_date;kind;severity;summary\nde-munich;${TOMORROW};temporary_ban;ban;Glätte\n`;

let database;
let directory;
before(async () => {
  database = await createTestDatabase();
  directory = await mkdtemp(path.join(tmpdir(), 'zoneahead-notices-'));
});
after(() => Promise.all([database.drop(), rm(directory, { recursive: true })]));

const runCommand = (...args) => runAdmin(database.databaseUrl, args);

async function writeNoticeFile(name, content) {
  const filePath = path.join(directory, name);
  await writeFile(filePath, content);
  return filePath;
}

test('publish-notices stores the rows of a CSV file with a byte order mark', async () => {
  const zone = await createZone(database.pool, { slug: 'de-munich' });
  const { stdout } = await runCommand('publish-notices', await writeNoticeFile('a.csv', `\uFEFF${CSV_TEXT}`));
  const { rows } = await database.pool.query('SELECT summary FROM notices WHERE zone_id = $1', [zone.id]);
  assert.match(stdout, /Done: 1 new\./);
  assert.deepEqual(rows, [{ summary: 'Glätte' }]);
});

test('list-notices shows a lifted notice as lifted and omits past ones', async () => {
  const zone = await createZone(database.pool);
  const notice = await createNotice(database.pool, { zone_id: zone.id });
  const pastNotice = await createNotice(database.pool, { zone_id: zone.id, effective_date: '2020-01-01' });
  await runCommand('lift-notice', notice.id);
  const { stdout } = await runCommand('list-notices');
  assert.match(stdout, new RegExp(`^lifted .* ${notice.id}$`, 'm'));
  assert.ok(!stdout.includes(pastNotice.id));
});

test('lift-notice fails for an unknown id', async () => {
  const { exitCode, stderr } = await runCommand('lift-notice', 'de-munich');
  assert.equal(exitCode, 1);
  assert.match(stderr, /No notice has the id "de-munich"/);
});

test('a YAML file gives one entry per notice', async () => {
  const filePath = await writeNoticeFile('day.yaml', '- { zone: it-turin, effective_date: 2027-01-12 }\n');
  assert.deepEqual(await readNoticeFile(filePath), [
    { file: 'day.yaml', record: 'notice 1', fields: { zone: 'it-turin', effective_date: '2027-01-12' } },
  ]);
});

test('a file that is not UTF-8 is refused instead of publishing garbled text', async () => {
  const filePath = await writeNoticeFile('b.csv', Buffer.from(CSV_TEXT, 'latin1'));
  await assert.rejects(readNoticeFile(filePath), /b\.csv: is not utf-8 text/);
});

test('a Windows-1252 file is read when its encoding is given', async () => {
  const filePath = await writeNoticeFile('c.csv', Buffer.from(CSV_TEXT, 'latin1'));
  const [{ fields }] = await readNoticeFile(filePath, { encoding: 'windows-1252' });
  assert.equal(fields.summary, 'Glätte');
});

test('a file above the size limit is refused', async () => {
  const filePath = await writeNoticeFile('d.csv', Buffer.alloc(1_000_001));
  await assert.rejects(readNoticeFile(filePath), /at most 1000000 bytes/);
});
