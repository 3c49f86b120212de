import { getCredentialState, getCredentialWarnings } from '../../app/domain/credentialState.js';
import { buildCredential } from '../support/builders.js';

const TODAY = '2027-01-12';
const getWarningStates = (...overrides) =>
  getCredentialWarnings(overrides.map(buildCredential), TODAY).map(({ state }) => state);

test.each([
  ['valid', { valid_to: null }],
  ['valid', { valid_to: '2027-02-12' }],
  ['expiring', { valid_to: '2027-02-11' }],
  ['expiring', { valid_to: TODAY }],
  ['expired', { valid_to: '2027-01-11' }],
  ['valid', { valid_from: TODAY }],
  ['not_yet_valid', { valid_from: '2027-01-13' }],
])('a credential is %s with %j', (expected, dates) => {
  expect(getCredentialState(buildCredential(dates), TODAY)).toBe(expected);
});

test('an expired credential is listed before an expiring one', () => {
  const states = getWarningStates(
    { scheme_id: 'a', valid_to: '2027-01-20' },
    { scheme_id: 'b', valid_to: '2026-12-31' },
  );
  expect(states).toEqual(['expired', 'expiring']);
});

test('a credential renewed without a gap needs no attention', () => {
  expect(getWarningStates({ valid_to: '2027-01-20' }, { valid_from: '2027-01-21' })).toEqual([]);
});

test('a renewal that leaves a gap keeps the warning', () => {
  expect(getWarningStates({ valid_to: '2027-01-20' }, { valid_from: '2027-01-25' })).toEqual(['expiring']);
});

test('a credential of another scheme is no renewal', () => {
  expect(getWarningStates({ valid_to: '2026-12-31' }, { scheme_id: 'fr-critair' })).toEqual(['expired']);
});
