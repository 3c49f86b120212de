// Runs before `npm run dev` and `npm test`, so that a missing prerequisite is one line and not a stack trace.
import { existsSync } from 'node:fs';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

if (!existsSync(new URL('../server/node_modules', import.meta.url))) {
  exitWithMessage("The server's packages are missing. Run: npm ci --prefix server");
}

const { describeDatabaseProblem } = await import('../server/src/database/errors.js');
const { createDatabase, getDatabaseUrl } = await import('../server/test/support/databases.js');

// The maintenance database always exists, so this only tests the connection.
await createDatabase(getDatabaseUrl('postgres')).catch((error) =>
  exitWithMessage(describeDatabaseProblem(error) ?? error.message),
);
