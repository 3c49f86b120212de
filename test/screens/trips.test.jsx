import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import {
  buildContract,
  buildExemption,
  buildNotice,
  buildRule,
  buildTrip,
  buildVehicle,
  buildZone,
} from '../support/builders.js';
import { enterStop, submitCheck } from '../support/checkSteps.js';
import { pressButton, renderSection } from '../support/screenSteps.js';
import { syncApp } from '../support/renderApp.jsx';

const content = {
  zones: [buildZone()],
  rules: [buildRule({ min_euro_standard: 6 })],
  vehicles: [buildVehicle({ euro_standard: 5 }), buildVehicle({ id: 'vehicle-2', plate: 'TR-9000' })],
};

const openTrips = (trips, { records, ...options } = {}) =>
  renderSection('Trips', { ...options, records: { ...content, trips, ...records } });
const chooseFromMenu = async (user, actionName) => {
  await pressButton(user, 'Options for Berlin delivery');
  await pressButton(user, actionName);
};
const confirmSave = async (user, buttonName) => {
  await pressButton(user, buttonName);
  await pressButton(user, 'Save');
};
const waitForServerTrips = (api, expectedTrips) =>
  waitFor(() => expect(api.getRecords('trips')).toMatchObject(expectedTrips));

test('the empty state leads to Check destination', async () => {
  const { user } = await openTrips([]);
  await pressButton(user, 'Check destination');
  expect(screen.getByLabelText('Stop 1')).toBeOnTheScreen();
});

test("a trip's verdict follows a new ban", async () => {
  const { api, runtime } = await openTrips([buildTrip({ vehicle_id: 'vehicle-2' })]);
  expect(screen.getByText('Allowed')).toBeOnTheScreen();
  api.putRecords('notices', [buildNotice()]);
  await syncApp(runtime);
  expect(screen.getByText('Blocked')).toBeOnTheScreen();
});

test('a missing credential is shown beside an exemption', async () => {
  const zones = [buildZone({ required_credential: 'badge' })];
  const exemptions = [buildExemption({ applies_to_classes: ['truck'] })];
  await openTrips([buildTrip()], { records: { zones, exemptions } });
  expect(screen.getByLabelText(/^Berlin delivery.*Allowed with exemption/)).toHaveTextContent(
    /Credential missing/,
  );
});

test('a screen reader hears that a ban may still come for an allowed trip', async () => {
  const zones = [buildZone({ has_daily_notices: true })];
  await openTrips([buildTrip({ vehicle_id: 'vehicle-2', date: '2027-01-13' })], { records: { zones } });
  expect(screen.getByLabelText(/Allowed, A ban for this day may still be announced/)).toBeOnTheScreen();
});

test('an edit survives the deletion of its trip on another device, and restores it', async () => {
  const { user, api, runtime } = await openTrips([buildTrip()]);
  await chooseFromMenu(user, 'Edit');
  await enterStop(user, 2, '48.1, 11.5');
  api.deleteRecords('trips', ['trip-1']);
  await syncApp(runtime);
  expect(screen.getByText('This trip was deleted')).toBeOnTheScreen();
  await submitCheck(user);
  await confirmSave(user, 'Save trip');
  await waitForServerTrips(api, [{ id: 'trip-1', stops: [{ order: 0 }, { lat: 48.1 }] }]);
  expect(screen.getByLabelText('Options for Berlin delivery')).toBeOnTheScreen();
});

