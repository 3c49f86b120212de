import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on a free local port. `deliveries` collects `{ to, source }`. While `isDown` it refuses
 * connections and messages; `refusals` maps an address to the reply code for it.
 */
export async function startSmtpServer() {
  const smtp = { deliveries: [], refusals: new Map(), isDown: false };
  const createReply = (responseCode) => responseCode && Object.assign(new Error('Refused'), { responseCode });
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (session, callback) => callback(createReply(smtp.isDown && 421)),
    onMailFrom: (address, session, callback) => callback(createReply(smtp.isDown && 421)),
    onRcptTo: ({ address }, session, callback) => callback(createReply(smtp.refusals.get(address))),
    async onData(stream, session, callback) {
      smtp.deliveries.push({ to: session.envelope.rcptTo[0].address, source: await buffer(stream) });
      callback();
    },
  });
  // A client that disconnects abruptly is not a failure of the test.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  smtp.url = `smtp://127.0.0.1:${server.server.address().port}`;
  smtp.stop = () => new Promise((resolve) => server.close(resolve));
  return smtp;
}
