import { getRuleTimeline } from '../../app/domain/ruleTimeline.js';
import { buildRule } from '../support/builders.js';

const DATE = '2027-01-12';

test("current rules are in the editor's order", () => {
  const rules = [buildRule({ id: 'second', position: 1 }), buildRule({ id: 'first', position: 0 })];

  expect(getRuleTimeline(rules, DATE).currentRules.map(({ id }) => id)).toEqual(['first', 'second']);
});

test('a rule is current on its first and last day', () => {
  const rule = buildRule({ valid_from: DATE, valid_to: DATE });

  expect(getRuleTimeline([rule], DATE).currentRules).toEqual([rule]);
});

test('an expired rule is dropped', () => {
  expect(getRuleTimeline([buildRule({ valid_to: '2027-01-11' })], DATE)).toEqual({
    currentRules: [],
    futureSteps: [],
  });
});

test('future rules are grouped by start date, earliest first', () => {
  const rules = ['2030-01-01', '2028-01-01', '2030-01-01'].map((valid_from, position) =>
    buildRule({ valid_from, position }),
  );

  expect(getRuleTimeline(rules, DATE).futureSteps).toEqual([
    { startDate: '2028-01-01', rules: [rules[1]] },
    { startDate: '2030-01-01', rules: [rules[0], rules[2]] },
  ]);
});
