import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { CommandError } from '../admin/CommandError.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

async function assertUtf8(client) {
  const [{ server_encoding: encoding }] = (await client.query('SHOW server_encoding')).rows;
  if (encoding !== 'UTF8') {
    throw new CommandError(`The database's encoding is ${encoding}. Create it with ENCODING 'UTF8'.`);
  }
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(pool) {
  const client = await pool.connect();
  try {
    await assertUtf8(client);
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}

/** Throws unless every migration has been applied. */
export async function assertMigrated(pool) {
  const { rows } = await pool.query('SELECT name FROM migrations');
  const appliedNames = new Set(rows.map((row) => row.name));
  const names = (await readdir(MIGRATIONS_DIRECTORY)).map((fileName) => path.basename(fileName, '.sql'));
  const pendingName = names.find((name) => !appliedNames.has(name));
  if (pendingName) {
    throw new CommandError(
      `Migration ${pendingName} has not been applied. Run: npm run migrate --prefix server`,
    );
  }
}
