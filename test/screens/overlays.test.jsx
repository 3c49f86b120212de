import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderSection } from '../support/screenSteps.js';

const queryHeading = (name) => screen.queryByRole('heading', { name });

test('an open sheet hides the screen under it from screen readers', async () => {
  const { press } = await renderSection('Settings');

  await press('Units, t, km');

  expect(queryHeading('Settings')).toBeNull();
});

test('a screen reader announces the title of a sheet that opens', async () => {
  const { press } = await renderSection('Settings');

  await press('Units, t, km');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Units');
});

test('a sheet closes when a notification opens Alerts', async () => {
  const { press, services } = await renderSection('Settings');
  await press('Units, t, km');

  await act(async () => services.notifications.press());

  expect(queryHeading('Units')).toBeNull();
  expect(queryHeading('Alerts')).toBeOnTheScreen();
});

test('a dialog closes when the session ends', async () => {
  const { press, runtime } = await renderSection('Settings');
  await press('Delete account');

  await act(() => runtime.account.signOut());

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
