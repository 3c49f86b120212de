import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_ENTRY = path.join(__dirname, '../../../server/src/main.js');

const SERVER_SETTINGS = {
  PORT: '0',
  LOG_LEVEL: 'info',
  // These tests send no mail.
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'alerts@example.com',
  PUBLIC_URL: 'https://example.com',
  BILLING_PORTAL_URL: 'https://example.com/billing',
};

/** Resolves with the first value passed to `subscribe`'s callback, and rejects if `child` exits first. */
const waitForValue = (child, subscribe) =>
  new Promise((resolve, reject) => {
    const handleExit = (code) => reject(new Error(`${child.spawnargs.at(-1)} exited with code ${code}`));
    child.once('exit', handleExit);
    subscribe((value) => {
      child.off('exit', handleExit);
      resolve(value);
    });
  });

/** Starts the production server as a child process, on a new database that `stop` drops. */
export const startRealServer = async () => {
  const worker = fork(path.join(__dirname, 'databaseWorker.mjs'), { execArgv: [] });
  const receiveMessage = () => waitForValue(worker, (resolve) => worker.once('message', resolve));
  await receiveMessage();

  /** Runs a command of databaseWorker.mjs. Calls must not overlap. */
  const runCommand = async (command, argument) => {
    worker.send({ command, argument });
    return (await receiveMessage()).result;
  };

  const env = { ...process.env, ...SERVER_SETTINGS, DATABASE_URL: await runCommand('getDatabaseUrl') };
  let child = null;

  const server = {
    /** Changes at each launch. */
    url: null,
    runCommand,
    launch: async () => {
      child = spawn(process.execPath, [SERVER_ENTRY], { env, stdio: ['ignore', 'pipe', 'inherit'] });
      const port = await waitForValue(child, (resolve) =>
        createInterface({ input: child.stdout }).on('line', (line) => {
          const entry = JSON.parse(line);
          if (entry.msg === 'listening') resolve(entry.port);
        }),
      );
      server.url = `http://127.0.0.1:${port}`;
    },
    kill: async () => {
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
    stop: async () => {
      await server.kill();
      worker.disconnect();
      await once(worker, 'exit');
    },
  };

  await server.launch().catch((error) => {
    worker.disconnect();
    throw error;
  });
  return server;
};
