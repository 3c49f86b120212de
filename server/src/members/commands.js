import { CommandError } from '../admin/CommandError.js';
import { withSyncTransaction } from '../database/transactions.js';
import { createChoiceOption, parseEmail, parseId } from '../organisations/options.js';
import { findActiveMember, removeMember, ROLES, setMemberRole } from './members.js';

function changeMember(pool, { orgId, email }, applyChange) {
  return withSyncTransaction(pool, async (client) => {
    const member = await findActiveMember(client, orgId, email);
    if (!member) throw new CommandError(`${email} is not a member of the organisation ${orgId}.`);
    await applyChange(client, member);
  });
}

/** Registers the commands that stand in for the Members screen, which only Fleet managers have. */
export function registerMemberCommands(program, { pool }) {
  const addMemberCommand = (name) =>
    program
      .command(name)
      .argument('<organisation_id>', 'from list-organisations', parseId)
      .requiredOption('--email <email>', "the member's address", parseEmail);

  addMemberCommand('set-role')
    .description("Change a member's role.")
    .addOption(createChoiceOption('--role <role>', ROLES).makeOptionMandatory())
    .action(async (orgId, { email, role }) => {
      await changeMember(pool, { orgId, email }, (client, member) => setMemberRole(client, member, role));
      console.log(`${email} is now a ${role}.`);
    });

  addMemberCommand('remove-member')
    .description('Remove a member, who loses access at the next request.')
    .action(async (orgId, { email }) => {
      await changeMember(pool, { orgId, email }, removeMember);
      console.log(`${email} was removed.`);
    });
}
