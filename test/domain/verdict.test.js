import { getEntryVerdict } from '../../app/domain/verdict.js';
import {
  buildCredential,
  buildCredentialScheme,
  buildExemption,
  buildNotice,
  buildRule,
  buildVehicle,
  buildZone,
  TEST_DATE,
} from '../support/builders.js';

const getVerdict = (input) =>
  getEntryVerdict({ vehicle: buildVehicle(), zone: buildZone(), date: TEST_DATE, ...input });
const getStatus = (input) => getVerdict(input).status;

const unregisteredVehicle = buildVehicle({ euro_standard: 5, first_registered_on: null });
const olderVehiclesOnly = [{ first_registered_on_lt: '2017-01-01' }];

describe('rules', () => {
  test.each([
    [7.5, 'allowed'],
    [7.501, 'not_allowed'],
  ])('a vehicle of %s t under a limit of 7.5 t is %s', (weight, expectedStatus) => {
    const vehicle = buildVehicle({ gross_weight_t: weight });
    expect(getStatus({ vehicle, rules: [buildRule({ max_weight_t: 7.5 })] })).toBe(expectedStatus);
  });

  test.each([
    [{ valid_from: TEST_DATE, valid_to: TEST_DATE }, 'not_allowed'],
    [{ valid_from: '2027-01-13' }, 'allowed'],
    [{ valid_to: '2027-01-11' }, 'allowed'],
    [{ active_months: [1] }, 'not_allowed'],
    [{ active_months: [6, 7] }, 'allowed'],
    [{ active_weekdays: [2] }, 'not_allowed'],
    [{ vehicle_classes: ['van'] }, 'allowed'],
  ])('a failing rule limited by %j gives %s', (fields, expectedStatus) => {
    expect(getStatus({ rules: [buildRule({ max_weight_t: 3.5, ...fields })] })).toBe(expectedStatus);
  });

  test('a petrol hybrid passes a rule that allows petrol', () => {
    const vehicle = buildVehicle({ fuel: 'hybrid', engine_fuel: 'petrol' });
    expect(getStatus({ vehicle, rules: [buildRule({ fuels_allowed: ['petrol'] })] })).toBe('allowed');
  });

  test('a rule that would fail twice names the missing field once', () => {
    const rule = buildRule({ min_euro_standard: 6, max_weight_t: 3.5, vehicle_filters: olderVehiclesOnly });
    expect(getVerdict({ vehicle: unregisteredVehicle, rules: [rule] }).reasons).toEqual([
      { code: 'vehicle_field_missing', field: 'first_registered_on', rule },
    ]);
  });

  test('a missing field is irrelevant to a rule that the vehicle passes anyway', () => {
    const rules = [buildRule({ min_euro_standard: 4, vehicle_filters: olderVehiclesOnly })];
    expect(getStatus({ vehicle: unregisteredVehicle, rules })).toBe('allowed');
  });

  test('a certain failure outranks a manual check', () => {
    const rules = [
      buildRule({ requires_manual_check: true }),
      buildRule({ id: 'rule-2', max_weight_t: 3.5 }),
    ];
    expect(getStatus({ rules })).toBe('not_allowed');
  });
});

describe('exemptions', () => {
  const rules = [buildRule({ min_euro_standard: 6 })];
  const truckExemption = buildExemption({ applies_to_classes: ['truck'] });

  test('an exemption without classes changes no verdict', () => {
    expect(getStatus({ vehicle: unregisteredVehicle, rules, exemptions: [buildExemption()] })).toBe(
      'not_allowed',
    );
  });

  test('an exemption whose filters are indeterminate does not cover a rule', () => {
    const exemptions = [{ ...truckExemption, vehicle_filters: olderVehiclesOnly }];
    expect(getStatus({ vehicle: unregisteredVehicle, rules, exemptions })).toBe('not_allowed');
  });

  test('an exemption covers a rule that only may apply', () => {
    const uncertainRules = [buildRule({ min_euro_standard: 6, vehicle_filters: olderVehiclesOnly })];
    const input = { vehicle: unregisteredVehicle, rules: uncertainRules, exemptions: [truckExemption] };
    expect(getStatus(input)).toBe('allowed_with_exemption');
  });

  test.each([
    ['a ban', { notices: [buildNotice()] }, 'blocked'],
    ['a manual check', { rules: [buildRule({ requires_manual_check: true })] }, 'indeterminate'],
  ])('an exemption does not lift %s', (_, input, expectedStatus) => {
    expect(getStatus({ ...input, exemptions: [truckExemption] })).toBe(expectedStatus);
  });

  test('an exempted vehicle still learns that its credential is missing', () => {
    const zone = buildZone({ required_credential: 'badge' });
    const verdict = getVerdict({ vehicle: unregisteredVehicle, zone, rules, exemptions: [truckExemption] });
    expect(verdict.status).toBe('allowed_with_exemption');
    expect(verdict.reasons).toContainEqual(
      expect.objectContaining({ code: 'credential_missing', kind: 'badge' }),
    );
  });
});

