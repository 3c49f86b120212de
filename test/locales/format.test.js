import { buildVehicle } from '../support/builders.js';
import { createTextContext, normalizeSpaces } from '../support/textContext.js';

const getFormat = (options) => createTextContext(options).format;

test('a weight keeps its decimals and uses the separator of the language', () => {
  expect(normalizeSpaces(getFormat({ language: 'de' }).formatWeight(7.49))).toBe('7,49 t');
});

test('a weight in kilograms has no floating-point residue', () => {
  expect(normalizeSpaces(getFormat({ weightUnit: 'kg' }).formatWeight(4.35))).toBe('4,350 kg');
});

test('a distance is converted to miles', () => {
  expect(normalizeSpaces(getFormat({ distanceUnit: 'mi' }).formatDistance(3000))).toBe('1.9 mi');
});

test('a time of today has no date', () => {
  expect(getFormat().formatDateTime(new Date(2027, 0, 11, 0, 5))).toBe('00:05');
});

test('a time of another day has its date', () => {
  expect(getFormat().formatDateTime(new Date(2027, 0, 9, 14, 5))).toBe('9 Jan, 14:05');
});

test('tomorrow is named together with its date', () => {
  expect(getFormat().formatRelativeDay('2027-01-12')).toMatch(/^Tomorrow, Tue,? 12 Jan$/);
});

test('a country has its everyday name in Dutch', () => {
  expect(getFormat({ language: 'nl' }).formatCountry('FR')).toBe('Frankrijk');
});

test('a country is named in the language', () => {
  expect(getFormat({ language: 'de' }).formatCountry('AT')).toBe('Österreich');
});

test('the last item of a list follows "and"', () => {
  expect(getFormat().formatList(['Paris', 'Lyon', 'Lille'])).toBe('Paris, Lyon and Lille');
});

test("a truck's Euro standard is a Roman numeral", () => {
  expect(normalizeSpaces(getFormat().formatVehicle(buildVehicle()))).toBe('Euro VI · Diesel · 18 t');
});

test('an electric vehicle has no Euro standard', () => {
  const van = buildVehicle({ class: 'van', fuel: 'electric', euro_standard: 0, gross_weight_t: 3.5 });

  expect(normalizeSpaces(getFormat().formatVehicle(van))).toBe('Electric · 3.5 t');
});
