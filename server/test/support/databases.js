import pg from 'pg';
import { readEnvironment, readEnvironmentFile } from '../../src/config.js';

/** Returns DATABASE_URL, or the development default, with `databaseName` in place of its own if given. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(readEnvironment().DATABASE_URL || readEnvironmentFile('.env.example').DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
const quoteDatabaseName = (databaseUrl) => pg.escapeIdentifier(getDatabaseName(databaseUrl));

async function withMaintenanceClient(databaseUrl, callback) {
  const url = new URL(databaseUrl);
  url.pathname = 'postgres';
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Creates the database at `databaseUrl` if it is missing, as a copy of `templateUrl` if given. */
export function createDatabase(databaseUrl, { templateUrl } = {}) {
  return withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      getDatabaseName(databaseUrl),
    ]);
    if (rowCount > 0) return;
    const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
    await client.query(`CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template}`);
  });
}

/** Drops the database at `databaseUrl` if it exists, closing its connections. */
export async function dropDatabase(databaseUrl) {
  await withMaintenanceClient(databaseUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`),
  );
}
