import pMap from 'p-map';
import { withTransaction } from '../database/transactions.js';
import { deleteExpiredState, recordBackoff, recordMailedAlerts } from './alertState.js';
import { findDueAlerts } from './findDueAlerts.js';
import { renderAlertEmail } from './renderAlertEmail.js';

// Below the mailer's 10 connections, so that sign-in mail does not queue behind alerts.
const SEND_CONCURRENCY = 8;
const BATCH_SIZE = 100;
const MAX_CONSECUTIVE_FAILURE_COUNT = 16;
const REFUSAL_BACKOFF_MS = 30 * 60_000;

/** The server answered for this recipient or message, so the other messages can still be sent. */
const isMessageRefused = (error) =>
  Boolean(error.responseCode) && ['RCPT TO', 'DATA'].includes(error.command);

/** The lock ends with the transaction. The timeout frees it if this process hangs or its host disappears. */
async function tryLockPass(client) {
  await client.query(`SET LOCAL idle_in_transaction_session_timeout = '10min'; SET LOCAL jit = off`);
  const { rows } = await client.query(
    `SELECT pg_try_advisory_xact_lock(hashtext('alert_email')) AS is_locked`,
  );
  return rows[0].is_locked;
}

async function sendAlertEmail(recipient, progress, { pool, mailer, config, logger, now }) {
  try {
    await mailer.send({ to: recipient.email, ...renderAlertEmail(recipient, config) });
  } catch (error) {
    logger.error({ err: error, userId: recipient.user_id }, 'Alert email was not sent and will be retried');
    progress.failedCount += 1;
    if (!isMessageRefused(error)) {
      progress.consecutiveFailureCount += 1;
    } else if (error.responseCode >= 500) {
      // Retried all the same: a misconfigured relay refuses every recipient with the same code.
      await recordBackoff(pool, recipient.user_id, new Date(now.getTime() + REFUSAL_BACKOFF_MS));
    }
    return;
  }
  progress.sentCount += 1;
  progress.consecutiveFailureCount = 0;
  // Recorded after sending: a crash in between repeats this email rather than losing it.
  await recordMailedAlerts(pool, recipient);
}

/**
 * Runs one pass: sends each user one email with the alerts that are due at `now` and not yet mailed.
 * Does nothing while another instance's pass is running. Whatever fails stays due for the next pass.
 * @param {{ pool, mailer, config: { publicUrl: string }, logger, now?: Date, signal?: AbortSignal }} options
 * @returns {Promise<{ sentCount: number, failedCount: number }>}
 */
export async function sendDueAlerts({ pool, mailer, config, logger, now = new Date(), signal }) {
  const progress = { sentCount: 0, failedCount: 0, consecutiveFailureCount: 0 };
  const shouldStop = () =>
    signal?.aborted || progress.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;
  const send = (recipient) =>
    shouldStop() || sendAlertEmail(recipient, progress, { pool, mailer, config, logger, now });

  await withTransaction(pool, async (lockClient) => {
    if (!(await tryLockPass(lockClient))) return;
    await deleteExpiredState(pool, now);
    const recipients = await findDueAlerts(lockClient, now);
    for (let start = 0; start < recipients.length && !shouldStop(); start += BATCH_SIZE) {
      // Restarts the idle timeout, and throws if the connection, and with it the lock, was lost.
      await lockClient.query('SELECT 1');
      // stopOnError: false keeps the lock until every message in flight has been recorded.
      await pMap(recipients.slice(start, start + BATCH_SIZE), send, {
        concurrency: SEND_CONCURRENCY,
        stopOnError: false,
      });
    }
  });
  return { sentCount: progress.sentCount, failedCount: progress.failedCount };
}
