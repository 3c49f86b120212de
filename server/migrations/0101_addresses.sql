-- Up Migration

-- One row per street, postcode and town. A key is '' when the imported file lacks the value.
CREATE TABLE streets (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  search_key text COLLATE "C" NOT NULL,
  postcode_key text COLLATE "C" NOT NULL,
  town_key text COLLATE "C" NOT NULL,
  name text NOT NULL,
  postcode text NOT NULL,
  town text NOT NULL,
  country text NOT NULL,
  -- Bounding box of the street's addresses.
  south double precision NOT NULL,
  west double precision NOT NULL,
  north double precision NOT NULL,
  east double precision NOT NULL,
  UNIQUE (search_key, town_key, postcode_key, country)
);
CREATE INDEX streets_postcode ON streets (search_key, postcode_key);

-- street_id has no foreign key: the per-row check would dominate the time of a national import.
CREATE TABLE addresses (
  street_id integer NOT NULL,
  number_key text COLLATE "C" NOT NULL,
  house_number text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (street_id, number_key)
);

-- Down Migration
DROP TABLE addresses, streets;
