import { CommandError } from '../admin/CommandError.js';
import { resolveCallerPath } from '../admin/resolveCallerPath.js';
import { importAddresses } from './importAddresses.js';
import { loadGazetteer } from './loadGazetteer.js';

function formatProblem({ problem, rowCount, lineNumbers }) {
  const lines = [...lineNumbers, ...(rowCount > lineNumbers.length ? ['...'] : [])].join(', ');
  return `  ${problem}: ${rowCount} (${rowCount === 1 ? 'line' : 'lines'} ${lines})`;
}

/** Adds `import-addresses` to the commander `program`. */
export function registerGeocodeCommands(program, { pool }) {
  program
    .command('import-addresses')
    .description('Import street addresses for the geocoder. Importing a file again adds nothing.')
    .argument('<file>', 'OpenAddresses or BAN CSV file, optionally gzipped (.gz)', resolveCallerPath)
    .action(async (path) => {
      await loadGazetteer({ pool });
      const { rowCount, addedCount, movedCount, contradictoryCount, problems } = await importAddresses({
        pool,
        path,
      });
      const skippedCount = problems.reduce((sum, problem) => sum + problem.rowCount, 0);
      console.log(
        `Rows read: ${rowCount}. Addresses added: ${addedCount}. Addresses moved: ${movedCount}. Rows skipped: ${skippedCount}.`,
      );
      for (const problem of problems) console.log(formatProblem(problem));
      if (contradictoryCount > 0)
        console.log(`Addresses skipped because their rows lie over 100 m apart: ${contradictoryCount}.`);
      if (skippedCount === rowCount) throw new CommandError(`${path} has no usable address.`);
    });
}
