const selectTimestamps = (...columns) =>
  columns.map((name) => `format_timestamp(${name}) AS ${name}`).join(', ');

/**
 * How each synced collection is stored. Apart from `permission`, the values are SQL:
 * - `columns`: the record as the API sends it
 * - `ownerColumn`: `org_id` or `user_id`, matched against the account; absent for shared content
 * - `byteCount`: an estimate of the record's JSON size, for paging
 */
const DEFINITIONS = {
  zones: {
    permission: 'readZones',
    byteCount: '800 + geometry_bytes',
    // jsonb prints a space after each comma, which would add a tenth to an outline.
    columns: `id, slug, name, country, type, authority, required_credential, credential_scheme_ids,
      credential_vehicle_filters, is_credential_notice_only, has_daily_notices, valid_from, valid_to,
      penalty_summary, source_url, verified_on, evidence, is_outline_approximate, outline_source,
      outline_accuracy_m, replace(geometry::text, ' ', '')::json AS geometry,
      format_timestamp(changed_at) AS updated_at`,
  },
  rules: {
    table: 'zone_rules',
    permission: 'readZones',
    byteCount: '700',
    columns: `id, zone_id, position, vehicle_classes, min_euro_standard, fuels_allowed, max_weight_t,
      time_window, text_summary, vehicle_filters, valid_from, valid_to, active_weekdays, active_months,
      requires_manual_check, charge_summary`,
  },
  exemptions: {
    permission: 'readZones',
    columns: 'id, zone_id, position, description, applies_to_classes, vehicle_filters, rule_ids',
  },
  notices: {
    permission: 'readZones',
    byteCount: '700',
    columns: `id, zone_id, effective_date, effective_until, kind, severity, summary, source_authority,
      affected_classes, vehicle_filters, time_window, ${selectTimestamps('published_at', 'lifted_at')}`,
  },
  credential_schemes: {
    permission: 'readZones',
    columns: 'id, name, kind, country, purchase_url, lead_time_days',
  },
  vehicles: {
    permission: 'readFleet',
    ownerColumn: 'org_id',
    columns: `id, org_id, plate, plate_country, class, euro_standard, fuel, engine_fuel, gross_weight_t,
      first_registered_on, created_by, ${selectTimestamps('updated_at')}`,
  },
  credentials: {
    permission: 'readFleet',
    ownerColumn: 'org_id',
    columns: `id, vehicle_id, zone_id, scheme_id, kind, label, valid_from, valid_to,
      ${selectTimestamps('updated_at')}`,
  },
  trips: {
    permission: 'readFleet',
    ownerColumn: 'org_id',
    byteCount: '2000 + route_bytes',
    columns: `id, org_id, name, vehicle_id, date, created_by, ${selectTimestamps('updated_at')},
      (SELECT json_agg(stop ORDER BY "order") FROM (
        SELECT id, "order", address, lat, lng, precision, radius_m, zone_ids FROM trip_stops
        WHERE trip_id = trips.id
      ) stop) AS stops,
      CASE WHEN route_points IS NOT NULL THEN json_build_object(
        'name', route_name, 'points', route_points, 'radius_m', route_radius_m, 'zone_ids', route_zone_ids
      ) END AS route`,
  },
  watched_zones: {
    permission: 'readFleet',
    ownerColumn: 'user_id',
    idColumn: 'zone_id',
    columns: `zone_id AS id, zone_id, ${selectTimestamps('updated_at')}`,
  },
  alert_reads: {
    permission: 'readFleet',
    ownerColumn: 'user_id',
    idColumn: 'notice_id',
    columns: `notice_id AS id, notice_id, ${selectTimestamps('read_at', 'updated_at')}`,
  },
  members: {
    permission: 'readMembers',
    ownerColumn: 'org_id',
    isDeleted: "status = 'removed'",
    columns: `id, user_id, role, status, ${selectTimestamps('expires_at', 'created_at')},
      coalesce((SELECT email FROM users WHERE users.id = user_id), invited_email) AS email`,
  },
  settings: {
    table: 'user_settings',
    permission: 'readZones',
    ownerColumn: 'user_id',
    idColumn: 'user_id',
    isDeleted: 'false',
    columns: `user_id AS id, alert_time, time_zone, language, follows_device_language, email_alerts_enabled,
      notifications_enabled, selected_vehicle_id, weight_unit, distance_unit, ${selectTimestamps('updated_at')}`,
  },
};

const DEFAULTS = { idColumn: 'id', isDeleted: 'deleted_at IS NOT NULL', byteCount: '400' };

export const COLLECTIONS = Object.fromEntries(
  Object.entries(DEFINITIONS).map(([name, definition]) => [
    name,
    { name, table: name, ...DEFAULTS, ...definition },
  ]),
);
