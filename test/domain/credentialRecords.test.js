import {
  isCredentialHeld,
  isExpiryLikelyMissing,
  isValidPeriod,
  toCredentialType,
} from '../../app/domain/credentialRecords.js';
import { buildCredential, buildCredentialScheme, buildZone } from '../support/builders.js';

test('a credential has a scheme or a zone, never both', () => {
  const zone = buildZone({ required_credential: 'registration' });
  expect(toCredentialType({ scheme: buildCredentialScheme(), zone })).toEqual({
    kind: 'badge',
    scheme_id: 'de-green-badge',
    zone_id: null,
  });
  expect(toCredentialType({ zone })).toEqual({ kind: 'registration', scheme_id: null, zone_id: 'zone-1' });
});

test.each([
  [null, true],
  ['2027-01-12', true],
  ['2027-01-11', false],
])('a period from 2027-01-12 to %s is valid: %s', (validTo, expected) => {
  expect(isValidPeriod('2027-01-12', validTo)).toBe(expected);
});

test.each([
  [{ valid_from: '2027-01-12', valid_to: '2027-06-30' }, true],
  [{ valid_from: '2027-01-12', valid_to: '2027-07-01' }, false],
  [{ valid_from: '2027-01-12', valid_to: null }, false],
  [{ valid_to: '2027-06-30', scheme_id: 'fr-critair' }, false],
])('a credential valid until 2027-06-30 covers %j: %s', (candidate, expected) => {
  expect(isCredentialHeld([buildCredential({ valid_to: '2027-06-30' })], buildCredential(candidate))).toBe(
    expected,
  );
});

test('a first registration without an end date is questioned', () => {
  expect(isExpiryLikelyMissing([], buildCredential({ kind: 'registration', valid_to: null }))).toBe(true);
});

test('a first badge without an end date is not questioned', () => {
  expect(isExpiryLikelyMissing([], buildCredential({ kind: 'badge', valid_to: null }))).toBe(false);
});

test('the renewal of a dated badge without an end date is questioned', () => {
  const datedBadge = buildCredential({ valid_to: '2027-06-30' });

  expect(isExpiryLikelyMissing([datedBadge], buildCredential({ valid_to: null }))).toBe(true);
});
