import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const CLI_PATH = fileURLToPath(new URL('../../src/admin/cli.js', import.meta.url));

/**
 * Runs the admin command line in a child process.
 * @returns {Promise<{ exitCode: number, stdout: string, stderr: string }>}
 */
export function runAdmin(databaseUrl, args, environment = {}) {
  const env = { ...process.env, DATABASE_URL: databaseUrl, ...environment };
  return new Promise((resolve) => {
    execFile(process.execPath, [CLI_PATH, ...args], { env }, (error, stdout, stderr) => {
      resolve({ exitCode: error?.code ?? 0, stdout, stderr });
    });
  });
}
