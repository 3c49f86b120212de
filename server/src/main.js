import { once } from 'node:events';
import { CommandError } from './admin/CommandError.js';
import { runCommand } from './admin/runCommand.js';
import { startAlertMailer } from './alerts/alertMailer.js';
import { createApp } from './app.js';
import { loadConfig, readEnvironment } from './config.js';
import { assertMigrated } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { listen } from './http/listen.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/mailer.js';
import { startCleanupJob } from './maintenance/cleanup.js';

// Without it, a query on a connection that died silently would hold its place in the pool for minutes.
const QUERY_TIMEOUT_MS = 30_000;

async function serveUntilSignal(context) {
  const { config, logger } = context;
  const server = await listen(createApp(context), config.port).catch((error) => {
    throw new CommandError(`Cannot listen on PORT ${config.port} (${error.code}).`);
  });
  const jobs = [startCleanupJob(context), startAlertMailer(context)];
  const signal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ port: server.port }, 'listening');

  await signal;
  logger.info('shutting down');
  await Promise.all([server.close(), ...jobs.map((job) => job.stop())]);
}

await runCommand(async () => {
  const config = loadConfig(readEnvironment());
  const pool = createPool(config.databaseUrl, {
    max: config.databasePoolSize,
    // Idle connections stay open: a new one has to authenticate and plan its statements again.
    min: config.databasePoolSize,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const mailer = createMailer(config);
  try {
    await assertMigrated(pool);
    await serveUntilSignal({ pool, mailer, config, logger: createLogger(config.logLevel) });
  } finally {
    await mailer.close();
    await pool.end();
  }
});
