-- In these tables updated_at is the time of the edit, which decides between conflicting writes,
-- and deleted_at marks a tombstone.

CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  plate text NOT NULL CHECK (char_length(plate) BETWEEN 2 AND 12),
  plate_country country_code,
  class text NOT NULL CHECK (are_vehicle_classes(ARRAY[class])),
  euro_standard integer NOT NULL CHECK (euro_standard BETWEEN 0 AND 7),
  fuel text NOT NULL CHECK (are_fuels(ARRAY[fuel])),
  engine_fuel text CHECK (engine_fuel IN ('diesel', 'petrol')),
  gross_weight_t numeric NOT NULL CHECK (gross_weight_t BETWEEN 0.5 AND 60),
  first_registered_on date,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  -- Target of the composite foreign keys that keep references inside one organisation.
  UNIQUE (org_id, id)
);
CALL enable_sync('vehicles');
CREATE UNIQUE INDEX vehicles_plate_unique ON vehicles (org_id, plate) WHERE deleted_at IS NULL;
CREATE INDEX ON vehicles (org_id, changed_at);
CREATE INDEX ON vehicles (created_by);

CREATE TABLE credentials (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  zone_id uuid CONSTRAINT credentials_zone_exists REFERENCES zones,
  scheme_id text CONSTRAINT credentials_scheme_exists REFERENCES credential_schemes,
  kind credential_kind NOT NULL,
  label text NOT NULL DEFAULT '',
  valid_from date NOT NULL,
  valid_to date CONSTRAINT credentials_dates_ordered CHECK (valid_to >= valid_from),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  CONSTRAINT credentials_vehicle_exists FOREIGN KEY (org_id, vehicle_id) REFERENCES vehicles (org_id, id),
  CONSTRAINT credentials_zone_or_scheme CHECK (zone_id IS NULL OR scheme_id IS NULL)
);
CALL enable_sync('credentials');
CREATE INDEX ON credentials (org_id, changed_at);
CREATE INDEX ON credentials (vehicle_id);

CREATE TABLE trips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  vehicle_id uuid,
  date date NOT NULL,
  route_name text,
  -- [[lng, lat], ...], or NULL for a trip without a route.
  route_points jsonb,
  route_radius_m double precision CHECK (route_radius_m >= 0),
  route_zone_ids uuid[] NOT NULL DEFAULT '{}',
  -- Lets sync size a page without reading the routes.
  route_bytes integer GENERATED ALWAYS AS (coalesce(octet_length(route_points::text), 0)) STORED,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  CONSTRAINT trips_vehicle_exists FOREIGN KEY (org_id, vehicle_id) REFERENCES vehicles (org_id, id)
);
CALL enable_sync('trips');
CREATE INDEX ON trips (org_id, changed_at);
CREATE INDEX ON trips (vehicle_id);
CREATE INDEX ON trips (created_by);

-- Stops are written and synced with their trip. A repeated trip may reuse a stop's id.
CREATE TABLE trip_stops (
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  "order" integer NOT NULL CHECK ("order" >= 0),
  address text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  precision text NOT NULL CHECK (
    precision IN ('address', 'street', 'postcode', 'district', 'town', 'pin', 'coordinates', 'zone')
  ),
  radius_m double precision NOT NULL CHECK (radius_m >= 0),
  zone_ids uuid[] NOT NULL DEFAULT '{}',
  CONSTRAINT trip_stops_order_unique PRIMARY KEY (trip_id, "order")
);

CREATE TABLE watched_zones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  zone_id uuid NOT NULL CONSTRAINT watched_zones_zone_exists REFERENCES zones,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  PRIMARY KEY (user_id, zone_id)
);
CALL enable_sync('watched_zones');
CREATE INDEX ON watched_zones (zone_id);

CREATE TABLE alert_reads (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  notice_id uuid NOT NULL CONSTRAINT alert_reads_notice_exists REFERENCES notices ON DELETE CASCADE,
  read_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  PRIMARY KEY (user_id, notice_id)
);
CALL enable_sync('alert_reads');
CREATE INDEX ON alert_reads (user_id, changed_at);
CREATE INDEX ON alert_reads (notice_id);

-- Every user has one row.
CREATE TABLE user_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  alert_time text NOT NULL DEFAULT '18:00' CHECK (alert_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
  time_zone text NOT NULL DEFAULT 'Europe/Berlin',
  language text NOT NULL DEFAULT 'en'
    CHECK (language IN ('en', 'de', 'fr', 'es', 'it', 'nl', 'pl', 'ro', 'cs')),
  follows_device_language boolean NOT NULL DEFAULT true,
  email_alerts_enabled boolean NOT NULL DEFAULT true,
  notifications_enabled boolean NOT NULL DEFAULT true,
  selected_vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
  weight_unit text NOT NULL DEFAULT 't' CHECK (weight_unit IN ('t', 'kg')),
  distance_unit text NOT NULL DEFAULT 'km' CHECK (distance_unit IN ('km', 'mi')),
  -- The defaults are older than any edit.
  updated_at timestamptz(3) NOT NULL DEFAULT 'epoch'
);
CALL enable_sync('user_settings');
CREATE INDEX ON user_settings (selected_vehicle_id);