test('a trip without a vehicle asks for one', async () => {
  const { user } = await openTrips([buildTrip({ vehicle_id: null })]);
  await pressButton(user, 'Choose a vehicle');
  await user.press(screen.getByRole('radio', { name: /^TR-4471/ }));
  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

test('a failing trip can be saved with a vehicle that would pass', async () => {
  const { user, api } = await openTrips([buildTrip()]);
  await pressButton(user, 'Check again');
  await pressButton(user, /^1 vehicle would pass/);
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  await user.press(screen.getByRole('radio', { name: /^TR-9000/ }));
  await confirmSave(user, 'Save changes');
  await waitForServerTrips(api, [{ id: 'trip-1', vehicle_id: 'vehicle-2' }]);
});

test('editing a trip for a later date says that its bans are not known, and saves over it', async () => {
  const DatePicker = jest.fn(() => null);
  const { user, api } = await openTrips([buildTrip()], { services: { DatePicker } });
  await chooseFromMenu(user, 'Edit');
  await user.press(screen.getByRole('radio', { name: 'Other date' }));
  await act(async () => DatePicker.mock.lastCall[0].onChange('2027-02-01'));
  await submitCheck(user);
  await screen.findByRole('heading', { name: 'Not allowed' });
  expect(screen.getByText(/^Bans for this day are not known yet/)).toBeOnTheScreen();
  await confirmSave(user, 'Save changes');
  await waitForServerTrips(api, [{ id: 'trip-1', date: '2027-02-01' }]);
});

test('a past trip has no verdict, and repeating it adds a trip for tomorrow', async () => {
  const { user, api } = await openTrips([buildTrip({ date: '2027-01-04' })]);
  expect(screen.getByRole('heading', { name: 'Past trips' })).toBeOnTheScreen();
  expect(screen.queryByText('Not allowed')).toBeNull();
  await pressButton(user, 'Repeat');
  await submitCheck(user);
  await confirmSave(user, 'Save trip');
  await waitForServerTrips(api, [
    { id: 'trip-1', date: '2027-01-04' },
    { name: 'Berlin delivery', date: '2027-01-12' },
  ]);
});

test('a trip that cannot be stored keeps its form open with the error', async () => {
  const { user, services } = await openTrips([buildTrip({ date: '2027-01-04' })]);
  await pressButton(user, 'Repeat');
  await submitCheck(user);
  jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await confirmSave(user, 'Save trip');
  expect(await screen.findByText('That did not work. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Berlin delivery');
});

test('a refused trip is corrected in the form and saved under its id', async () => {
  const { user, api, runtime } = await openTrips([]);
  api.refuseWrites({ status: 400, code: 'invalid_request', field: 'stops' });
  await act(() => runtime.editor.saveRecord('trips', buildTrip()));
  await syncApp(runtime);
  api.refuseWrites(null);
  await pressButton(user, 'Review');
  await pressButton(user, /^Fix/);
  await submitCheck(user);
  await confirmSave(user, 'Save trip');
  await waitForServerTrips(api, [{ id: 'trip-1', name: 'Berlin delivery' }]);
  expect(screen.queryByText('1 change was not saved')).toBeNull();
});

test('a deleted trip leaves the list', async () => {
  const { user } = await openTrips([buildTrip()]);
  await chooseFromMenu(user, 'Delete');
  await pressButton(user, 'Delete');
  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

test('the shared text has the stops, the verdict with its reason and the disclaimer', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { user } = await openTrips([buildTrip()]);
  await chooseFromMenu(user, 'Share as text');
  const { message } = share.mock.lastCall[0];
  expect(message).toContain('12 Jan 2027 · TR-4471');
  expect(message).toContain(
    '1. Berlin, Germany\n• Berlin (Inside): Not allowed\n  Emission standard too low',
  );
  expect(message).toContain('Not official');
});

test.each([
  ["a driver on a colleague's trip", { role: 'driver', user_id: 'user-2' }],
  [
    'a manager with read-only access',
    { status: 'past_due', access: 'read_only', read_only_until: '2027-01-15' },
  ],
])('%s can neither edit nor delete', async (_, contractFields) => {
  const { user } = await openTrips([buildTrip()], { contract: buildContract(contractFields) });
  await pressButton(user, 'Options for Berlin delivery');
  expect(screen.getByRole('button', { name: 'Share as text' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).toBeNull();
});
