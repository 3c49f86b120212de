import { compileVehicleFilters } from '../../app/domain/vehicleFilters.js';
import { buildVehicle } from '../support/builders.js';

const matchVehicle = (filters, fields) => compileVehicleFilters(filters)(buildVehicle(fields));

test.each([
  [['hybrid'], true],
  [['diesel', 'petrol'], true],
  [['diesel'], 'engine_fuel'],
  [['petrol', 'gas'], 'engine_fuel'],
  [['gas'], false],
])('a hybrid without an engine fuel against fuel_in %j gives %s', (fuels, expectedResult) => {
  expect(matchVehicle([{ fuel_in: fuels }], { fuel: 'hybrid' })).toBe(expectedResult);
});

test.each([
  [{ gross_weight_t_gt: 18 }, false],
  [{ gross_weight_t_lte: 18 }, true],
  [{ euro_standard_lt: 6 }, false],
  [{ first_registered_on_gte: '2021-05-01' }, true],
  [{ first_registered_on_lt: '2021-05-01' }, false],
])('a vehicle exactly at the limit of %j gives %s', (filter, expectedResult) => {
  expect(matchVehicle([filter])).toBe(expectedResult);
});

test.each(['electric', 'hydrogen'])('a vehicle with fuel %s never matches euro_standard_lt', (fuel) => {
  expect(matchVehicle([{ euro_standard_lt: 6 }], { fuel, euro_standard: 0 })).toBe(false);
});

describe('with an unknown plate country', () => {
  const foreignPlate = { plate_country_not_in: ['DE'] };

  test.each([
    ['a failed condition decides its filter', [{ ...foreignPlate, class_in: ['van'] }], false],
    [
      'a met condition leaves its filter indeterminate',
      [{ ...foreignPlate, class_in: ['truck'] }],
      'plate_country',
    ],
    ['a matching filter decides the list', [foreignPlate, { class_in: ['truck'] }], true],
    ['a failed filter leaves the list indeterminate', [foreignPlate, { class_in: ['van'] }], 'plate_country'],
  ])('%s', (_, filters, expectedResult) => {
    expect(matchVehicle(filters, { plate_country: null })).toBe(expectedResult);
  });
});
