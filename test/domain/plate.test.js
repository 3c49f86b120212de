import {
  filterVehiclesByPlate,
  isValidPlate,
  normalizePlate,
  sortVehiclesByPlate,
} from '../../app/domain/plate.js';
import plateCases from '../fixtures/plates.json';

const toVehicles = (plates) => plates.map((plate) => ({ plate }));

describe('normalizePlate', () => {
  test.each(plateCases)('stores "$input" as "$expected"', ({ input, expected, is_valid }) => {
    expect(normalizePlate(input)).toBe(expected);
    expect(isValidPlate(expected)).toBe(is_valid);
  });

  test('keeps plates apart that differ only in their separators', () => {
    expect(normalizePlate('B NO 1234')).not.toBe(normalizePlate('BN O 1234'));
  });

  test.each([
    ['full-width characters', 'ＴＲ　４４７１'],
    ['an en dash and no-break spaces', 'TR\u00A0–\u00A04471'],
    ['invisible characters', '\u200ETR-44\u200B71'],
  ])('normalises %s', (_description, input) => {
    expect(normalizePlate(input)).toBe('TR-4471');
  });
});

test.each([
  ['A', false],
  ['A1', true],
  ['ABCDEF-12345', true],
  ['ABCDEF-123456', false],
])('a plate has 2 to 12 characters: %s is %s', (plate, expected) => {
  expect(isValidPlate(plate)).toBe(expected);
});

test('the search ignores case, accents and separators', () => {
  const vehicles = toVehicles(['GÖ-AB-123', 'TR-4471']);
  expect(filterVehiclesByPlate(vehicles, 'goab 1')).toEqual([{ plate: 'GÖ-AB-123' }]);
});

test('numbers in plates sort by value', () => {
  expect(sortVehiclesByPlate(toVehicles(['TR-10', 'TR-9', 'AB-1']))).toEqual(
    toVehicles(['AB-1', 'TR-9', 'TR-10']),
  );
});
