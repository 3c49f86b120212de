import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { startAlertMailer } from '../server/src/alerts/alertMailer.js';
import { createApp } from '../server/src/app.js';
import { loadConfig } from '../server/src/config.js';
import { loadContent } from '../server/src/content/loadContent.js';
import { migrateDatabase } from '../server/src/database/migrate.js';
import { createPool } from '../server/src/database/pool.js';
import { loadGazetteer } from '../server/src/geocode/loadGazetteer.js';
import { listen } from '../server/src/http/listen.js';
import { createLogger } from '../server/src/logger.js';
import { createMailer } from '../server/src/mail/mailer.js';
import { createDatabase, getDatabaseUrl } from '../server/test/support/databases.js';
import { startMailCatcher } from './mailCatcher/index.mjs';
import { seedDatabase } from './seed/index.mjs';

export { createDatabase, dropDatabase, getDatabaseUrl } from '../server/test/support/databases.js';

const requireFromServer = createRequire(new URL('../server/package.json', import.meta.url));
const cors = requireFromServer('cors');
const express = requireFromServer('express');

const TILES_DIRECTORY = fileURLToPath(new URL('../assets/tiles', import.meta.url));

/** Creates the database if it is missing, migrates it and loads the content. */
async function prepareDatabase({ databaseUrl, seed = true, withContent = true, withGazetteer = true }) {
  await createDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  try {
    await migrateDatabase(pool);
    if (withContent) await loadContent({ pool, canRemoveZones: true });
    if (withGazetteer) await loadGazetteer({ pool });
    if (seed) await seedDatabase(pool);
  } finally {
    await pool.end();
  }
}

/**
 * Starts the real app with a mail catcher, the map tiles and CORS for the preview. A port of 0 picks
 * a free one. The other options are those of `prepareDatabase`.
 */
export async function startDevServer({
  databaseUrl = getDatabaseUrl(),
  port = 0,
  mailPort = 0,
  mailWebPort = 0,
  alertIntervalMs,
  ...databaseOptions
} = {}) {
  await prepareDatabase({ databaseUrl, ...databaseOptions });
  const app = express()
    .use(cors({ exposedHeaders: ['Retry-After'], maxAge: 7200 }))
    .use('/tiles', express.static(TILES_DIRECTORY), (request, response) => response.sendStatus(404));
  const server = await listen(app, port);
  const url = `http://localhost:${server.port}`;
  const mailCatcher = await startMailCatcher({ smtpPort: mailPort, webPort: mailWebPort });

  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'ZoneAhead <no-reply@example.com>',
    PUBLIC_URL: url,
    BILLING_PORTAL_URL: 'https://billing.example.com',
  });
  const pool = createPool(databaseUrl);
  const smtpMailer = createMailer(config);
  const mailer = { ...smtpMailer, send: (message) => mailCatcher.ready.then(() => smtpMailer.send(message)) };
  const context = { pool, mailer, config, logger: createLogger('warn') };
  app.use(createApp(context));
  const alertMailer = startAlertMailer({ ...context, intervalMs: alertIntervalMs });

  async function stop() {
    await Promise.all([server.close(), alertMailer.stop()]);
    await mailer.close();
    await Promise.all([mailCatcher.stop(), pool.end()]);
  }
  return { ...context, url, mailCatcher, stop };
}
