import fc from 'fast-check';
import { sortVehiclesByPlate } from '../../../app/domain/plate.js';
import { LANGUAGES } from '../../../app/domain/languages.js';
import { formatVehicleCsv } from '../../../app/domain/vehicleExport.js';
import {
  applyFuelRules,
  ENGINE_FUELS,
  EURO_STANDARDS,
  FUELS,
  VEHICLE_CLASSES,
} from '../../../app/domain/vehicleFields.js';
import { parseVehicleCsv } from '../../../app/domain/vehicleImport.js';
import { buildVehicle } from '../../support/builders.js';

const vehicleArbitrary = fc
  .record(
    {
      plate: fc.stringMatching(/^[A-FÖ0-9]{1,3}-?[0-9]{1,4}$/),
      class: fc.constantFrom(...VEHICLE_CLASSES),
      euro_standard: fc.constantFrom(...EURO_STANDARDS),
      fuel: fc.constantFrom(...FUELS),
      engine_fuel: fc.constantFrom(null, ...ENGINE_FUELS),
      gross_weight_t: fc.integer({ min: 500_000, max: 60_000_000 }).map((grams) => grams / 1e6),
      first_registered_on: fc.constantFrom(null, '2012-03-01'),
      plate_country: fc.constantFrom(null, 'DE', 'NA', 'XK'),
    },
    { noNullPrototype: true },
  )
  .map(applyFuelRules);
const fleetArbitrary = fc.uniqueArray(vehicleArbitrary, { minLength: 1, selector: ({ plate }) => plate });

const getFirstRow = (vehicle) => formatVehicleCsv([buildVehicle(vehicle)]).split('\r\n')[1];

test.each(LANGUAGES)('an export in %s imports back unchanged', (language) => {
  const property = fc.property(fleetArbitrary, (vehicles) => {
    expect(parseVehicleCsv(formatVehicleCsv(vehicles, language))).toEqual({
      vehicles: sortVehiclesByPlate(vehicles),
      errors: [],
    });
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('weights and standards are written so that no spreadsheet converts them', () => {
  expect(getFirstRow({ gross_weight_t: 7.5 })).toBe('TR-4471,Truck,Euro 6,Diesel,7500 kg,2021-05-01,PL,');
});

test.each(['012345', '12-34-56', '12E34', '1-DEC-20', 'MAI-12'])(
  'the plate %s stays text in a spreadsheet',
  (plate) => {
    expect(getFirstRow({ plate }).split(',')[0]).toBe(`'${plate}`);
  },
);

test('a cell never starts a formula', () => {
  expect(getFirstRow({ plate: '=1+1' }).split(',')[0]).toBe(`"'=1+1"`);
});
