import { addChecksum, parseWithChecksum } from '../../app/sync/checksum.js';
import { buildNotice, buildTrip, buildVehicle, buildZone } from '../support/builders.js';
import { createSyncedDevice } from '../support/device.js';

const MAX_ROW_BYTES = 1_200_000;

const buildList = (count, build) => Array.from({ length: count }, (_, index) => build(index));
const buildPositions = (count) => buildList(count, (index) => [13 + index / 7e5, 52 + index / 9e5]);
const buildFleet = (count) =>
  buildList(count, (index) => buildVehicle({ id: `vehicle-${index}`, plate: `TR-${index}` }));
const buildRoutedTrips = (count) =>
  buildList(count, (index) => buildTrip({ id: `trip-${index}`, route: { points: buildPositions(5000) } }));

const getLargestRowBytes = ({ storage }) =>
  Math.max(...[...storage.rows.values()].map((value) => Buffer.byteLength(value)));
const listRowsContaining = ({ storage }, text) =>
  [...storage.rows].filter(([, value]) => value.includes(text));

it('stores each outline under its own key, and rewrites only the one that changed', async () => {
  const zones = [buildZone(), buildZone({ id: 'zone-2', name: 'Potsdam' })];
  const { api, device } = await createSyncedDevice({ records: { zones } });
  const unchangedRows = listRowsContaining(device, 'Potsdam');
  api.putRecords('zones', [buildZone({ name: 'Berlin centre' })]);

  await device.sync();

  expect(listRowsContaining(device, 'MultiPolygon')).toHaveLength(2);
  expect(listRowsContaining(device, 'Potsdam')).toEqual(unchangedRows);
});

it('splits an outline of several megabytes over rows', async () => {
  const geometry = { type: 'MultiPolygon', coordinates: [[buildPositions(80_000)]] };
  const { device } = await createSyncedDevice({ records: { zones: [buildZone({ geometry })] } });

  await device.restart();

  expect(getLargestRowBytes(device)).toBeLessThan(MAX_ROW_BYTES);
  expect(JSON.stringify(device.getRecords('zones')[0].geometry)).toBe(JSON.stringify(geometry));
});

it.each(['', 'x'])('splits no surrogate pair between rows, after the prefix "%s"', async (prefix) => {
  const notices = [buildNotice({ summary: prefix + '🚛'.repeat(300_000) })];
  const { device } = await createSyncedDevice({ records: { notices } });
  expect([...device.storage.rows.values()].every((value) => value.isWellFormed())).toBe(true);
});

it('keeps rows small with 5,000 vehicles, their queued edits and trips with routes', async () => {
  const vehicles = buildFleet(5000);
  const trips = buildRoutedTrips(15);
  const { device } = await createSyncedDevice({ records: { vehicles, trips } });
  await device.runtime.editor.saveRecords('vehicles', vehicles);
  await device.runtime.editor.saveRecords('trips', trips);

  await device.restart();

  expect(getLargestRowBytes(device)).toBeLessThan(MAX_ROW_BYTES);
  expect(device.getData().pendingEditCount).toBe(5015);
  expect(device.getRecords('vehicles')).toHaveLength(5000);
});

it('adds no row for each small sync', async () => {
  const { api, device } = await createSyncedDevice({ records: { notices: [buildNotice()] } });
  const rowCount = device.storage.rows.size;

  for (let index = 0; index < 10; index += 1) {
    api.putRecords('notices', [buildNotice({ id: `added-${index}` })]);
    await device.sync();
  }

  expect(device.storage.rows.size).toBe(rowCount);
});

it('sends a large import with a bounded number of cache writes', async () => {
  const { api, device } = await createSyncedDevice();
  await device.runtime.editor.saveRecords('vehicles', buildFleet(250));
  device.storage.writtenKeys.length = 0;

  await device.sync();

  expect(api.getRecords('vehicles')).toHaveLength(250);
  expect(device.storage.writtenKeys.filter((key) => key === 'cache/head')).toHaveLength(5);
  expect(device.listStoredKeys('queue/')).toEqual([]);
});

it('discards a cache of another format version', async () => {
  const { device } = await createSyncedDevice({ records: { zones: [buildZone()] } });
  const head = parseWithChecksum(device.storage.rows.get('cache/head'));
  device.storage.rows.set('cache/head', addChecksum(JSON.stringify({ ...head, version: 0 })));

  await device.restart();

  expect(device.getData().isCacheComplete).toBe(false);
  expect(device.listStoredKeys('cache/')).toEqual([]);
});

it('rejects an edit that would not fit a row', async () => {
  const { device } = await createSyncedDevice();
  const trip = buildTrip({ route: { points: buildPositions(20_000) } });
  await expect(device.save('trips', trip)).rejects.toThrow('the limit is 400000');
});
