import { runCommand } from './admin/runCommand.js';
import { loadConfig, readEnvironment } from './config.js';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';

await runCommand(async () => {
  const pool = createPool(loadConfig(readEnvironment(), { isDatabaseOnly: true }).databaseUrl);
  try {
    const names = await migrateDatabase(pool);
    console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.');
  } finally {
    await pool.end();
  }
});
