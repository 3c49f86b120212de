import { describeRequirement, describeSchedule, describeVehicleScope } from '../../app/locales/ruleText.js';
import { buildRule } from '../support/builders.js';
import { createTextContext, normalizeSpaces } from '../support/textContext.js';

const english = createTextContext();

test('a scope without classes or filters is every vehicle', () => {
  expect(describeVehicleScope({ classes: [], filters: null }, english)).toBe('All vehicles');
});

test("a scope is worded from its fields in the user's language", () => {
  const scope = { classes: ['truck'], filters: [{ fuel_in: ['petrol'], gross_weight_t_gt: 3.5 }] };

  expect(normalizeSpaces(describeVehicleScope(scope, createTextContext({ language: 'de' })))).toBe(
    'Lkw · Benzin, über 3,5 t',
  );
});

test('each of several filters has its own line', () => {
  const filters = [{ fuel_in: ['diesel'] }, { plate_country_not_in: ['BE'] }];

  expect(describeVehicleScope({ filters }, english)).toBe('Diesel\nplates not from Belgium');
});

test('a requirement names each limit of the rule', () => {
  const rule = buildRule({ min_euro_standard: 6, max_weight_t: 7.5 });

  expect(normalizeSpaces(describeRequirement(rule, english))).toBe('At least Euro 6 · Up to 7.5 t');
});

test('a rule without hours, weekdays or months applies at all times', () => {
  expect(describeSchedule(buildRule(), english)).toBe('At all times');
});

test('a schedule names its weekdays and months', () => {
  const rule = buildRule({ active_weekdays: [1, 7], active_months: [12, 1] });

  expect(describeSchedule(rule, english)).toBe('Mon, Sun · Dec, Jan');
});
