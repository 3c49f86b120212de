import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import { withTransaction } from '../database/transactions.js';
import { readAddressRows } from './addressFile.js';
import { parseAddressRow } from './parseAddressRow.js';

const MAX_REPORTED_LINE_COUNT = 10;
const STAGED_COLUMNS =
  'search_key postcode_key town_key number_key name postcode town house_number lat lng'.split(' ');

const CREATE_STAGING_TABLE = `
  SET LOCAL work_mem = '64MB';
  CREATE TEMPORARY TABLE staged_rows (
    search_key text COLLATE "C", postcode_key text COLLATE "C", town_key text COLLATE "C", number_key text COLLATE "C",
    name text COLLATE "C", postcode text COLLATE "C", town text COLLATE "C", house_number text COLLATE "C",
    lat double precision, lng double precision
  ) ON COMMIT DROP`;

// Rows of one address (flats, entrances) are merged. If they lie over about 100 m apart, none can be trusted.
const MERGE_ROWS = `
  CREATE TEMPORARY TABLE staged_addresses ON COMMIT DROP AS
  SELECT search_key, town_key, postcode_key, number_key,
         min(name) AS name, min(postcode) AS postcode, min(town) AS town, min(house_number) AS house_number,
         (min(lat) + max(lat)) / 2 AS lat, (min(lng) + max(lng)) / 2 AS lng,
         max(lat) - min(lat) > 0.0009 OR max(lng) - min(lng) > 0.0013 AS is_contradictory
  FROM staged_rows GROUP BY search_key, town_key, postcode_key, number_key;
  ANALYZE staged_addresses`;

// The files name no country. Near a border, a nearby locality with the row's town name beats the nearest one.
const GROUP_STREETS = `
  CREATE TEMPORARY TABLE staged_streets ON COMMIT DROP AS
  SELECT street.*, (
    SELECT country
    FROM (SELECT id, country, point(lng, lat) <-> point(west, south) AS distance FROM localities ORDER BY 3 LIMIT 8) nearby
    ORDER BY id = ANY(ARRAY(SELECT locality_id FROM locality_names WHERE search_key = street.town_key)) DESC, distance
    LIMIT 1
  ) AS country
  FROM (
    SELECT search_key, postcode_key, town_key, min(name) AS name, min(postcode) AS postcode, min(town) AS town,
           min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east
    FROM staged_addresses WHERE NOT is_contradictory GROUP BY search_key, town_key, postcode_key
  ) street;
  ANALYZE staged_streets`;

const UPSERT_STREETS = `
  INSERT INTO streets (search_key, postcode_key, town_key, name, postcode, town, south, west, north, east, country)
  SELECT * FROM staged_streets
  ON CONFLICT (search_key, town_key, postcode_key, country) DO UPDATE
  SET south = least(streets.south, excluded.south), west = least(streets.west, excluded.west),
      north = greatest(streets.north, excluded.north), east = greatest(streets.east, excluded.east);
  ANALYZE streets`;

// xmax is 0 in a row that was inserted rather than updated.
const UPSERT_ADDRESSES = `
  WITH changes AS (
    INSERT INTO addresses (street_id, number_key, house_number, lat, lng)
    SELECT streets.id, number_key, house_number, lat, lng
    FROM staged_streets
    JOIN streets USING (search_key, town_key, postcode_key, country)
    JOIN staged_addresses USING (search_key, town_key, postcode_key)
    WHERE NOT is_contradictory
    ON CONFLICT (street_id, number_key) DO UPDATE SET lat = excluded.lat, lng = excluded.lng
    WHERE (addresses.lat, addresses.lng) <> (excluded.lat, excluded.lng)
    RETURNING xmax = 0 AS is_added
  )
  SELECT count(*) FILTER (WHERE is_added) AS "addedCount", count(*) FILTER (WHERE NOT is_added) AS "movedCount",
         (SELECT count(*) FROM staged_addresses WHERE is_contradictory) AS "contradictoryCount"
  FROM changes`;

function recordProblem(problems, problem, lineNumber) {
  const entry = problems.get(problem) ?? { problem, rowCount: 0, lineNumbers: [] };
  entry.rowCount += 1;
  if (entry.lineNumbers.length < MAX_REPORTED_LINE_COUNT) entry.lineNumbers.push(lineNumber);
  problems.set(problem, entry);
}

/** A line of COPY's text format. The values contain no tab or line break, so only backslashes need escaping. */
const formatCopyLine = (address) =>
  `${STAGED_COLUMNS.map((column) => address[column])
    .join('\t')
    .replaceAll('\\', '\\\\')}\n`;

async function stageRows(client, path) {
  const problems = new Map();
  let rowCount = 0;
  async function* generateCopyText() {
    for await (const rows of readAddressRows(path)) {
      let text = '';
      for (const row of rows) {
        const { address, problem } = parseAddressRow(row);
        if (problem) recordProblem(problems, problem, row.lineNumber);
        else text += formatCopyLine(address);
      }
      rowCount += rows.length;
      if (text) yield text;
    }
  }
  await client.query(CREATE_STAGING_TABLE);
  await pipeline(generateCopyText, client.query(copyFrom('COPY staged_rows FROM STDIN')));
  return { rowCount, problems: [...problems.values()] };
}

/**
 * Imports an OpenAddresses or BAN CSV file in one transaction and in constant memory. Known addresses take the
 * file's position. Needs the gazetteer, which supplies each street's country.
 * @returns {Promise<{ rowCount: number, addedCount: number, movedCount: number, contradictoryCount: number,
 *   problems: { problem: string, rowCount: number, lineNumbers: number[] }[] }>}
 */
export function importAddresses({ pool, path }) {
  return withTransaction(pool, async (client) => {
    const fileReport = await stageRows(client, path);
    // Two imports would deadlock on shared streets. Searches are not blocked.
    await client.query('LOCK TABLE streets IN SHARE ROW EXCLUSIVE MODE');
    for (const statement of [MERGE_ROWS, GROUP_STREETS, UPSERT_STREETS]) await client.query(statement);
    const { rows } = await client.query(UPSERT_ADDRESSES);
    await client.query('ANALYZE addresses');
    return { ...fileReport, ...rows[0] };
  });
}
