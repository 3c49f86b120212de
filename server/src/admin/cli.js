import { Command } from 'commander';
import { loadConfig, readEnvironment } from '../config.js';
import { createPool } from '../database/pool.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const config = loadConfig(readEnvironment(), { isDatabaseOnly: true });
  const context = { config, pool: createPool(config.databaseUrl) };
  const program = new Command('admin').description('The ZoneAhead back office.');
  try {
    await program.parseAsync();
  } finally {
    await context.pool.end();
  }
});
