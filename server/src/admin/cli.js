import { Command } from 'commander';
import { loadConfig, readEnvironment } from '../config.js';
import { registerContentCommands } from '../content/commands.js';
import { assertMigrated } from '../database/migrate.js';
import { createPool } from '../database/pool.js';
import { registerGeocodeCommands } from '../geocode/commands.js';
import { registerMaintenanceCommands } from '../maintenance/commands.js';
import { registerMemberCommands } from '../members/commands.js';
import { registerNoticeCommands } from '../notices/commands.js';
import { registerOrganisationCommands } from '../organisations/commands.js';
import { registerOutlineCommands } from '../outlines/commands.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const environment = readEnvironment();
  // The pool connects at its first query, so --help works without a database.
  const context = { pool: createPool(environment.DATABASE_URL) };
  const program = new Command('admin').description('The ZoneAhead back office.').hook('preAction', () => {
    loadConfig(environment, { isDatabaseOnly: true });
    return assertMigrated(context.pool);
  });
  registerOrganisationCommands(program, context);
  registerMemberCommands(program, context);
  registerContentCommands(program, context);
  registerOutlineCommands(program, context);
  registerNoticeCommands(program, context);
  registerGeocodeCommands(program, context);
  registerMaintenanceCommands(program, context);
  try {
    await program.parseAsync();
  } finally {
    await context.pool.end();
  }
});
