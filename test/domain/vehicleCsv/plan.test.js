import { readTable } from '../../../app/domain/vehicleCsv/readTable.js';
import { parseVehicleTable } from '../../../app/domain/vehicleImport.js';
import { planVehicleImport } from '../../../app/domain/vehicleImportPlan.js';
import { buildVehicle } from '../../support/builders.js';

const HEADER = 'Plate,Class,Euro standard,Fuel,Gross weight,First registered';

const planLines = (lines, { fleet = [buildVehicle()], vehicleLimit = null } = {}) => {
  const { rows } = parseVehicleTable(readTable(lines.join('\n')), { fleet });
  return planVehicleImport({ rows, fleet, vehicleLimit });
};

test('a known plate is updated and keeps the fields that the file lacks or leaves empty', () => {
  const { records, rows } = planLines([HEADER, 'tr 4471,truck,5,diesel,18,']);
  expect(records).toEqual([buildVehicle({ euro_standard: 5 })]);
  expect(rows).toMatchObject([{ action: 'update', changedFields: ['euro_standard'] }]);
});

test('a file with only plates and dates completes known vehicles', () => {
  const { records } = planLines(['Plate,First registered', 'TR-4471,2019-10-23']);
  expect(records).toEqual([buildVehicle({ first_registered_on: '2019-10-23' })]);
});

test('a row that changes nothing is not saved again', () => {
  expect(planLines([HEADER, 'TR-4471,truck,6,diesel,18,2021-05-01'])).toMatchObject({
    records: [],
    counts: { unchanged: 1 },
  });
});

test('a vehicle that is no longer a hybrid loses its engine fuel', () => {
  const fleet = [buildVehicle({ fuel: 'hybrid', engine_fuel: 'petrol' })];
  expect(planLines(['Plate,Fuel', 'TR-4471,diesel'], { fleet }).records[0].engine_fuel).toBeNull();
});

test('an electric vehicle corrected to diesel needs a Euro standard', () => {
  const fleet = [buildVehicle({ fuel: 'electric', euro_standard: 0 })];
  expect(planLines(['Plate,Fuel', 'TR-4471,diesel'], { fleet }).rows[0].errors).toMatchObject([
    { code: 'value_missing', field: 'euro_standard' },
  ]);
});

test('new vehicles take the free slots in file order, and updates need none', () => {
  const lines = [HEADER, 'AB-1,van,6,diesel,3,', 'AB-2,van,6,diesel,3,', 'TR-4471,truck,5,diesel,18,'];
  const { rows } = planLines(lines, { vehicleLimit: 2 });
  expect(rows.map(({ action }) => action)).toEqual(['create', 'over_limit', 'update']);
});

test('a trailer counts as skipped, not as an error', () => {
  expect(planLines([HEADER, 'AB-1,trailer,,,,', 'AB-2,van,,,,']).counts).toMatchObject({
    skipped: 1,
    invalid: 1,
  });
});
