// Each builder returns a valid record with `overrides` applied. The default ids refer to each other:
// a default rule belongs to the default zone, and a default credential to the default vehicle.

/** The default date of notices and trips, a Tuesday. */
export const TEST_DATE = '2027-01-12';
const UPDATED_AT = '2027-01-01T08:00:00.000Z';

const createBuilder = (defaults) => (overrides) => ({ ...defaults, ...overrides });

/** Returns a MultiPolygon square of `sizeDegrees` a side, centred on `lat` and `lng` (Berlin by default). */
export const buildSquareGeometry = ({ lat = 52.5, lng = 13.4, sizeDegrees = 0.2 } = {}) => {
  const halfSize = sizeDegrees / 2;
  const [west, south, east, north] = [lng - halfSize, lat - halfSize, lng + halfSize, lat + halfSize];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'MultiPolygon', coordinates: [[ring]] };
};

export const buildVehicle = createBuilder({
  id: 'vehicle-1',
  org_id: 'org-1',
  plate: 'TR-4471',
  class: 'truck',
  euro_standard: 6,
  fuel: 'diesel',
  gross_weight_t: 18,
  plate_country: 'PL',
  first_registered_on: '2021-05-01',
  engine_fuel: null,
  created_by: 'user-1',
  updated_at: UPDATED_AT,
});

export const buildZone = createBuilder({
  id: 'zone-1',
  slug: 'de-berlin',
  name: 'Berlin',
  country: 'DE',
  type: 'city',
  geometry: buildSquareGeometry(),
  authority: 'Senate of Berlin',
  required_credential: null,
  credential_scheme_ids: [],
  credential_vehicle_filters: null,
  is_credential_notice_only: false,
  has_daily_notices: false,
  valid_from: null,
  valid_to: null,
  penalty_summary: null,
  source_url: 'https://example.com/zone',
  verified_on: null,
  evidence: 'source_opened',
  outline_source: 'Test outline',
  outline_accuracy_m: 0,
  is_outline_approximate: false,
  updated_at: UPDATED_AT,
});

export const buildRule = createBuilder({
  id: 'rule-1',
  zone_id: 'zone-1',
  vehicle_classes: ['truck', 'bus', 'coach', 'van', 'car'],
  min_euro_standard: 0,
  fuels_allowed: null,
  max_weight_t: null,
  time_window: null,
  text_summary: 'Older vehicles may not enter.',
  vehicle_filters: null,
  valid_from: null,
  valid_to: null,
  active_weekdays: null,
  active_months: null,
  requires_manual_check: false,
  charge_summary: null,
});

export const buildExemption = createBuilder({
  id: 'exemption-1',
  zone_id: 'zone-1',
  description: 'Vehicles with a particulate filter.',
  applies_to_classes: [],
  vehicle_filters: null,
  rule_ids: null,
});

export const buildNotice = createBuilder({
  id: 'notice-1',
  zone_id: 'zone-1',
  effective_date: TEST_DATE,
  effective_until: null,
  kind: 'temporary_ban',
  severity: 'ban',
  summary: 'Traffic ban because of air pollution.',
  source_authority: 'Senate of Berlin',
  published_at: '2027-01-11T14:00:00.000Z',
  affected_classes: [],
  vehicle_filters: null,
  time_window: null,
  lifted_at: null,
});

export const buildCredential = createBuilder({
  id: 'credential-1',
  vehicle_id: 'vehicle-1',
  zone_id: null,
  scheme_id: null,
  kind: 'badge',
  label: 'Green badge',
  valid_from: '2020-01-01',
  valid_to: null,
  updated_at: UPDATED_AT,
});

export const buildCredentialScheme = createBuilder({
  id: 'de-green-badge',
  name: 'Green badge',
  kind: 'badge',
  country: 'DE',
  purchase_url: 'https://example.com/badge',
  lead_time_days: 7,
});

export const buildTripStop = createBuilder({
  id: 'stop-1',
  order: 0,
  address: 'Berlin, Germany',
  lat: 52.5,
  lng: 13.4,
  precision: 'address',
  radius_m: 0,
  zone_ids: [],
});

export const buildTrip = createBuilder({
  id: 'trip-1',
  org_id: 'org-1',
  name: 'Berlin delivery',
  vehicle_id: 'vehicle-1',
  date: TEST_DATE,
  created_by: 'user-1',
  updated_at: UPDATED_AT,
  stops: [buildTripStop()],
  route: null,
});

export const buildContract = createBuilder({
  user_id: 'user-1',
  email: 'dispatch@example.com',
  has_password: true,
  role: 'manager',
  org_id: 'org-1',
  organisation_name: 'Example Freight',
  tier: 'fleet',
  status: 'active',
  contract_ends: '2099-12-31',
  past_due_since: null,
  access: 'full',
  full_access_until: '2099-12-31',
  read_only_until: null,
  vehicle_limit: null,
  billing_portal_url: 'https://example.com/billing',
});
