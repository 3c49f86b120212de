import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../../../app/domain/vehicleCsv/readTable.js';
import { parseVehicleCsv } from '../../../app/domain/vehicleImport.js';
import expectedVehicles from '../../fixtures/fleets/fleet-expected.json';

const HEADER = 'Plate,Class,Euro standard,Fuel,Gross weight';
const ROW = 'TR-4471,truck,6,diesel,18';
const TRUCK = { plate: 'TR-4471', class: 'truck', euro_standard: 6, fuel: 'diesel', gross_weight_t: 18 };

const readFixture = (language) =>
  readFileSync(path.resolve(`test/fixtures/fleets/fleet-${language}.csv`), 'utf8');
const parseLines = (lines, options) => parseVehicleCsv(lines.join('\n'), options);

test.each(['en', 'de', 'fr'])('the fleet is the same as the %s office saves it', (language) => {
  expect(parseVehicleCsv(readFixture(language), { today: '2027-01-12' })).toEqual({
    vehicles: expectedVehicles,
    errors: [],
  });
});

test.each([
  ['a title that contains the delimiter', ['Fleet, depot north, January', '', HEADER, ROW]],
  ['a separator hint', ['sep=,', HEADER, ROW]],
  ['a totals row', [HEADER, ROW, 'Total,,,,18']],
  ['a repeated header', [HEADER, ROW, HEADER]],
  ['a note in an unused column', [`${HEADER},Note`, `${ROW},`, ',,,,,checked']],
  ['padded and quoted cells', [HEADER, 'TR-4471, "truck", 6 , "diesel", 18']],
  ['a trailing delimiter', [HEADER, `${ROW},`]],
  ['field names as titles', ['plate|class|euro_standard|fuel|grossWeightT', ROW.replaceAll(',', '|')]],
  ['field codes as titles', ['A;J;V.9;P.3;F.2', 'TR 4471;N3;EURO VI;Diesel;18000']],
  [
    'field codes beside titles',
    ['A Kennzeichen;Fahrzeugklasse (J);V.9;Kraftstoff / Fuel;F.2 zGG in kg', 'TR 4471;N3;6;Diesel;18000'],
  ],
  ['other weights beside the gross weight', [`${HEADER},Weight,Weight (empty)`, `${ROW},9,8`]],
])('a file with %s gives the same result', (_description, lines) => {
  expect(parseLines(lines)).toEqual({ vehicles: [TRUCK], errors: [] });
});

test.each([
  ['no_rows', 'an empty file', ''],
  ['no_rows', 'a header alone', HEADER],
  ['file_not_utf8', 'Windows-1252 text', Buffer.from(`${HEADER}\nGÖ-1,van,6,diesel,3`, 'latin1').toString()],
  ['file_not_utf8', 'UTF-16 text', Buffer.from(`${HEADER}\n${ROW}`, 'utf16le').toString()],
  ['file_is_workbook', 'an Excel workbook', 'PK\u0003\u0004\u0014\u0000'],
  ['file_too_large', 'over 2 MB of UTF-8', 'ö'.repeat(MAX_IMPORT_BYTES / 2 + 1)],
  ['too_many_rows', 'over 5,000 rows', HEADER + `\n${ROW}`.repeat(MAX_IMPORT_ROWS + 1)],
  ['too_many_columns', 'over 200 columns', 'a,'.repeat(200)],
  ['quote_invalid', 'an unclosed quote', `${HEADER}\n"${ROW}\n${ROW}`],
])('%s is the only result for %s', (code, _description, text) => {
  expect(parseVehicleCsv(text)).toEqual({ vehicles: [], errors: [expect.objectContaining({ code })] });
});

test('exactly 5,000 rows are read', () => {
  const rows = Array.from({ length: MAX_IMPORT_ROWS }, (_, index) => `TR-${index},van,6,diesel,3.5`);
  expect(parseLines([HEADER, ...rows]).vehicles).toHaveLength(MAX_IMPORT_ROWS);
});

describe('rows', () => {
  test('an error names the spreadsheet row, the field and the value, and the other rows are kept', () => {
    expect(parseLines(['Fleet', '', HEADER, 'AB-1,boat,6,diesel,18', ROW])).toEqual({
      vehicles: [TRUCK],
      errors: [{ code: 'value_unknown', row: 4, field: 'class', value: 'boat' }],
    });
  });

  test('a missing Euro standard is never guessed', () => {
    expect(parseLines([HEADER, 'TR-4471,truck,,diesel,18']).errors).toEqual([
      { code: 'value_missing', row: 2, field: 'euro_standard' },
    ]);
  });

  test('a trailer is skipped with a message', () => {
    expect(parseLines([HEADER, 'TR-9,Auflieger,,,39']).errors).toEqual([{ code: 'trailer_skipped', row: 2 }]);
  });

  test('an unquoted decimal comma does not cut the weight short', () => {
    expect(parseLines([`${HEADER},Note`, 'TR-4471,truck,6,diesel,7,5,']).errors).toEqual([
      { code: 'too_many_cells', row: 2 },
    ]);
  });

  test('a repeated row is imported once', () => {
    expect(parseLines([HEADER, ROW, 'tr 4471,Lkw,VI,Diesel,18000'])).toMatchObject({
      vehicles: [TRUCK],
      errors: [{ code: 'plate_repeated', row: 3, other_row: 2 }],
    });
  });

  test('neither of two different rows with one plate is imported', () => {
    expect(parseLines([HEADER, ROW, 'TR-4471,truck,5,diesel,18'])).toMatchObject({
      vehicles: [],
      errors: [
        { code: 'plate_conflict', row: 2, other_row: 3 },
        { code: 'plate_conflict', row: 3, other_row: 2 },
      ],
    });
  });
});

describe('columns', () => {
  test('an unrecognised column is reported until the user assigns it', () => {
    const lines = ['Plate,Class,Euro,Fuel,Össztömeg', ROW];
    expect(parseLines(lines).errors[0]).toEqual({ code: 'column_missing', field: 'gross_weight_t' });
    expect(parseLines(lines, { assignedColumns: { gross_weight_t: 4 } })).toEqual({
      vehicles: [TRUCK],
      errors: [],
    });
  });

  test('two gross weight columns are left to the user', () => {
    const { errors } = parseLines(['Plate,Class,Euro,Fuel,PTAC,PTRA', `${ROW},44`]);
    expect(errors[0]).toEqual({ code: 'column_ambiguous', field: 'gross_weight_t' });
  });

  test('cells pasted without a header keep their first row', () => {
    const assignedColumns = { plate: 0, class: 1, euro_standard: 2, fuel: 3, gross_weight_t: 4 };
    expect(parseVehicleCsv(ROW.replaceAll(',', '\t'), { assignedColumns }).vehicles).toEqual([TRUCK]);
  });

  test('a column in pounds is not read as kilograms', () => {
    expect(parseLines([`${HEADER} (lbs)`, 'TR-4471,truck,6,diesel,16500']).errors).toMatchObject([
      { code: 'weight_invalid' },
    ]);
  });
});
