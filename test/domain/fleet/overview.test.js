import { getFleetOverview } from '../../../app/domain/fleet/overview.js';
import { getRestrictedZones } from '../../../app/domain/fleet/zoneAccess.js';
import { createVerdictLookup } from '../../../app/domain/verdictLookup.js';
import {
  buildCredential,
  buildCredentialScheme,
  buildExemption,
  buildNotice,
  buildRule,
  buildVehicle,
  buildZone,
} from '../../support/builders.js';

// A Sunday.
const TODAY = '2027-01-10';
const TOMORROW = '2027-01-11';
const euro6Truck = buildVehicle({ id: 'euro-6' });
const euro5Truck = buildVehicle({ id: 'euro-5', euro_standard: 5 });

const getOverview = ({ zones = [buildZone()], ...records }) =>
  getFleetOverview({
    vehicles: [euro6Truck, euro5Truck],
    zones,
    verdictLookup: createVerdictLookup({ zones, noticesKnownThrough: TODAY, ...records }),
    today: TODAY,
  });

test('an abolished zone is left out', () => {
  expect(getOverview({ zones: [buildZone({ valid_to: '2026-12-31' })] }).zoneSummaries).toEqual([]);
});

describe('counts', () => {
  test('each day has its own counts', () => {
    const [summary] = getOverview({ notices: [buildNotice({ effective_date: TOMORROW })] }).zoneSummaries;
    expect(summary.today.counts).toMatchObject({ allowed: 2, blocked: 0 });
    expect(summary.tomorrow.counts).toMatchObject({ allowed: 0, blocked: 2 });
  });

  test('a zone with a ban tomorrow comes before one that fewer vehicles may enter', () => {
    const { zoneSummaries } = getOverview({
      zones: [buildZone({ required_credential: 'badge' }), buildZone({ id: 'zone-2' })],
      notices: [
        buildNotice({
          zone_id: 'zone-2',
          effective_date: TOMORROW,
          vehicle_filters: [{ euro_standard_lt: 6 }],
        }),
      ],
    });
    expect(zoneSummaries.map(({ zone }) => zone.id)).toEqual(['zone-2', 'zone-1']);
  });

  test('an exemption does not count as allowed', () => {
    const records = {
      rules: [buildRule({ min_euro_standard: 6 })],
      exemptions: [buildExemption({ applies_to_classes: ['truck'] })],
    };
    expect(getOverview(records).zoneSummaries[0].today.counts).toMatchObject({
      allowed: 1,
      allowed_with_exemption: 1,
    });
  });

  test('a count says when a ban may still come', () => {
    const [summary] = getOverview({ zones: [buildZone({ has_daily_notices: true })] }).zoneSummaries;
    expect([summary.today.areNoticesKnown, summary.tomorrow.areNoticesKnown]).toEqual([true, false]);
  });
});

describe('credentials to do', () => {
  const badgeZone = buildZone({ required_credential: 'badge' });

  test('zones that share a scheme give one task', () => {
    const { credentialTasks } = getOverview({
      zones: [badgeZone, { ...badgeZone, id: 'zone-2' }],
      credentialSchemes: [buildCredentialScheme()],
    });
    expect(credentialTasks).toMatchObject([
      {
        type: 'missing',
        credential: { scheme_id: 'de-green-badge' },
        vehicles: [euro6Truck, euro5Truck],
        zoneIds: ['zone-1', 'zone-2'],
      },
    ]);
  });

  test('without a scheme the credential is tied to the zone', () => {
    expect(getOverview({ zones: [badgeZone] }).credentialTasks[0].credential).toEqual({
      kind: 'badge',
      scheme_id: null,
      zone_id: 'zone-1',
    });
  });

  test('no credential is suggested for a vehicle that the rules exclude', () => {
    const { credentialTasks } = getOverview({
      zones: [badgeZone],
      rules: [buildRule({ min_euro_standard: 6 })],
    });
    expect(credentialTasks[0].vehicles).toEqual([euro6Truck]);
  });

  test('expiring credentials of one scheme show the earliest date', () => {
    const credentials = [
      buildCredential({ vehicle_id: 'euro-6', valid_to: '2027-02-01' }),
      buildCredential({ vehicle_id: 'euro-5', valid_to: '2027-01-20' }),
    ];
    expect(getOverview({ credentials }).credentialTasks).toMatchObject([
      { type: 'expiring', expiresOn: '2027-01-20', vehicles: [euro6Truck, euro5Truck] },
    ]);
  });
});

describe('loss of access', () => {
  const getLosses = (records) =>
    getOverview(records).accessLosses.map(({ type, date, vehicles }) => [
      type,
      date,
      ...vehicles.map(({ id }) => id),
    ]);
  const buildEuro6Rule = (overrides) => buildRule({ min_euro_standard: 6, ...overrides });

  test('each vehicle is listed at the first rule that excludes it', () => {
    const rules = [
      buildRule({ fuels_allowed: ['electric'], valid_from: '2030-01-01' }),
      buildEuro6Rule({ valid_from: '2028-01-01' }),
    ];
    expect(getLosses({ rules })).toEqual([
      ['rule', '2028-01-01', 'euro-5'],
      ['rule', '2030-01-01', 'euro-6'],
    ]);
  });

  test('a vehicle that is already excluded on working days loses nothing', () => {
    const rules = [
      buildEuro6Rule({ active_weekdays: [1, 2, 3, 4, 5] }),
      buildEuro6Rule({ valid_from: '2028-01-01' }),
    ];
    expect(getLosses({ rules })).toEqual([]);
  });

  test('a seasonal rule counts from its first active day', () => {
    expect(getLosses({ rules: [buildEuro6Rule({ active_months: [5], active_weekdays: [1] })] })).toEqual([
      ['rule', '2027-05-03', 'euro-5'],
    ]);
  });

  test('a new zone counts from the day it comes into force', () => {
    expect(
      getLosses({ zones: [buildZone({ valid_from: '2027-07-01' })], rules: [buildEuro6Rule()] }),
    ).toEqual([['rule', '2027-07-01', 'euro-5']]);
  });

  test('a future rule with an exemption is a possible loss', () => {
    const records = {
      rules: [buildEuro6Rule({ valid_from: '2028-01-01' })],
      exemptions: [buildExemption({ applies_to_classes: ['truck'] })],
    };
    expect(getLosses(records)).toEqual([['possible', '2028-01-01', 'euro-5']]);
  });

  test('an announced ban is listed unless it was lifted', () => {
    const notices = [
      buildNotice({ effective_date: '2027-01-14' }),
      buildNotice({ effective_date: '2027-01-15', lifted_at: '2027-01-09T12:00:00Z' }),
    ];
    expect(getLosses({ notices })).toEqual([['ban', '2027-01-14', 'euro-6', 'euro-5']]);
  });
});

test('a vehicle lists only the zones where it is not allowed', () => {
  const zones = [buildZone(), buildZone({ id: 'zone-2' })];
  const verdictLookup = createVerdictLookup({ zones, rules: [buildRule({ min_euro_standard: 6 })] });
  expect(getRestrictedZones({ vehicle: euro5Truck, zones, date: TODAY, verdictLookup })).toMatchObject([
    { zone: { id: 'zone-1' }, verdict: { status: 'not_allowed' } },
  ]);
});
