import { screen } from '@testing-library/react-native';
import { buildVehicle } from '../support/builders.js';
import { syncApp } from '../support/renderApp.jsx';
import { fillField, renderSection, selectOption } from '../support/screenSteps.js';

async function openNewVehicleForm() {
  const app = await renderSection('Vehicles');
  await app.press('Add vehicle');
  return app;
}

async function openVehicleForm(vehicle) {
  const app = await renderSection('Vehicles', { records: { vehicles: [buildVehicle(vehicle)] } });
  await app.press(/^TR-4471/);
  await app.press('Edit vehicle');
  return app;
}

test('an empty form marks each required field', async () => {
  const { press } = await openNewVehicleForm();

  await press('Save vehicle');

  for (const message of [
    'Enter the plate.',
    'Choose the fuel.',
    'Choose the standard.',
    /^Enter a weight from/,
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test('an electric van is saved as typed, without a Euro standard', async () => {
  const { api, press, runtime, user } = await openNewVehicleForm();

  fillField('Plate', 'gö ab 123');
  await user.press(screen.getByRole('radio', { name: 'Van' }));
  await selectOption(user, 'Fuel', 'Electric');
  fillField('Gross weight', '3,501');
  await press('Save vehicle');
  await syncApp(runtime);

  expect(api.getRecords('vehicles')).toMatchObject([
    { plate: 'GÖ-AB-123', class: 'van', fuel: 'electric', euro_standard: 0, gross_weight_t: 3.501 },
  ]);
});

test('changing an electric vehicle to diesel asks for its Euro standard', async () => {
  const { press, user } = await openVehicleForm({ fuel: 'electric', euro_standard: 0 });

  await selectOption(user, 'Fuel', 'Diesel');
  await press('Save vehicle');

  expect(screen.getByText('Choose the standard.')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  const { press } = await openNewVehicleForm();

  fillField('Plate', 'TR-9');
  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('TR-9');
});

test('a failed write keeps the form open and says so', async () => {
  const { press, services } = await openVehicleForm();
  for (const method of ['setItem', 'multiSet']) {
    jest.spyOn(services.storage, method).mockRejectedValue(new Error('Disk full'));
  }

  fillField('Gross weight', '26');
  await press('Save vehicle');

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Gross weight')).toHaveDisplayValue('26');
});

test('a vehicle deleted on another device keeps its form, which says so', async () => {
  const { api, runtime } = await openVehicleForm();

  fillField('Gross weight', '26');
  api.deleteRecords('vehicles', ['vehicle-1']);
  await syncApp(runtime);

  expect(screen.getByText('This no longer exists')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gross weight')).toHaveDisplayValue('26');
});
