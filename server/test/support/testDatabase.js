import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createPool } from '../../src/database/pool.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from './databases.js';

/** Creates a migrated, empty database with a random name. Call `drop` when done. */
export async function createTestDatabase() {
  const databaseUrl = getDatabaseUrl(`zoneahead_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(databaseUrl);
  const pool = createPool(databaseUrl, { connectionTimeoutMillis: 30_000 });
  await migrateDatabase(pool);

  async function drop() {
    await pool.end();
    await dropDatabase(databaseUrl);
  }
  return { pool, databaseUrl, drop };
}