describe('notices', () => {
  test.each([
    [{ affected_classes: ['van'] }, 'allowed'],
    [{ effective_date: '2027-01-11' }, 'allowed'],
    [{ effective_date: '2027-01-13' }, 'allowed'],
    [{ severity: 'info' }, 'allowed'],
    [{ vehicle_filters: olderVehiclesOnly }, 'indeterminate'],
  ])('a notice with %j gives %s', (fields, expectedStatus) => {
    expect(getStatus({ vehicle: unregisteredVehicle, notices: [buildNotice(fields)] })).toBe(expectedStatus);
  });

  test('a restriction that only may match still warns', () => {
    const notice = buildNotice({ severity: 'restriction', vehicle_filters: olderVehiclesOnly });
    expect(getVerdict({ vehicle: unregisteredVehicle, notices: [notice] }).warnings).toEqual([
      { code: 'restriction_notice', notice },
    ]);
  });

  test('a ban blocks even where the zone is not in force', () => {
    expect(getStatus({ zone: buildZone({ valid_from: '2028-01-01' }), notices: [buildNotice()] })).toBe(
      'blocked',
    );
  });

  test('no notices are known before the first sync', () => {
    const verdict = getVerdict({ zone: buildZone({ has_daily_notices: true }), noticesKnownThrough: null });
    expect(verdict.warnings).toEqual([{ code: 'notices_not_known' }]);
  });
});

describe('credentials', () => {
  const zone = buildZone({ required_credential: 'badge' });
  const credentialSchemes = [
    buildCredentialScheme(),
    buildCredentialScheme({ id: 'fr-critair', country: 'FR' }),
  ];

  test.each([
    [{ valid_from: TEST_DATE, valid_to: TEST_DATE }, 'allowed'],
    [{ valid_to: '2027-01-11' }, 'credential_missing'],
    [{ valid_from: '2027-01-13' }, 'credential_missing'],
    [{ kind: 'vignette' }, 'credential_missing'],
    [{ zone_id: 'zone-1' }, 'allowed'],
    [{ zone_id: 'zone-2' }, 'credential_missing'],
    [{ scheme_id: 'de-green-badge' }, 'allowed'],
    [{ scheme_id: 'fr-critair' }, 'credential_missing'],
  ])('a credential with %j in a German zone without schemes gives %s', (fields, expectedStatus) => {
    expect(getStatus({ zone, credentialSchemes, credentials: [buildCredential(fields)] })).toBe(
      expectedStatus,
    );
  });

  test('a zone that lists schemes refuses a credential without one, and names them', () => {
    const frenchZone = { ...zone, credential_scheme_ids: ['fr-critair'] };
    expect(
      getVerdict({ zone: frenchZone, credentialSchemes, credentials: [buildCredential()] }).reasons,
    ).toEqual([{ code: 'credential_missing', kind: 'badge', schemes: [credentialSchemes[1]] }]);
  });

  test('an unknown plate country requires the credential of foreign plates', () => {
    const foreignOnlyZone = { ...zone, credential_vehicle_filters: [{ plate_country_not_in: ['DE'] }] };
    expect(getStatus({ zone: foreignOnlyZone, vehicle: buildVehicle({ plate_country: null }) })).toBe(
      'credential_missing',
    );
  });

  test('a notice-only credential is required during a restriction for other classes', () => {
    const notices = [buildNotice({ severity: 'restriction', affected_classes: ['car'] })];
    expect(getStatus({ zone: { ...zone, is_credential_notice_only: true }, notices })).toBe(
      'credential_missing',
    );
  });
});
