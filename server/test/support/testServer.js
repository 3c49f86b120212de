import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { listen } from '../../src/http/listen.js';
import { createLogger } from '../../src/logger.js';
import { createApiClient } from './apiClient.js';
import { createAccount } from './builders.js';
import { createFakeMailer } from './fakeMailer.js';
import { createTestDatabase } from './testDatabase.js';

/** The settings of a test server, apart from DATABASE_URL. */
export const TEST_ENVIRONMENT = {
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'no-reply@example.com',
  PUBLIC_URL: 'https://api.example.com',
  BILLING_PORTAL_URL: 'https://billing.example.com',
};

/**
 * Starts the app on a new database, with a fake mailer. `logLines` collects its log.
 * `request(account?)` returns an API client; `signIn(options)` creates an account with its client as `api`.
 */
export async function startTestServer(environment = {}) {
  const { pool, databaseUrl, drop } = await createTestDatabase();
  const config = loadConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl, ...environment });
  const mailer = createFakeMailer();
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const server = await listen(createApp({ pool, mailer, config, logger }), 0, '127.0.0.1');
  const url = `http://127.0.0.1:${server.port}`;
  const request = (account) => createApiClient(url, account?.token);

  async function signIn(options) {
    const account = await createAccount({ pool, ...options });
    return { ...account, api: request(account) };
  }

  async function stop() {
    await server.close();
    await drop();
  }
  return { pool, databaseUrl, url, config, mailer, logger, logLines, request, signIn, stop };
}
