-- Up Migration

-- The gazetteer tables are replaced whole from server/data and are not synced to devices.
CREATE TABLE gazetteer_version (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  checksum text NOT NULL
);

CREATE TABLE localities (
  id integer PRIMARY KEY,
  name text NOT NULL,
  -- The town that a district belongs to; null for a town.
  town text,
  region text,
  country text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  radius_m integer NOT NULL,
  population integer NOT NULL
);
CREATE INDEX localities_position ON localities USING spgist (point(lng, lat));

CREATE TABLE locality_names (
  locality_id integer NOT NULL,
  search_key text COLLATE "C" NOT NULL,
  -- Null for names that are too obscure to be offered as a spelling correction.
  typo_key text COLLATE "C",
  is_primary boolean NOT NULL,
  -- Null for names that are too obscure to be offered as a completion.
  completion_rank integer
);
CREATE INDEX locality_names_search_key ON locality_names (search_key);
CREATE INDEX locality_names_typo_key ON locality_names (typo_key) WHERE typo_key IS NOT NULL;

CREATE TABLE postcodes (
  search_key text COLLATE "C" NOT NULL,
  country text NOT NULL,
  town text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  radius_m integer NOT NULL,
  population integer NOT NULL,
  -- 'town': only the postcode's town is known. 'group': a range such as 101__, never a result.
  precision text NOT NULL CHECK (precision IN ('postcode', 'town', 'group')),
  PRIMARY KEY (search_key, country)
);

-- Down Migration
DROP TABLE postcodes, locality_names, localities, gazetteer_version;
