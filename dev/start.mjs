// Starts the API with its mail catcher and sample data, and the app's browser preview.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { LOGINS, TEST_PASSWORD } from './seed/index.mjs';
import { startDevServer } from './server.mjs';

const { PORT = '3000', PREVIEW_PORT = '8081', MAIL_PORT = '1080' } = process.env;

function startPreview(apiUrl) {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCli, 'start', '--web', '--port', PREVIEW_PORT], {
    cwd: fileURLToPath(new URL('.', import.meta.url)),
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function printSummary(server) {
  const logins = LOGINS.map(({ email, description }) => `  ${email.padEnd(26)}${description}`);
  console.log(`
App preview   http://localhost:${PREVIEW_PORT}   (the first load builds for about a minute)
API           ${server.url}
Mail catcher  ${server.mailCatcher.url}

Test logins, all with the password ${TEST_PASSWORD}:
${logins.join('\n')}
`);
}

console.log('Preparing the database…');
const server = await startDevServer({ port: Number(PORT), mailWebPort: Number(MAIL_PORT) }).catch((error) => {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(`Port ${error.port} is in use. Free it, or set PORT, PREVIEW_PORT and MAIL_PORT.`);
  process.exit(1);
});
const preview = startPreview(server.url);
printSummary(server);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => preview.kill(signal));
const [exitCode] = await once(preview, 'exit');
await server.stop();
process.exit(exitCode ?? 0);
