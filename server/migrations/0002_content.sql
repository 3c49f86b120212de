-- Lists are text[] with a CHECK, because pg returns an enum array as one string.
-- An empty list that would switch a restriction off is refused; NULL means "no condition".

CREATE FUNCTION are_vehicle_classes(value text[]) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN value <@ ARRAY['truck', 'bus', 'coach', 'van', 'car'];

CREATE FUNCTION are_fuels(value text[]) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN value <@ ARRAY['diesel', 'petrol', 'electric', 'hybrid', 'gas', 'hydrogen'];

CREATE DOMAIN country_code AS text CHECK (VALUE ~ '^[A-Z]{2}$');
CREATE DOMAIN credential_kind AS text CHECK (VALUE IN ('badge', 'vignette', 'registration'));
CREATE DOMAIN notice_kind AS text CHECK (VALUE IN ('daily_rule', 'temporary_ban', 'weather_restriction'));
CREATE DOMAIN notice_severity AS text CHECK (VALUE IN ('info', 'restriction', 'ban'));
CREATE DOMAIN vehicle_filter_list AS jsonb CHECK (jsonb_typeof(VALUE) = 'array' AND VALUE <> '[]');

CREATE TABLE credential_schemes (
  id text PRIMARY KEY,
  name text NOT NULL,
  kind credential_kind NOT NULL,
  country country_code NOT NULL,
  purchase_url text,
  lead_time_days integer CHECK (lead_time_days >= 0),
  deleted_at timestamptz(3)
);
CALL enable_sync('credential_schemes');
CREATE INDEX ON credential_schemes (changed_at);

CREATE TABLE zones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  slug text NOT NULL UNIQUE,
  name text NOT NULL,
  country country_code NOT NULL,
  type text NOT NULL CHECK (type IN ('city', 'municipal', 'highway')),
  authority text NOT NULL,
  required_credential credential_kind,
  credential_scheme_ids text[] NOT NULL DEFAULT '{}',
  credential_vehicle_filters vehicle_filter_list,
  is_credential_notice_only boolean NOT NULL DEFAULT false,
  has_daily_notices boolean NOT NULL DEFAULT false,
  valid_from date,
  valid_to date CHECK (valid_to >= valid_from),
  penalty_summary text,
  source_url text,
  verified_on date,
  evidence text NOT NULL DEFAULT 'recalled' CHECK (evidence IN ('source_opened', 'recalled')),
  geometry jsonb NOT NULL CHECK (geometry ->> 'type' = 'MultiPolygon'),
  -- Set by a trigger. Lets sync size a page without reading the outlines.
  geometry_bytes integer NOT NULL,
  is_outline_approximate boolean NOT NULL DEFAULT true,
  outline_source text,
  outline_accuracy_m integer CHECK (outline_accuracy_m >= 0),
  deleted_at timestamptz(3)
);
CALL enable_sync('zones');
CREATE INDEX ON zones (changed_at);

CREATE FUNCTION measure_geometry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.geometry_bytes = octet_length(NEW.geometry::text);
  RETURN NEW;
END $$;
CREATE TRIGGER measure_geometry BEFORE INSERT OR UPDATE OF geometry ON zones
  FOR EACH ROW EXECUTE FUNCTION measure_geometry();

CREATE TABLE zone_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  zone_id uuid NOT NULL REFERENCES zones,
  -- Display order within the zone.
  position integer NOT NULL DEFAULT 0,
  vehicle_classes text[] NOT NULL CHECK (are_vehicle_classes(vehicle_classes) AND vehicle_classes <> '{}'),
  min_euro_standard integer NOT NULL DEFAULT 0 CHECK (min_euro_standard BETWEEN 0 AND 7),
  fuels_allowed text[] CHECK (are_fuels(fuels_allowed) AND fuels_allowed <> '{}'),
  max_weight_t numeric CHECK (max_weight_t >= 0),
  time_window text,
  text_summary text NOT NULL,
  vehicle_filters vehicle_filter_list,
  valid_from date,
  valid_to date CHECK (valid_to >= valid_from),
  active_weekdays integer[] CHECK (active_weekdays <@ '{1,2,3,4,5,6,7}' AND active_weekdays <> '{}'),
  active_months integer[] CHECK (active_months <@ '{1,2,3,4,5,6,7,8,9,10,11,12}' AND active_months <> '{}'),
  requires_manual_check boolean NOT NULL DEFAULT false,
  charge_summary text,
  deleted_at timestamptz(3)
);
CALL enable_sync('zone_rules');
CREATE INDEX ON zone_rules (changed_at);
CREATE INDEX ON zone_rules (zone_id);

CREATE TABLE exemptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  zone_id uuid NOT NULL REFERENCES zones,
  -- Display order within the zone.
  position integer NOT NULL DEFAULT 0,
  description text NOT NULL,
  applies_to_classes text[] NOT NULL DEFAULT '{}' CHECK (are_vehicle_classes(applies_to_classes)),
  vehicle_filters vehicle_filter_list,
  rule_ids uuid[],
  deleted_at timestamptz(3)
);
CALL enable_sync('exemptions');
CREATE INDEX ON exemptions (changed_at);
CREATE INDEX ON exemptions (zone_id);

CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  zone_id uuid NOT NULL REFERENCES zones,
  effective_date date NOT NULL,
  effective_until date CHECK (effective_until >= effective_date),
  kind notice_kind NOT NULL,
  severity notice_severity NOT NULL,
  summary text NOT NULL,
  source_authority text NOT NULL,
  -- Empty means every class.
  affected_classes text[] NOT NULL DEFAULT '{}' CHECK (are_vehicle_classes(affected_classes)),
  vehicle_filters vehicle_filter_list,
  time_window text,
  -- A correction moves it forward, which makes the notice unread again.
  published_at timestamptz(3) NOT NULL DEFAULT now(),
  lifted_at timestamptz(3),
  deleted_at timestamptz(3),
  UNIQUE (zone_id, effective_date, kind)
);
CALL enable_sync('notices');
CREATE INDEX ON notices (changed_at);

-- Back office only: never sent to devices.
CREATE TABLE notice_templates (
  id text PRIMARY KEY,
  zone_ids uuid[] NOT NULL DEFAULT '{}',
  kind notice_kind NOT NULL,
  severity notice_severity NOT NULL,
  summary text NOT NULL,
  source_authority text,
  affected_classes text[] NOT NULL DEFAULT '{}' CHECK (are_vehicle_classes(affected_classes)),
  vehicle_filters vehicle_filter_list,
  time_window text
);
