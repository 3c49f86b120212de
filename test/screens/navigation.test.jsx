import { screen } from '@testing-library/react-native';
import { buildContract } from '../support/builders.js';
import { openSection, renderApp } from '../support/renderApp.jsx';

test('a Basic user who opens Alerts reads that they come with Pro', async () => {
  const { user } = await renderApp({ contract: buildContract({ tier: 'basic', vehicle_limit: 0 }) });

  await openSection(user, 'Alerts');

  expect(screen.getByRole('heading', { name: 'Alerts come with Pro' })).toBeOnTheScreen();
});

test('a Pro manager who opens Members reads that they come with Fleet', async () => {
  const { user } = await renderApp({ contract: buildContract({ tier: 'pro', vehicle_limit: 10 }) });

  await openSection(user, 'Members');

  expect(screen.getByRole('heading', { name: 'Members come with Fleet' })).toBeOnTheScreen();
});
