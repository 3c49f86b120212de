import { fork } from 'node:child_process';
import { once } from 'node:events';
import { listen } from '../../server/src/http/listen.js';

/** MailDev treats port 0 as its default port, so free ones are chosen here. */
async function resolvePorts(ports) {
  const servers = await Promise.all(ports.map((port) => listen(undefined, port, '127.0.0.1')));
  await Promise.all(servers.map((server) => server.close()));
  return servers.map((server) => server.port);
}

/**
 * Starts MailDev, which takes seconds to load, in the background: `ready` resolves once it accepts mail.
 * `url` is its inbox page; `listMessages()` resolves with `[{ to, subject, text, html }]`, oldest first.
 */
export async function startMailCatcher({ smtpPort = 0, webPort = 0 } = {}) {
  const ports = await resolvePorts([smtpPort, webPort]);
  const child = fork(new URL('./maildevProcess.mjs', import.meta.url), ports.map(String), { execArgv: [] });
  const exit = once(child, 'exit');
  const ready = Promise.race([once(child, 'message'), exit]).then(([message]) => {
    if (message !== 'ready' && !child.killed)
      throw new Error(`MailDev did not start on ports ${ports.join(', ')}.`);
  });
  const url = `http://127.0.0.1:${ports[1]}`;

  async function listMessages() {
    await ready;
    const messages = await (await fetch(`${url}/email`)).json();
    return messages.map(({ to, subject, text, html }) => ({ to: to[0].address, subject, text, html }));
  }

  async function stop() {
    child.kill();
    await exit;
  }
  return { url, smtpUrl: `smtp://127.0.0.1:${ports[0]}`, ready, listMessages, stop };
}
