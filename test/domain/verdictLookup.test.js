import { createVerdictLookup, getNoticesKnownThrough } from '../../app/domain/verdictLookup.js';
import { compareVerdicts } from '../../app/domain/verdictStatus.js';
import { buildCredential, buildNotice, buildVehicle, buildZone, TEST_DATE } from '../support/builders.js';

describe('createVerdictLookup', () => {
  const lookup = createVerdictLookup({
    zones: [buildZone({ required_credential: 'badge' }), buildZone({ id: 'zone-2' })],
    notices: [buildNotice({ zone_id: 'zone-2' })],
    credentials: [buildCredential()],
  });
  const getVerdict = (input) =>
    lookup.getVerdict({ vehicle: buildVehicle(), zoneId: 'zone-1', date: TEST_DATE, ...input });

  test('a vehicle is judged by its own credentials', () => {
    expect(getVerdict().status).toBe('allowed');
    expect(getVerdict({ vehicle: buildVehicle({ id: 'vehicle-2' }) }).status).toBe('credential_missing');
  });

  test('each date of a zone has its own verdict', () => {
    expect(getVerdict({ zoneId: 'zone-2' }).status).toBe('blocked');
    expect(getVerdict({ zoneId: 'zone-2', date: '2027-01-13' }).status).toBe('allowed');
  });

  test('an unknown zone has no verdict', () => {
    expect(getVerdict({ zoneId: 'zone-9' })).toBeNull();
  });
});

test.each([
  ['2027-01-31T17:59:00', '2027-01-31'],
  ['2027-01-31T18:00:00', '2027-02-01'],
  ['2027-01-31T00:10:00', '2027-01-31'],
  [null, null],
])('after a sync at local time %s, notices are known through %s', (syncTime, expectedDate) => {
  expect(getNoticesKnownThrough(syncTime)).toBe(expectedDate);
});

describe('compareVerdicts', () => {
  const buildVerdict = (status, warnings = []) => ({ status, reasons: [], warnings });

  test('the worst status comes first', () => {
    const verdicts = ['allowed', 'not_allowed', 'credential_missing'].map((status) => buildVerdict(status));
    expect(verdicts.sort(compareVerdicts)[0].status).toBe('not_allowed');
  });

  test('a warning breaks a tie', () => {
    const warnedVerdict = buildVerdict('allowed', [{ code: 'restriction_notice' }]);
    expect([buildVerdict('allowed'), warnedVerdict].sort(compareVerdicts)[0]).toBe(warnedVerdict);
  });
});
