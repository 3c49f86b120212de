import { screen } from '@testing-library/react-native';
import {
  buildContract,
  buildCredential,
  buildCredentialScheme,
  buildRule,
  buildVehicle,
  buildZone,
} from '../support/builders.js';
import { syncApp } from '../support/renderApp.jsx';
import { fillField, renderSection } from '../support/screenSteps.js';

const truck = buildVehicle();
const van = buildVehicle({ id: 'vehicle-2', plate: 'GÖ-AB-123', class: 'van' });
const scheme = buildCredentialScheme();
const queryButton = (name) => screen.queryByRole('button', { name });

test('the search narrows the list, and a card warns of an expiring credential', async () => {
  const credentials = [buildCredential({ vehicle_id: van.id, scheme_id: scheme.id, valid_to: '2027-01-20' })];
  await renderSection('Vehicles', {
    records: { vehicles: [truck, van], credentials, credential_schemes: [scheme] },
  });

  fillField('Search by plate', 'go ab');

  expect(queryButton(/^GÖ-AB-123/)).toHaveTextContent(/Green badge.*Expires in 9 days/);
  expect(queryButton(/^TR-4471/)).toBeNull();
});

test('a credential and its overlapping renewal count once', async () => {
  const credentials = [buildCredential({ valid_to: '2027-01-20' }), buildCredential({ id: 'credential-2' })];
  await renderSection('Vehicles', { records: { vehicles: [truck], credentials } });

  expect(queryButton(/^TR-4471.*, 1 valid credential$/)).toBeOnTheScreen();
});

test.each([
  ['a Fleet driver', { role: 'driver' }],
  [
    'a manager whose payment is overdue',
    { status: 'past_due', access: 'read_only', read_only_until: '2027-01-14' },
  ],
])('%s can read vehicles but not edit them', async (_description, contract) => {
  const { press } = await renderSection('Vehicles', {
    contract: buildContract(contract),
    records: { vehicles: [truck] },
  });
  expect(queryButton('Add vehicle')).toBeNull();

  await press(/^TR-4471/);

  expect(screen.getByRole('heading', { name: 'Credentials' })).toBeOnTheScreen();
  expect(queryButton(/^(Edit vehicle|Add credential)$/)).toBeNull();
});

test('a full Pro fleet gets an explanation in place of the add button', async () => {
  await renderSection('Vehicles', {
    contract: buildContract({ tier: 'pro', vehicle_limit: 2 }),
    records: { vehicles: [truck, van] },
  });

  expect(screen.getByText('Your tier covers 2 vehicles')).toBeOnTheScreen();
  expect(queryButton('Add vehicle')).toBeNull();
});

test('a vehicle’s page lists the zones that it may not enter, with the reason', async () => {
  const zones = [buildZone(), buildZone({ id: 'zone-2', name: 'Bonn' })];
  const { press } = await renderSection('Vehicles', {
    records: { vehicles: [truck], zones, rules: [buildRule({ max_weight_t: 12 })] },
  });

  await press(/^TR-4471/);

  expect(queryButton(/^Berlin, Not allowed, Too heavy/)).toBeOnTheScreen();
  expect(queryButton(/^Bonn/)).toBeNull();
});

test('one credential is added to the selected vehicles that lack it', async () => {
  const credentials = [buildCredential({ scheme_id: scheme.id })];
  const { api, press, runtime, user } = await renderSection('Vehicles', {
    records: { vehicles: [truck, van], credentials, credential_schemes: [scheme] },
  });

  await user.longPress(queryButton(/^TR-4471/));
  await press('Select all');
  await press('Add credential');
  await press(/^Credential:/);
  await user.press(screen.getByRole('radio', { name: /^Green badge/ }));
  await press('Add to 2 vehicles');
  await syncApp(runtime);

  expect(api.getRecords('credentials')).toMatchObject([
    { vehicle_id: truck.id, valid_from: '2020-01-01' },
    { vehicle_id: van.id, scheme_id: scheme.id, kind: 'badge', valid_from: '2027-01-11', valid_to: null },
  ]);
});

test('the selection is kept after going back from the credential form', async () => {
  const { press, user } = await renderSection('Vehicles', { records: { vehicles: [truck, van] } });

  await user.longPress(queryButton(/^TR-4471/));
  await press('Add credential');
  await press('Back');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('a credential is deleted after a confirmation', async () => {
  const { api, press, runtime } = await renderSection('Vehicles', {
    records: { vehicles: [truck], credentials: [buildCredential()] },
  });

  await press(/^TR-4471/);
  await press(/^Green badge/);
  await press('Delete credential');
  await press('Delete');
  await syncApp(runtime);

  expect(api.getRecords('credentials')).toEqual([]);
});
