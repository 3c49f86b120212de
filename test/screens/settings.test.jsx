import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import Button from '../../app/components/Button.jsx';
import { pressDialogButton } from '../support/accountSteps.js';
import { buildContract, buildVehicle, buildZone } from '../support/builders.js';
import { buildErrorResponse, createFakeApi } from '../support/fakeApi.js';
import { renderApp } from '../support/renderApp.jsx';
import { renderSection } from '../support/screenSteps.js';

const expectStoredSettings = (api, fields) =>
  waitFor(() => expect(api.getRecords('settings')).toMatchObject([fields]));

describe('Settings', () => {
  test('the picked alert time is shown and stored', async () => {
    const DatePicker = ({ mode, onChange }) => <Button title={mode} onPress={() => onChange('06:30')} />;
    const { api, press } = await renderSection('Settings', { services: { DatePicker } });

    await press('Alert time, 18:00');
    await press('time');

    await screen.findByRole('button', { name: 'Alert time, 06:30' });
    await expectStoredSettings(api, { alert_time: '06:30' });
  });

  test('switching email alerts off leaves the notification on', async () => {
    const { api, user } = await renderSection('Settings');

    await user.press(screen.getByRole('switch', { name: /^Email alerts/, checked: true }));

    await expectStoredSettings(api, { email_alerts_enabled: false, notifications_enabled: true });
  });

  test('the weight unit changes apart from the distance unit', async () => {
    const { api, user, press } = await renderSection('Settings');

    await press('Units, t, km');
    await user.press(screen.getByRole('radio', { name: 'Kilograms' }));

    await expectStoredSettings(api, { weight_unit: 'kg', distance_unit: 'km' });
  });

  test('a user can return to the device’s language', async () => {
    const { api, user, press } = await renderSection('Settings');
    await press('Language, English');
    await user.press(screen.getByRole('radio', { name: 'Deutsch' }));

    await press('Sprache, Deutsch');
    await user.press(screen.getByRole('radio', { name: 'Wie dieses Gerät, English' }));

    await screen.findByRole('button', { name: 'Language, English' });
    await expectStoredSettings(api, { language: 'en', follows_device_language: true });
  });

  test('on Basic an alert row leads to the explanation of the upgrade', async () => {
    const { press } = await renderSection('Settings', { contract: buildContract({ tier: 'basic' }) });

    await press(/^Alert time/);

    expect(screen.getByRole('heading', { name: 'Alerts come with Pro' })).toBeOnTheScreen();
  });

  test('Coverage counts only the zones in force', async () => {
    const zones = [
      buildZone({ id: 'berlin' }),
      buildZone({ id: 'munich' }),
      buildZone({ id: 'abolished', country: 'FR', valid_to: '2025-12-31' }),
    ];
    const { press } = await renderSection('Settings', { records: { zones } });

    await press('Coverage');

    expect(screen.getByText('2 zones')).toBeOnTheScreen();
    expect(screen.queryByText('France')).toBeNull();
  });
});

describe('ending the session', () => {
  test('signing out names the unsent edits, and Cancel keeps them', async () => {
    const { api, runtime, press } = await renderSection('Settings');
    await expectStoredSettings(api, { time_zone: 'Europe/Berlin' });
    api.setOffline(true);
    await act(() => runtime.editor.saveRecord('vehicles', buildVehicle()));

    await press('Sign out');
    expect(screen.getByText(/^1 change is only on this phone/)).toBeOnTheScreen();
    await press('Cancel');

    expect(runtime.getRecords('vehicles')).toHaveLength(1);
  });

  test('signing out works before the first sync has succeeded', async () => {
    const api = createFakeApi();
    api.handle('GET /sync', () => buildErrorResponse(503, 'service_unavailable'));
    const { user, press } = await renderSection('Settings', { api });

    await press('Sign out');
    await pressDialogButton(user, 'Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('the last manager is told what to do before deleting the account', async () => {
    const { api, press } = await renderSection('Settings');
    api.handle('POST /account/delete', () => buildErrorResponse(409, 'last_manager'));

    await press('Delete account');
    await press('Delete');

    expect(await screen.findByText(/Make another member a manager first/)).toBeOnTheScreen();
  });
});

describe('Contract', () => {
  const expiredContract = buildContract({ access: 'locked', contract_ends: '2026-12-31' });

  test('an expired contract shows its date and has no Back', async () => {
    await renderApp({ contract: expiredContract });

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.getByText('31 Dec 2026')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  test('the billing portal opens in the browser', async () => {
    const { user } = await renderApp({ contract: expiredContract });

    await user.press(await screen.findByRole('link', { name: 'Open billing portal' }));

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/billing'));
  });

  test('checking again after a renewal opens the map', async () => {
    const { api, user } = await renderApp({ contract: expiredContract });
    api.setContract(buildContract());

    await user.press(await screen.findByRole('button', { name: 'Check contract again' }));

    expect(await screen.findByRole('button', { name: /^Open menu/ })).toBeOnTheScreen();
  });
});
