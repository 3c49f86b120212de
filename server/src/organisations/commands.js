import { CommandError } from '../admin/CommandError.js';
import { getContractAccess, getUtcDate, TIERS } from '../contracts/access.js';
import { INVITE_LIFETIME_DAYS } from '../members/invites.js';
import { ROLES } from '../members/members.js';
import { createChoiceOption, parseDate, parseEmail, parseId, parseName } from './options.js';
import { createOrganisation, inviteMember, listOrganisations, setContract } from './organisations.js';

const CONTRACT_STATUSES = ['active', 'past_due', 'cancelled', 'none'];

function printOrganisation(organisation) {
  const { id, name, tier, contract_status: status, contract_ends: endDate } = organisation;
  const { access } = getContractAccess(organisation, getUtcDate());
  console.log(`${id}  ${name}: ${tier}, ${status}, ends ${endDate ?? 'never'}, access ${access}`);
}

/** The code stands alone on the last line, for scripts. */
function printInvite(email, code) {
  console.log(`Invite code for ${email}, valid for ${INVITE_LIFETIME_DAYS} days:\n${code}`);
}

/** Registers the commands for organisations, their contracts and their invites. */
export function registerOrganisationCommands(program, { pool }) {
  program
    .command('create-organisation')
    .description("Create an organisation with an active contract, and print its first manager's invite code.")
    .requiredOption('--name <name>', 'shown in the app and in invites', parseName)
    .addOption(createChoiceOption('--tier <tier>', TIERS).makeOptionMandatory())
    .requiredOption('--contract-ends <date>', 'the last day of the contract', parseDate)
    .requiredOption('--manager-email <email>', 'the address that the invite is bound to', parseEmail)
    .option('--billing-customer-id <id>', "the customer's id in the billing system")
    .action(async (options) => {
      if (options.contractEnds < getUtcDate()) {
        throw new CommandError(`--contract-ends ${options.contractEnds} is in the past.`);
      }
      const { id, code } = await createOrganisation(pool, options);
      console.log(`Organisation id: ${id}`);
      printInvite(options.managerEmail, code);
    });

  program
    .command('set-contract')
    .description("Change an organisation's contract.")
    .argument('<organisation_id>', 'from list-organisations', parseId)
    .addOption(createChoiceOption('--tier <tier>', TIERS))
    .addOption(createChoiceOption('--status <status>', CONTRACT_STATUSES))
    .option('--contract-ends <date>', 'the last day of the contract', parseDate)
    .action(async (id, options) => {
      if (Object.keys(options).length === 0) {
        throw new CommandError('Give at least one of --tier, --status and --contract-ends.');
      }
      printOrganisation(await setContract(pool, id, options, getUtcDate()));
    });

  program
    .command('invite-member')
    .description('Print an invite code for an organisation on any tier.')
    .argument('<organisation_id>', 'from list-organisations', parseId)
    .requiredOption('--email <email>', 'the address that the invite is bound to', parseEmail)
    .addOption(createChoiceOption('--role <role>', ROLES).default('driver'))
    .action(async (id, options) => printInvite(options.email, await inviteMember(pool, id, options)));

  program
    .command('list-organisations')
    .description('List the organisations with their ids and contracts.')
    .action(async () => (await listOrganisations(pool)).forEach(printOrganisation));
}
