import { rotateEpoch } from '../sync/rotateEpoch.js';

/** Registers `rotate-epoch`. */
export function registerMaintenanceCommands(program, { pool }) {
  program
    .command('rotate-epoch')
    .description('Make every device sync afresh. Run it after restoring a backup.')
    .action(async () => {
      await rotateEpoch(pool);
      console.log('Rotated the epoch. Every device will replace its cache at its next sync.');
    });
}
