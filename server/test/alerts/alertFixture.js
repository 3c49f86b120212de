import { after, before, beforeEach } from 'node:test';
import { simpleParser } from 'mailparser';
import { sendDueAlerts } from '../../src/alerts/sendDueAlerts.js';
import { createLogger } from '../../src/logger.js';
import { createMailer } from '../../src/mail/mailer.js';
import { createAccount, createNotice, createWatchedZone, createZone } from '../support/builders.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startSmtpServer } from './smtpServer.js';

/** Gives the file's tests a database and an SMTP server. Each test starts with a new zone and no recipient. */
export function setUpAlertFixture() {
  const fixture = { config: { publicUrl: 'https://api.example.com' }, logger: createLogger('silent') };
  let database;

  before(async () => {
    database = await createTestDatabase();
    fixture.pool = database.pool;
    fixture.smtp = await startSmtpServer();
    fixture.mailer = createMailer({ smtpUrl: fixture.smtp.url, mailFrom: 'alerts@example.com' });
  });

  beforeEach(async () => {
    await fixture.pool.query('UPDATE user_settings SET email_alerts_enabled = false');
    fixture.zone = await createZone(fixture.pool, { name: 'Paris' });
    fixture.smtp.isDown = false;
  });

  after(async () => {
    await fixture.mailer.close();
    await fixture.smtp.stop();
    await database.drop();
  });

  /** By default in Berlin, with alerts at 18:00 and a contract without an end. */
  fixture.createUser = (options) =>
    createAccount({
      pool: fixture.pool,
      ...options,
      organisation: { contract_ends: null, ...options?.organisation },
    });

  fixture.createWatcher = async (options) => {
    const account = await fixture.createUser(options);
    await createWatchedZone(fixture.pool, { user_id: account.userId, zone_id: fixture.zone.id });
    return account;
  };

  /** By default, a ban in the fixture's zone on 15 January 2030. */
  fixture.publishNotice = (fields) =>
    createNotice(fixture.pool, { zone_id: fixture.zone.id, effective_date: '2030-01-15', ...fields });

  /** Applies the SQL `assignments` to a notice. */
  fixture.updateNotice = ({ id }, assignments) =>
    fixture.pool.query(`UPDATE notices SET ${assignments} WHERE id = $1`, [id]);

  /** Runs a pass at the ISO time `time` and returns the emails received since the previous call. */
  fixture.runPass = async (time) => {
    await sendDueAlerts({ ...fixture, now: new Date(time) });
    const deliveries = fixture.smtp.deliveries.splice(0);
    return Promise.all(deliveries.map(async ({ to, source }) => ({ ...(await simpleParser(source)), to })));
  };

  fixture.listSubjects = async (time) => (await fixture.runPass(time)).map(({ subject }) => subject);
  fixture.listRecipients = async (time) => (await fixture.runPass(time)).map(({ to }) => to).sort();
  return fixture;
}
