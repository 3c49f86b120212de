import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';
import { getRequestBodies, pressDialogButton } from '../support/accountSteps.js';
import { buildContract } from '../support/builders.js';
import { buildErrorResponse } from '../support/fakeApi.js';
import { syncApp } from '../support/renderApp.jsx';
import { fillField, renderSection } from '../support/screenSteps.js';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const buildMember = (fields) => ({
  id: 'driver',
  user_id: 'user-2',
  role: 'driver',
  status: 'active',
  email: 'driver@example.com',
  expires_at: null,
  created_at: '2027-01-01T12:00:00.000Z',
  ...fields,
});

const buildInvite = (fields) =>
  buildMember({
    id: 'invite',
    user_id: null,
    status: 'invited',
    email: null,
    expires_at: '2027-01-25T12:00:00.000Z',
    ...fields,
  });

const ownMember = buildMember({
  id: 'own',
  user_id: 'user-1',
  role: 'manager',
  email: 'dispatch@example.com',
});

const renderMembers = (...members) =>
  renderSection('Members', { records: { members: [ownMember, ...members] } });

test('a shareable code can be copied, and shared with its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { api, user, press } = await renderMembers();
  const url = 'https://example.com/open/invite?code=7KQ2-M9XD-4TPA';
  api.handle('POST /invites', () => ({ data: { record: buildInvite(), code: '7KQ2-M9XD-4TPA', url } }));
  await press('Invite member');
  await user.press(screen.getByRole('radio', { name: 'By code' }));
  await press('Create code');

  await press('Copy code');
  await press('Share invite');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('7KQ2-M9XD-4TPA');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(url) });
});

test('an invite by email carries the chosen role', async () => {
  const { api, user, press } = await renderMembers();
  api.handle('POST /invites', ({ body }) => ({ data: { record: buildInvite(body), code: null, url: null } }));
  await press('Invite member');
  fillField('Work email', 'depot@example.com');
  await user.press(screen.getByRole('radio', { name: 'Fleet manager' }));

  await press('Send invite');

  await screen.findByText('Invite sent to depot@example.com');
  expect(getRequestBodies(api, 'POST /invites')).toEqual([{ email: 'depot@example.com', role: 'manager' }]);
});

test('a revoked invite leaves the list', async () => {
  const { api, press } = await renderMembers(buildInvite());
  api.handle('DELETE /invites/invite', () => {
    api.deleteRecords('members', ['invite']);
    return { data: { record: null } };
  });
  await press('Shared code, Driver · Valid until 25 Jan');

  await press('Revoke invite');
  await press('Revoke');

  await waitFor(() => expect(screen.queryByText('Shared code')).toBeNull());
});

test('the last manager is told why they cannot become a driver', async () => {
  const { api, user, press } = await renderMembers(buildMember());
  api.handle('PUT /members/own', () => buildErrorResponse(409, 'last_manager'));
  await press(/^dispatch@example.com/);

  await press('Become a driver');
  await pressDialogButton(user, 'Change role');

  expect(await screen.findByText(/^A fleet needs a manager/)).toBeOnTheScreen();
});

test('offline, members are listed but cannot be changed', async () => {
  const { api, runtime } = await renderMembers(buildMember());

  api.setOffline(true);
  await syncApp(runtime);

  expect(screen.getByText('driver@example.com')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /driver@example.com|Invite member/ })).toBeNull();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('a manager who is made a driver gets an explanation in place of the list', async () => {
  const { api, runtime } = await renderMembers();

  api.setContract(buildContract({ role: 'driver' }));
  await syncApp(runtime);

  expect(screen.getByRole('heading', { name: 'Your fleet manager looks after members' })).toBeOnTheScreen();
});
