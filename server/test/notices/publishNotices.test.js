import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { insertRow } from '../../src/database/insertRow.js';
import { liftNotice } from '../../src/notices/liftNotice.js';
import { publishNotices } from '../../src/notices/publishNotices.js';
import { createZone } from '../support/builders.js';
import { createTestDatabase } from '../support/testDatabase.js';

const TODAY = '2027-01-11';
const DIESEL_FILTERS = [{ fuel_in: ['diesel'], euro_standard_lt: 6 }];

let database;
before(async () => {
  database = await createTestDatabase();
  const turin = await createZone(database.pool, { slug: 'it-turin', authority: 'Città di Torino' });
  await createZone(database.pool, { slug: 'it-rome' });
  await createZone(database.pool, { slug: 'de-mainz', valid_to: '2025-09-30' });
  await insertRow(database.pool, 'notice_templates', {
    id: 'orange',
    zone_ids: [turin.id],
    kind: 'weather_restriction',
    severity: 'ban',
    summary: 'Orange level.',
    vehicle_filters: JSON.stringify(DIESEL_FILTERS),
    time_window: '08:00–19:00',
  });
});
after(() => database.drop());
beforeEach(() => database.pool.query('DELETE FROM notices'));

const buildRow = (fields) => ({
  zone: 'it-turin',
  effective_date: '2027-01-12',
  template: 'orange',
  ...fields,
});
const readNotices = async () => (await database.pool.query('SELECT * FROM notices')).rows;

function publishRows(rows, options) {
  const entries = rows.map((fields, index) => ({ file: 'day.csv', record: `row ${index + 2}`, fields }));
  return publishNotices({ pool: database.pool, entries, today: TODAY, ...options });
}

async function publishAndLift() {
  const [{ notice }] = await publishRows([buildRow()]);
  return liftNotice({ pool: database.pool, noticeId: notice.id });
}

test('a template supplies the filters, hours and text, and the zone supplies the authority', async () => {
  await publishRows([buildRow()]);
  const [notice] = await readNotices();
  assert.deepEqual(
    [notice.vehicle_filters, notice.time_window, notice.summary, notice.source_authority],
    [DIESEL_FILTERS, '08:00–19:00', 'Orange level.', 'Città di Torino'],
  );
});

test('a filled cell overrides the template and a blank one does not', async () => {
  await publishRows([buildRow({ summary: 'Until Wednesday.', time_window: ' ' })]);
  const [notice] = await readNotices();
  assert.deepEqual([notice.summary, notice.time_window], ['Until Wednesday.', '08:00–19:00']);
});

test('cells are read as an editor types them', async () => {
  const cells = {
    zone: ' IT-Turin',
    kind: 'Temporary ban',
    affected_classes: 'Truck; Van',
    remarks: 'Phoned',
  };
  await publishRows([buildRow({ ...cells, vehicle_filters: '{ gross_weight_t_gt: 7.5 }' })]);
  const [notice] = await readNotices();
  assert.deepEqual(
    [notice.kind, notice.affected_classes, notice.vehicle_filters],
    ['temporary_ban', ['truck', 'van'], [{ gross_weight_t_gt: 7.5 }]],
  );
});

test('publishing the same rows twice changes nothing', async () => {
  await publishRows([buildRow()]);
  const expectedNotices = await readNotices();
  const [{ outcome }] = await publishRows([buildRow()]);
  assert.equal(outcome, 'unchanged');
  assert.deepEqual(await readNotices(), expectedNotices);
});

test('two editors publishing at once create one notice', async () => {
  const results = await Promise.all([publishRows([buildRow()]), publishRows([buildRow()])]);
  assert.deepEqual(results.map(([{ outcome }]) => outcome).sort(), ['new', 'unchanged']);
});

test('a correction keeps the id and moves published_at forward', async () => {
  const [{ notice: original }] = await publishRows([buildRow()]);
  await publishRows([buildRow({ effective_until: '2027-01-14' })]);
  const [notice] = await readNotices();
  assert.deepEqual([notice.id, notice.effective_until], [original.id, '2027-01-14']);
  assert.ok(notice.published_at > original.published_at);
});

test('a notice that has begun can be extended', async () => {
  await publishRows([buildRow()]);
  const [{ outcome }] = await publishRows([buildRow({ effective_until: '2027-01-15' })], {
    today: '2027-01-13',
  });
  assert.equal(outcome, 'corrected');
});

test('a dry run reports the outcome and writes nothing', async () => {
  const [{ outcome }] = await publishRows([buildRow()], { isDryRun: true });
  assert.equal(outcome, 'new');
  assert.deepEqual(await readNotices(), []);
});

test('publishing the same row again leaves a lifted notice lifted', async () => {
  const { lifted_at } = await publishAndLift();
  const [{ outcome }] = await publishRows([buildRow()]);
  assert.equal(outcome, 'still_lifted');
  assert.equal((await readNotices())[0].lifted_at, lifted_at);
});

test('a changed row puts a lifted notice back in force', async () => {
  await publishAndLift();
  await publishRows([buildRow({ summary: 'Imposed again.' })]);
  assert.equal((await readNotices())[0].lifted_at, null);
});

test('shouldReinstate puts a lifted notice back in force', async () => {
  await publishAndLift();
  await publishRows([buildRow()], { shouldReinstate: true });
  assert.equal((await readNotices())[0].lifted_at, null);
});

test('lifting a notice twice keeps the first time', async () => {
  const { id, lifted_at } = await publishAndLift();
  assert.equal((await liftNotice({ pool: database.pool, noticeId: id })).lifted_at, lifted_at);
});

const INVALID_ROWS = [
  ['an unknown zone', { zone: 'it-torino' }, /zone: unknown zone "it-torino"/],
  ['an abolished zone', { zone: 'de-mainz' }, /zone: de-mainz is not in force/],
  ['an unknown template', { template: 'red' }, /template: unknown template "red"/],
  ["another zone's template", { zone: 'it-rome' }, /template: "orange" is not a template of it-rome/],
  ['a past date', { effective_date: '2027-01-10' }, /effective_date: 2027-01-10 is in the past/],
  ['a date next year', { effective_date: '2028-01-12' }, /effective_date: 2028-01-12 is more than/],
  ['an end before the start', { effective_until: '2027-01-11' }, /effective_until: 2027-01-11 is before/],
  ['an unknown severity', { severity: 'high' }, /severity: "high" is not one of/],
  ['an unknown class', { affected_classes: 'lorry' }, /affected_classes.0: "lorry" is not one of/],
  ['bus without coach', { affected_classes: 'bus' }, /affected_classes: lists bus without coach/],
  ['an empty filter list', { vehicle_filters: '[]' }, /vehicle_filters: must not be an empty list/],
  ['a misspelt column', { effective_untill: '2027-01-14' }, /unknown field effective_untill/],
  ['no summary and no template', { template: '' }, /summary: is required without a template/],
  ['a conflict with an earlier row', { summary: 'Other.' }, /kind: row 2 has the same zone, date and kind/],
];

for (const [description, fields, expectedMessage] of INVALID_ROWS) {
  test(`a row with ${description} is named and nothing is published`, async () => {
    const expectedLine = new RegExp(`day.csv: row 3: ${expectedMessage.source}`);
    await assert.rejects(publishRows([buildRow(), buildRow(fields)]), expectedLine);
    assert.deepEqual(await readNotices(), []);
  });
}
