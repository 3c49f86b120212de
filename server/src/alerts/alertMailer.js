import { setTimeout as delay } from 'node:timers/promises';
import { sendDueAlerts } from './sendDueAlerts.js';

// A late notice must be mailed within two minutes.
const PASS_INTERVAL_MS = 20_000;

/**
 * Mails due alerts now and then every `intervalMs`, until `stop()`, which waits for the messages in flight.
 * @returns {{ stop: () => Promise<void> }}
 */
export function startAlertMailer({ pool, mailer, config, logger, intervalMs = PASS_INTERVAL_MS }) {
  const controller = new AbortController();
  const { signal } = controller;

  async function runPasses() {
    while (!signal.aborted) {
      try {
        const counts = await sendDueAlerts({ pool, mailer, config, logger, signal });
        if (counts.sentCount + counts.failedCount > 0) logger.info(counts, 'Alert email pass finished');
      } catch (error) {
        logger.error({ err: error }, 'Alert email pass failed');
      }
      // The delay rejects only when it is aborted.
      await delay(intervalMs, undefined, { signal }).catch(() => {});
    }
  }

  const passes = runPasses();
  return {
    stop() {
      controller.abort();
      return passes;
    },
  };
}
