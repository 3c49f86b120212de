import { parseWeight, toKilograms } from '../../app/domain/weight.js';

test.each([
  ['18', 18],
  ['7,49', 7.49],
  ['3.501', 3.501],
  ['0,750', 0.75],
  ['18.000', 18],
  ['18 000', 18],
  ["18'000", 18],
  ['3500', 3.5],
  ['500', 0.5],
  ['7.490 kg', 7.49],
  ['7,490.5kg', 7.4905],
  ['3.500,00', 3.5],
  ['19,5 t', 19.5],
  ['40 Tonnen', 40],
  ['3T5', 3.5],
  ['1.8E+04', 18],
])('"%s" is %d t', (text, expected) => {
  expect(parseWeight(text)).toEqual({ value: expected });
});

test.each(['0.49', '60.01', '499', '60001', '18 kg', '750 t'])('"%s" is out of range', (text) => {
  expect(parseWeight(text)).toEqual({ error: 'weight_out_of_range' });
});

test.each(['', 'heavy', '-18', '7.5-12', '>3.5', '1.2.3', '18 5', '16500 lbs', '18 m'])(
  '"%s" is not a weight',
  (text) => {
    expect(parseWeight(text)).toEqual({ error: 'weight_invalid' });
  },
);

test('a unit in the text overrides the default unit', () => {
  expect(parseWeight('7490 kg', 't')).toEqual({ value: 7.49 });
});

test('a number that contradicts the default unit is not reinterpreted', () => {
  expect(parseWeight('750', 't')).toEqual({ error: 'weight_out_of_range' });
});

test('converting to kilograms adds no floating-point error', () => {
  expect(toKilograms(1.005)).toBe(1005);
});
