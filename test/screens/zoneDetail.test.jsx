import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildContract,
  buildCredentialScheme,
  buildExemption,
  buildNotice,
  buildRule,
  buildVehicle,
  buildZone,
} from '../support/builders.js';
import { renderApp } from '../support/renderApp.jsx';

/** Starts the app from a link to the default zone, with a fleet of one truck. */
const openZone = async ({ contract, ...records } = {}) => {
  Linking.getInitialURL.mockResolvedValueOnce('zoneahead://zones/zone-1');
  const app = await renderApp({
    contract,
    records: { zones: [buildZone()], vehicles: [buildVehicle()], ...records },
  });
  await screen.findByRole('heading', { name: 'Berlin' });
  return app;
};

const checkTruck = async (records) => {
  const app = await openZone(records);
  await app.user.press(screen.getByRole('button', { name: 'Vehicle: Choose a vehicle' }));
  await app.user.press(screen.getByRole('radio', { name: /^TR-4471/ }));
  return app;
};

test('the verdict follows the chosen day', async () => {
  const { user } = await checkTruck({ notices: [buildNotice()] });
  expect(screen.getByRole('heading', { name: 'Blocked' })).toBeOnTheScreen();

  await user.press(screen.getByRole('radio', { name: /^Today/ }));

  expect(screen.getByRole('heading', { name: 'Allowed' })).toBeOnTheScreen();
});

test('an allowed vehicle is warned of a stricter zone at the same location', async () => {
  await checkTruck({
    zones: [buildZone(), buildZone({ id: 'zone-2', name: 'Safety permit' })],
    rules: [buildRule({ zone_id: 'zone-2', max_weight_t: 12 })],
  });

  expect(screen.getByText('1 other zone here has a stricter result for this vehicle.')).toBeOnTheScreen();
});

test('a missing credential offers the official site, the lead time and "I have this"', async () => {
  await checkTruck({
    zones: [buildZone({ required_credential: 'badge', credential_scheme_ids: ['de-green-badge'] })],
    credential_schemes: [buildCredentialScheme({ lead_time_days: 7 })],
  });

  expect(screen.getByText('Allow 7 days to get it.')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Official site' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'I have this' })).toBeOnTheScreen();
});

test('"Check needed" leads to the vehicle field that is missing', async () => {
  const { user } = await checkTruck({
    vehicles: [buildVehicle({ first_registered_on: null })],
    rules: [
      buildRule({
        fuels_allowed: ['electric'],
        vehicle_filters: [{ first_registered_on_gte: '2025-01-01' }],
      }),
    ],
  });

  await user.press(screen.getByRole('button', { name: 'Add it to the vehicle' }));

  expect(screen.getByRole('heading', { name: 'Edit vehicle' })).toBeOnTheScreen();
});

test('the Basic tier reads the rules, and the vehicle check is locked', async () => {
  await openZone({
    contract: buildContract({ tier: 'basic', vehicle_limit: 0 }),
    rules: [buildRule({ min_euro_standard: 4 })],
  });

  expect(screen.getByText('At least Euro 4')).toBeOnTheScreen();
  expect(screen.getByText(/^Checking your own vehicles comes with Pro/)).toBeOnTheScreen();
});

test('exemptions open on a press', async () => {
  const { user } = await openZone({ exemptions: [buildExemption({ description: 'Historic vehicles.' })] });

  await user.press(screen.getByRole('button', { name: 'Exemptions, 1' }));

  expect(screen.getByText('Historic vehicles.')).toBeOnTheScreen();
});

test('an approximate outline and unverified rules are labelled', async () => {
  await openZone({ zones: [buildZone({ is_outline_approximate: true, outline_accuracy_m: 1500 })] });

  expect(screen.getByText('The real boundary can be up to 1.5 km away.')).toBeOnTheScreen();
  expect(screen.getByText('Rules not yet verified')).toBeOnTheScreen();
});

test('an abolished zone names its end and asks for no badge', async () => {
  await openZone({ zones: [buildZone({ valid_to: '2025-04-21', required_credential: 'badge' })] });

  expect(screen.getByText('This zone ended on 21 Apr 2025.')).toBeOnTheScreen();
  expect(screen.queryByText('Badge required')).not.toBeOnTheScreen();
});
