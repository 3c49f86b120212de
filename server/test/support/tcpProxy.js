import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * Forwards a free local port to the host and port of `targetUrl`; `url` is that address through the
 * proxy. `cut()` drops every connection, new ones too, until `restore()`. `transformResponse`, an
 * async generator function, may delay the bytes that come back.
 */
export async function startTcpProxy(targetUrl, { transformResponse } = {}) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isCut = false;

  const server = createServer({ noDelay: true }, (socket) => {
    if (isCut) return socket.destroy();
    const upstream = connect({ ...target, noDelay: true });
    sockets.add(socket);
    return pipeline(socket, upstream, ...(transformResponse ? [transformResponse] : []), socket, () => {
      sockets.delete(socket);
      upstream.destroy();
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  function cut() {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
  }
  function restore() {
    isCut = false;
  }
  async function stop() {
    cut();
    await once(server.close(), 'close');
  }
  return { url: url.href, cut, restore, stop };
}
