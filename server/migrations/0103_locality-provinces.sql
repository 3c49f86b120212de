-- Up Migration

-- Set for towns in countries whose addresses add the province, which has its capital's name.
ALTER TABLE localities ADD province_capital_id integer;

-- Down Migration
ALTER TABLE localities DROP province_capital_id;
