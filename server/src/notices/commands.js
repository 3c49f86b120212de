import { Option } from 'commander';
import { resolveCallerPath } from '../admin/resolveCallerPath.js';
import { getUtcDate } from '../contracts/access.js';
import { formatNotice } from './formatNotice.js';
import { liftNotice } from './liftNotice.js';
import { listNotices } from './noticeQueries.js';
import { publishNotices } from './publishNotices.js';
import { readNoticeFile } from './readNoticeFile.js';

const OUTCOME_LABELS = {
  new: 'new',
  corrected: 'corrected',
  reinstated: 'reinstated',
  unchanged: 'unchanged',
  still_lifted: 'still lifted',
};

function printResults(results, isDryRun) {
  for (const { outcome, notice } of results) console.log(formatNotice(OUTCOME_LABELS[outcome], notice));
  const countOutcome = (outcome) => results.filter((result) => result.outcome === outcome).length;
  const counts = Object.entries(OUTCOME_LABELS)
    .filter(([outcome]) => countOutcome(outcome) > 0)
    .map(([outcome, label]) => `${countOutcome(outcome)} ${label}`);
  console.log(`${isDryRun ? 'Dry run, nothing published' : 'Done'}: ${counts.join(', ')}.`);
  if (countOutcome('still_lifted') > 0) console.log('Pass --reinstate to put a lifted notice back in force.');
}

/** Adds `publish-notices`, `lift-notice` and `list-notices` to the commander `program`. */
export function registerNoticeCommands(program, { pool }) {
  program
    .command('publish-notices')
    .description('Publish or correct the notices in a YAML or CSV file.')
    .argument('<file>', 'YAML or CSV file', resolveCallerPath)
    .option('--dry-run', 'show what would be published')
    .option('--reinstate', 'put lifted notices in the file back in force')
    .addOption(new Option('--date-order <order>', 'how to read 03/04/2027').choices(['dmy', 'mdy']))
    .option('--encoding <name>', 'text encoding of the file', 'utf-8')
    .action(async (filePath, { dryRun: isDryRun, reinstate: shouldReinstate, dateOrder, encoding }) => {
      const entries = await readNoticeFile(filePath, { encoding });
      printResults(await publishNotices({ pool, entries, isDryRun, shouldReinstate, dateOrder }), isDryRun);
    });

  program
    .command('lift-notice')
    .description('Lift a notice.')
    .argument('<id>', 'notice id, as printed by list-notices')
    .action(async (noticeId) => console.log(formatNotice('lifted', await liftNotice({ pool, noticeId }))));

  program
    .command('list-notices')
    .description('List the notices for today and later.')
    .option('--all', 'include past notices')
    .action(async ({ all }) => {
      const notices = await listNotices(pool, { fromDate: all ? '-infinity' : getUtcDate() });
      for (const notice of notices) console.log(formatNotice(notice.lifted_at ? 'lifted' : 'active', notice));
      if (notices.length === 0) console.log('No notices.');
    });
}
