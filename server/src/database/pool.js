import pg from 'pg';

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

// By default pg reads a date as local midnight, which can move a ban by a day, and numbers as strings.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

/**
 * Creates a connection pool that reads `date` as `YYYY-MM-DD`, `timestamptz` as an ISO string,
 * and `numeric` and `bigint` as numbers.
 * @param {string} databaseUrl
 * @param {pg.PoolConfig} [options]
 */
export function createPool(databaseUrl, options = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    types,
    ...options,
  });
  // A lost connection rejects the query that uses it, and the pool replaces it. It also emits
  // 'error', which would end the process if nothing listened.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}
