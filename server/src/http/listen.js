import { once } from 'node:events';
import { createServer } from 'node:http';

// Longer than the idle timeout of common load balancers (60 s), which would otherwise reuse a closed socket.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

/**
 * Serves `app` on `port` (0 picks a free one). `close` refuses new connections and waits for the
 * requests in progress, for 10 s at most.
 * @returns {Promise<{ port: number, close: () => Promise<void> }>}
 */
export async function listen(app, port, host) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening');

  async function close() {
    // close() ends only the connections that are idle now; the others become idle later.
    const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(sweepTimer);
    clearTimeout(deadlineTimer);
  }
  return { port: server.address().port, close };
}
