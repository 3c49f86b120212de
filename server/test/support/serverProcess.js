import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { TEST_ENVIRONMENT } from './testServer.js';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/**
 * Starts the production entry on a free port. Rejects with its error output if it exits instead.
 * `waitForLog(message)` resolves with the next such log entry; `kill(signal)` with the exit code.
 */
export async function startServerProcess(databaseUrl, environment = {}) {
  const env = {
    ...process.env,
    ...TEST_ENVIRONMENT,
    LOG_LEVEL: 'info',
    PORT: '0',
    DATABASE_URL: databaseUrl,
  };
  const child = spawn(process.execPath, [MAIN_PATH], { env: { ...env, ...environment } });
  const exit = once(child, 'exit');
  const errorOutput = text(child.stderr);
  const lines = createInterface({ input: child.stdout });

  function waitForLog(message) {
    return new Promise((resolve, reject) => {
      lines.on('line', function checkLine(line) {
        if (!line.includes(`"msg":"${message}"`)) return;
        lines.off('line', checkLine);
        resolve(JSON.parse(line));
      });
      errorOutput.then((output) => reject(new Error(output.trim())));
    });
  }

  async function kill(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  const { port } = await waitForLog('listening');
  return { url: `http://127.0.0.1:${port}`, pid: child.pid, waitForLog, kill };
}
