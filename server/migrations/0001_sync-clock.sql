-- Single-row clock. Its row lock is held until COMMIT, so changed_at order equals commit order.
CREATE TABLE sync_clock (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  changed_at timestamptz(3) NOT NULL,
  -- Part of every scope key. Rotated after a restore, so that every device replaces its cache.
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Tombstones up to this time have been purged: an older cursor needs a full sync.
  purged_through timestamptz(3) NOT NULL DEFAULT 'epoch'
) WITH (fillfactor = 10);
INSERT INTO sync_clock (changed_at) VALUES (clock_timestamp());

-- The 1 ms increment keeps changed_at strictly increasing if the system clock steps back.
CREATE FUNCTION advance_sync_clock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE sync_clock
  SET changed_at = greatest(clock_timestamp(), changed_at + interval '1 millisecond');
  RETURN NULL;
END $$;

-- An update that changes nothing keeps its changed_at, so devices do not download the row again.
CREATE FUNCTION set_changed_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' OR NEW IS DISTINCT FROM OLD THEN
    SELECT changed_at INTO STRICT NEW.changed_at FROM sync_clock;
  END IF;
  RETURN NEW;
END $$;

-- The first trigger is statement-level, so the clock is locked before the statement locks any record.
CREATE PROCEDURE enable_sync(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ADD COLUMN changed_at timestamptz(3) NOT NULL', table_name);
  EXECUTE format(
    'CREATE TRIGGER advance_sync_clock BEFORE INSERT OR UPDATE ON %s
       FOR EACH STATEMENT EXECUTE FUNCTION advance_sync_clock()', table_name);
  EXECUTE format(
    'CREATE TRIGGER set_changed_at BEFORE INSERT OR UPDATE ON %s
       FOR EACH ROW EXECUTE FUNCTION set_changed_at()', table_name);
END $$;

-- The format of JavaScript's toISOString, so that clients can compare timestamps as strings.
CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
