import { act, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import { getRequestBodies } from '../support/accountSteps.js';
import { buildErrorResponse, createFakeApi } from '../support/fakeApi.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillField } from '../support/screenSteps.js';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const CODE = '7KQ2-M9XD-4TPA';

async function renderSignIn(options) {
  const app = await renderApp({ isSignedIn: false, ...options });
  const press = async (name) => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, press };
}

const launchWithLink = (url) => Linking.getInitialURL.mockResolvedValueOnce(url);

const findMapMenu = () => screen.findByRole('button', { name: /^Open menu/ });

function fillCredentials({ email = 'dispatch@example.com', password = 'long enough' } = {}) {
  fillField('Work email', email);
  fillField('Password', password);
}

describe('with a password', () => {
  test('an email is sent without the space that the keyboard appended', async () => {
    const { api, press } = await renderSignIn();
    fillCredentials({ email: 'dispatch@example.com ' });

    await press('Sign in');

    await findMapMenu();
    expect(getRequestBodies(api, 'POST /auth/password')).toEqual([
      { email: 'dispatch@example.com', password: 'long enough' },
    ]);
  });

  test('invalid fields show their errors and nothing is sent', async () => {
    const { api, press } = await renderSignIn();
    fillCredentials({ email: 'dispatch', password: '' });

    await press('Sign in');

    expect(screen.getByText('This does not look like an email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a password.')).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  test('a sign-in that failed offline can be repeated without retyping', async () => {
    const { api, press } = await renderSignIn();
    api.setOffline(true);
    fillCredentials();
    await press('Sign in');
    await screen.findByText(/^No connection/);

    api.setOffline(false);
    await press('Sign in');

    expect(await findMapMenu()).toBeOnTheScreen();
  });

  test('the password is hidden until the user reveals it', async () => {
    const { press } = await renderSignIn();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await press('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('a language chosen before signing in becomes the account’s language', async () => {
    const { api, user, press } = await renderSignIn();
    fillCredentials();
    await press('Language, English');
    await user.press(screen.getByRole('radio', { name: 'Deutsch' }));

    await press('Anmelden');

    await screen.findByRole('button', { name: /^Menü öffnen/ });
    await waitFor(() =>
      expect(api.getRecords('settings')).toMatchObject([
        { language: 'de', follows_device_language: false, time_zone: 'Europe/Berlin' },
      ]),
    );
  });
});

describe('the pointer for private users', () => {
  afterEach(() => delete process.env.EXPO_PUBLIC_FREE_APP_URL);

  test('opens the free app’s URL', async () => {
    process.env.EXPO_PUBLIC_FREE_APP_URL = 'https://example.com/free';
    const { user } = await renderSignIn();

    await user.press(screen.getByRole('link', { name: /free app/ }));

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/free');
  });

  test('is plain text in a build without that URL', async () => {
    await renderSignIn();

    expect(screen.getByText('Please use our separate free app.')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });
});

describe('with a mailed link', () => {
  test('a pasted code signs in', async () => {
    Clipboard.getStringAsync.mockResolvedValue(` ${CODE}\n`);
    const { api, press } = await renderSignIn();
    await press('Email me a link');
    await press('I already have a code');

    await press('Paste');
    await press('Sign in');

    await findMapMenu();
    expect(getRequestBodies(api, 'POST /auth/magic/verify')).toEqual([{ code: CODE }]);
  });

  test('a link that launches the app spends its code once', async () => {
    launchWithLink(`zoneahead://magic?code=${CODE}`);

    const { api } = await renderSignIn();

    await findMapMenu();
    expect(getRequestBodies(api, 'POST /auth/magic/verify')).toEqual([{ code: CODE }]);
  });

  test('Back from an expired link leads to Sign in', async () => {
    const api = createFakeApi();
    api.handle('POST /auth/magic/verify', () => buildErrorResponse(400, 'invalid_code', 'code'));
    launchWithLink(`zoneahead://magic?code=${CODE}`);
    const { press } = await renderSignIn({ api });
    await screen.findByRole('heading', { name: 'This link no longer works' });

    await press('Back');

    expect(screen.getByRole('button', { name: 'Email me a link' })).toBeOnTheScreen();
  });

  test('a link that the system reports late in a slow launch still signs in', async () => {
    const url = `zoneahead://magic?code=${CODE}`;
    launchWithLink(new Promise((resolve) => setTimeout(resolve, 1000, url)));

    await renderSignIn();

    expect(await findMapMenu()).toBeOnTheScreen();
  });

  test('a link opened while signed in is not used unless the user agrees', async () => {
    const { api, user } = await renderApp();
    const [, openUrl] = Linking.addEventListener.mock.lastCall;

    act(() => openUrl({ url: `zoneahead://magic?code=${CODE}` }));
    await user.press(await screen.findByRole('button', { name: 'Stay signed in' }));

    await findMapMenu();
    expect(getRequestBodies(api, 'POST /auth/magic/verify')).toEqual([]);
  });
});

describe('with an invite', () => {
  test.each([
    [400, 'invite_email_mismatch', 'email', 'This invite was sent to another email address.'],
    [401, 'invalid_credentials', undefined, /^This email already has an account/],
  ])('a refusal with %i %s is explained', async (status, code, field, expectedText) => {
    launchWithLink(`zoneahead://invite?code=${CODE}`);
    const { api, press } = await renderSignIn();
    api.handle('POST /invites/accept', () => buildErrorResponse(status, code, field));
    await screen.findByDisplayValue(CODE);
    fillCredentials();

    await press('Join fleet');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
