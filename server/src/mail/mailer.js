import nodemailer from 'nodemailer';

// Shorter than the app's request timeout, so that a failed invite is reported instead of timing out.
const CONNECTION_TIMEOUT_MS = 4000;

/**
 * Creates a mailer with pooled SMTP connections.
 * `send({ to, subject, text, html })` resolves once the SMTP server has accepted the message, and
 * otherwise rejects with nodemailer's error. `close()` waits for the messages in flight.
 */
export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      pool: true,
      maxConnections: 10,
      maxMessages: 1000,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: 30_000,
    },
    { from: mailFrom },
  );
  const pendingDeliveries = new Set();

  function send(message) {
    // As an object, `to` is one address and is never parsed as a list.
    const delivery = transport
      .sendMail({ ...message, to: { name: '', address: message.to } })
      .finally(() => pendingDeliveries.delete(delivery));
    pendingDeliveries.add(delivery);
    return delivery;
  }

  async function close() {
    await Promise.allSettled(pendingDeliveries);
    transport.close();
  }

  return { send, close };
}
