import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { Command } from 'commander';
import { registerMemberCommands } from '../../src/members/commands.js';
import { registerOrganisationCommands } from '../../src/organisations/commands.js';
import { runAdmin } from '../support/runAdmin.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const getContract = async (account) => (await server.request(account).get('/me/contract')).body;

/** Runs a command in this process and returns the lines that it prints. */
async function runCommandLine(t, commandLine) {
  const log = t.mock.method(console, 'log', () => {});
  const program = new Command().exitOverride().configureOutput({ writeErr() {} });
  registerOrganisationCommands(program, server);
  registerMemberCommands(program, server);
  await program.parseAsync(commandLine.split(' '), { from: 'user' });
  return log.mock.calls.flatMap((call) => call.arguments[0].split('\n'));
}

async function acceptInvite(code, email) {
  return (await server.request().post('/invites/accept', { code, email, password: 'a long password' })).body;
}

test('create-organisation prints the id and, on the last line, an invite that makes a manager', async () => {
  const options = '--name Haulage --tier Pro --contract-ends 2099-12-31 --manager-email Office@Example.com';
  const { stdout } = await runAdmin(server.databaseUrl, ['create-organisation', ...options.split(' ')]);

  const session = await acceptInvite(stdout.trim().split('\n').at(-1), 'office@example.com');

  const { org_id, role, tier, access, contract_ends } = await getContract(session);
  assert.deepEqual([role, tier, access, contract_ends], ['manager', 'pro', 'full', '2099-12-31']);
  assert.ok(stdout.includes(org_id));
});

test('create-organisation refuses a contract that has already ended', async (t) => {
  const options = '--name Haulage --tier pro --contract-ends 2020-12-31 --manager-email office@example.com';
  await assert.rejects(runCommandLine(t, `create-organisation ${options}`), { message: /in the past/ });
});

test('--help works without a database', async () => {
  const { exitCode, stdout } = await runAdmin('', ['--help']);
  assert.deepEqual([exitCode, stdout.includes('create-organisation')], [0, true]);
});

test('invite-member refers to set-role for an existing member', async (t) => {
  const { orgId, email } = await server.signIn({ role: 'driver' });
  await assert.rejects(runCommandLine(t, `invite-member ${orgId} --email ${email}`), { message: /set-role/ });
});

test('set-role promotes a driver of an organisation that has no manager', async (t) => {
  const driver = await server.signIn({ role: 'driver' });
  await runCommandLine(t, `set-role ${driver.orgId} --email ${driver.email} --role manager`);
  assert.equal((await getContract(driver)).role, 'manager');
});

test('remove-member locks out a driver of a Pro organisation', async (t) => {
  const driver = await server.signIn({ tier: 'pro', role: 'driver' });
  await runCommandLine(t, `remove-member ${driver.orgId} --email ${driver.email}`);
  assert.equal((await getContract(driver)).access, 'locked');
});

test('remove-member keeps the last manager', async (t) => {
  const { orgId, email } = await server.signIn();
  await assert.rejects(runCommandLine(t, `remove-member ${orgId} --email ${email}`), {
    code: 'last_manager',
  });
});

test("remove-member does not find another organisation's member", async (t) => {
  const [{ orgId }, { email }] = [await server.signIn(), await server.signIn({ role: 'driver' })];
  await assert.rejects(runCommandLine(t, `remove-member ${orgId} --email ${email}`), {
    message: /not a member/,
  });
});

test('invite-member adds a driver to a Pro organisation', async (t) => {
  const { orgId } = await server.signIn({ tier: 'pro' });
  const lines = await runCommandLine(t, `invite-member ${orgId} --email van@example.com`);
  const { org_id, role } = await getContract(await acceptInvite(lines.at(-1), 'van@example.com'));
  assert.deepEqual([org_id, role], [orgId, 'driver']);
});

test('set-contract changes only what is given, with effect at the next request', async (t) => {
  const account = await server.signIn({ tier: 'pro' });
  await runCommandLine(t, `set-contract ${account.orgId} --status past_due`);
  const { tier, access } = await getContract(account);
  assert.deepEqual([tier, access], ['pro', 'read_only']);
});

test('repeating past_due does not restart the read-only days', async (t) => {
  const account = await server.signIn({ status: 'past_due', organisation: { past_due_since: '2020-01-01' } });
  await runCommandLine(t, `set-contract ${account.orgId} --status past_due`);
  assert.equal((await getContract(account)).access, 'locked');
});

test('reactivating a past-due contract restores full access', async (t) => {
  const account = await server.signIn({ status: 'past_due' });
  await runCommandLine(t, `set-contract ${account.orgId} --status active`);
  const { access, past_due_since } = await getContract(account);
  assert.deepEqual([access, past_due_since], ['full', null]);
});

test('list-organisations shows the id, name and contract', async (t) => {
  const { orgId } = await server.signIn({ organisation: { name: 'Coaches', contract_ends: '2099-01-31' } });
  const lines = await runCommandLine(t, 'list-organisations');
  assert.ok(lines.includes(`${orgId}  Coaches: fleet, active, ends 2099-01-31, access full`));
});

const MISTAKES = {
  '--tier gold': /--tier.*basic, pro, fleet/,
  '--contract-ends 2027-02-30': /--contract-ends.*YYYY-MM-DD/,
  '--tier pro': /no organisation with the id/,
};
for (const [options, message] of Object.entries(MISTAKES)) {
  test(`set-contract for an unknown id with ${options} names the first mistake`, async (t) => {
    await assert.rejects(runCommandLine(t, `set-contract ${randomUUID()} ${options}`), { message });
  });
}
