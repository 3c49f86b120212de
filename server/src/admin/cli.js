import { Command } from 'commander';
import { loadConfig, readEnvironment } from '../config.js';
import { registerContentCommands } from '../content/commands.js';
import { createPool } from '../database/pool.js';
import { registerGeocodeCommands } from '../geocode/commands.js';
import { registerMaintenanceCommands } from '../maintenance/commands.js';
import { registerNoticeCommands } from '../notices/commands.js';
import { registerOrganisationCommands } from '../organisations/commands.js';
import { registerOutlineCommands } from '../outlines/commands.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const config = loadConfig(readEnvironment(), { isDatabaseOnly: true });
  const context = { config, pool: createPool(config.databaseUrl) };
  const program = new Command('admin').description('The ZoneAhead back office.');
  registerOrganisationCommands(program, context);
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
