import { act, screen, waitFor } from '@testing-library/react-native';
import { pressDialogButton } from '../support/accountSteps.js';
import { buildCredential, buildTrip, buildVehicle, buildZone } from '../support/builders.js';
import { syncApp } from '../support/renderApp.jsx';
import { renderSection } from '../support/screenSteps.js';

/** Opens Not saved after the server has refused `edits`, each `[editor method, collection, record or id]`. */
async function renderRefusedEdits({ error, edits, records }) {
  const app = await renderSection('Settings', { records });
  await syncApp(app.runtime);
  app.api.refuseWrites(error);
  await act(() =>
    Promise.all(edits.map(([method, ...parameters]) => app.runtime.editor[method](...parameters))),
  );
  await syncApp(app.runtime);
  app.api.refuseWrites(null);
  await app.press('Review');
  return app;
}

const roleError = { status: 403, code: 'role_required' };

test('refused edits of every kind are named, with their cause', async () => {
  await renderRefusedEdits({
    error: roleError,
    records: {
      vehicles: [buildVehicle()],
      trips: [buildTrip()],
      zones: [buildZone({ name: 'Berlin zone' })],
    },
    edits: [
      ['saveRecord', 'credentials', buildCredential()],
      ['deleteRecord', 'trips', 'trip-1'],
      ['saveRecord', 'watched_zones', { id: buildZone().id }],
    ],
  });

  expect(screen.getByText('Green badge · TR-4471')).toBeOnTheScreen();
  expect(screen.getByText('Berlin delivery')).toBeOnTheScreen();
  expect(screen.getByText(/^Deleting a trip/)).toBeOnTheScreen();
  expect(screen.getByText('Berlin zone')).toBeOnTheScreen();
  expect(screen.getAllByText('Only a fleet manager can do this.')).toHaveLength(3);
});

test('a retried edit reaches the server', async () => {
  const { api, press } = await renderRefusedEdits({
    error: { status: 403, code: 'vehicle_limit_reached' },
    edits: [['saveRecord', 'vehicles', buildVehicle()]],
  });

  await press('Retry, TR-4471');

  await waitFor(() => expect(api.getRecords('vehicles')).toMatchObject([{ plate: 'TR-4471' }]));
});

test('a trip that waits for its vehicle leads to that vehicle’s form', async () => {
  const { press } = await renderRefusedEdits({
    error: { status: 409, code: 'plate_taken', field: 'plate' },
    edits: [
      ['saveRecord', 'vehicles', buildVehicle()],
      ['saveRecord', 'trips', buildTrip()],
    ],
  });

  await press('Fix vehicle, Berlin delivery');

  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('TR-4471');
});

test('Discard all empties the list after a confirmation', async () => {
  const vehicles = [buildVehicle(), buildVehicle({ id: 'vehicle-2', plate: 'TR-2' })];
  const { user, press } = await renderRefusedEdits({
    error: roleError,
    edits: [['saveRecords', 'vehicles', vehicles]],
  });

  await press('Discard all');
  await pressDialogButton(user, 'Discard');

  expect(await screen.findByRole('heading', { name: 'Everything is saved' })).toBeOnTheScreen();
});

test('a trip whose vehicle is gone leads to the trip’s form', async () => {
  const { press } = await renderRefusedEdits({
    error: { status: 404, code: 'not_found', field: 'vehicle_id' },
    edits: [['saveRecord', 'trips', buildTrip()]],
  });

  await press(/^Fix.*Berlin delivery/);

  expect(await screen.findByRole('heading', { name: 'Edit trip' })).toBeOnTheScreen();
});
