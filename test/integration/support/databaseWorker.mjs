// Runs in plain Node, because Jest cannot load the server's ES modules. It owns one test database.
import { createPool } from '../../../server/src/database/pool.js';
import { rotateEpoch } from '../../../server/src/sync/rotateEpoch.js';
import { createAccount, createZone } from '../../../server/test/support/builders.js';
import { createDatabase, dropDatabase } from '../../../server/test/support/databases.js';
import { createTestDatabase } from '../../../server/test/support/testDatabase.js';

const { databaseUrl, pool: firstPool } = await createTestDatabase();
const backupUrl = Object.assign(new URL(databaseUrl), {
  pathname: `${new URL(databaseUrl).pathname}_backup`,
}).href;
let pool = firstPool;

/** PostgreSQL copies only a database that has no connections. */
const copyDatabase = async (sourceUrl, targetUrl) => {
  await pool.end();
  await dropDatabase(targetUrl);
  await createDatabase(targetUrl, { templateUrl: sourceUrl });
  pool = createPool(databaseUrl);
};

const commands = {
  getDatabaseUrl: () => databaseUrl,
  createAccount: (options) => createAccount({ pool, ...options }),
  createZone: (fields) => createZone(pool, fields),
  createBackup: () => copyDatabase(databaseUrl, backupUrl),
  restoreBackup: async () => {
    await copyDatabase(backupUrl, databaseUrl);
    await rotateEpoch(pool);
  },
};

process.on('message', async ({ command, argument }) => {
  process.send({ result: await commands[command](argument) });
});

// Also happens when the test process dies.
process.on('disconnect', async () => {
  await pool.end();
  await dropDatabase(backupUrl);
  await dropDatabase(databaseUrl);
});

process.send({});
