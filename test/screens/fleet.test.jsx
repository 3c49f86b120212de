import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildCredential,
  buildCredentialScheme,
  buildExemption,
  buildRule,
  buildVehicle,
  buildZone,
} from '../support/builders.js';
import { syncApp } from '../support/renderApp.jsx';
import { renderSection } from '../support/screenSteps.js';

const buildFleet = (vehicleCount) =>
  Array.from({ length: vehicleCount }, (_, index) =>
    buildVehicle({ id: `vehicle-${index}`, plate: `TR-${index}` }),
  );

const renderFleet = ({ zone, ...records }) =>
  renderSection('Fleet', {
    records: {
      vehicles: buildFleet(2),
      zones: [buildZone(zone)],
      watched_zones: [{ id: 'zone-1' }],
      ...records,
    },
  });

test('a credential that 500 vehicles lack is one task, with its link and lead time', async () => {
  await renderFleet({
    vehicles: buildFleet(500),
    zone: { required_credential: 'badge' },
    credential_schemes: [buildCredentialScheme()],
  });

  expect(screen.getByText('Missing for 500 vehicles')).toBeOnTheScreen();
  expect(screen.getByText(/^\+49[89]$/)).toBeOnTheScreen();
  expect(screen.getByText('Allow 7 days to get it.')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Official site: Green badge' })).toBeOnTheScreen();
});

test('renewing an expiring credential without an end date asks first', async () => {
  const credentials = [
    buildCredential({ vehicle_id: 'vehicle-0', scheme_id: 'de-green-badge', valid_to: '2027-01-20' }),
  ];
  const { press, runtime } = await renderFleet({
    credentials,
    credential_schemes: [buildCredentialScheme()],
  });

  await press('Add renewal');
  await press('Save credential');
  await press('Add the date');

  expect(runtime.getRecords('credentials')).toHaveLength(1);
});

test('two presses of Save before the next render add one credential', async () => {
  const { press, runtime } = await renderFleet({
    vehicles: buildFleet(1),
    zone: { required_credential: 'badge' },
  });
  await press('I have this');
  const saveButton = screen.getByLabelText('Save credential');

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(runtime.getRecords('credentials')).toHaveLength(1);
});

test('a future loss of access opens the verdicts of that date', async () => {
  const { press, user } = await renderFleet({
    rules: [buildRule({ fuels_allowed: ['electric'], valid_from: '2030-01-01' })],
  });

  await press('Berlin, 2 vehicles lose access on 1 Jan 2030');
  expect(screen.getByRole('button', { name: /^TR-0, Not allowed/ })).toBeOnTheScreen();

  await user.press(screen.getByRole('radio', { name: 'Today' }));
  expect(screen.getByRole('button', { name: 'TR-0, Allowed' })).toBeOnTheScreen();
});

test('a vehicle with an exemption still shows its missing credential', async () => {
  const { press } = await renderFleet({
    zone: { required_credential: 'badge' },
    rules: [buildRule({ max_weight_t: 12 })],
    exemptions: [buildExemption({ applies_to_classes: ['truck'] })],
  });

  await press(/^Berlin: 0 of 2/);

  expect(screen.getByLabelText(/^TR-0, Allowed with exemption/)).toHaveTextContent(/Badge/);
});

test("a zone's verdicts say when they come from offline data", async () => {
  const { api, press, runtime } = await renderFleet({});

  await press(/^Berlin: 2 of 2/);
  api.setOffline(true);
  await syncApp(runtime);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
