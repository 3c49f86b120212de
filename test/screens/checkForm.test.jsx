import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildVehicle, buildZone } from '../support/builders.js';
import { enterStop, submitCheck } from '../support/checkSteps.js';
import { pressButton, renderSection } from '../support/screenSteps.js';
import { buildGpx, buildLine } from '../support/gpxBuilder.js';

const openCheck = (services, vehicles = [buildVehicle()]) => {
  const records = { zones: [buildZone({ name: 'Berlin Umweltzone' })], vehicles };
  return renderSection('Check destination', { records, services });
};
const createFiles = (text) => ({ pickTextFile: async () => ({ name: 'Ring road.gpx', text }) });
const getStopText = (number) => screen.getByLabelText(`Stop ${number}`).props.value;

test('a check without a stop asks for one', async () => {
  const { user } = await openCheck();
  await submitCheck(user);
  expect(await screen.findByText('Enter where you are going.')).toBeOnTheScreen();
});

test('text that matches no place stays in its field with an error', async () => {
  const { user } = await openCheck();
  await enterStop(user, 1, 'Atlantis');
  await submitCheck(user);
  expect(await screen.findByText('We could not find this place.')).toBeOnTheScreen();
  expect(getStopText(1)).toBe('Atlantis');
});

test('a checked stop is offered as a recent one', async () => {
  const { user } = await openCheck();
  await enterStop(user, 1, 'Potsdam');
  await submitCheck(user);
  await screen.findByRole('heading', { name: 'No zone in our data' });
  await pressButton(user, 'Back');
  await pressButton(user, 'Add a stop');
  await pressButton(user, /^Potsdam, Germany/);
  expect(getStopText(2)).toBe('Potsdam, Germany');
});

test('offline, a cached zone can be the stop', async () => {
  const { user, services } = await openCheck();
  services.geocoder.setOffline(true);
  await enterStop(user, 1, 'berlin');
  await screen.findByText('Needs connection');
  await pressButton(user, /^Berlin Umweltzone, Zone/);
  await submitCheck(user);
  expect(await screen.findByRole('button', { name: 'Berlin Umweltzone, Inside, Allowed' })).toBeOnTheScreen();
});

test('stops can be reordered and removed', async () => {
  const { user } = await openCheck();
  await enterStop(user, 1, '52.5, 13.4');
  await pressButton(user, /Coordinates$/);
  await enterStop(user, 2, '48.1, 11.5');
  await pressButton(user, /Coordinates$/);

  await pressButton(user, 'Options for stop 2');
  await pressButton(user, 'Move up');
  expect([1, 2].map(getStopText)).toEqual(['48.10000° N, 11.50000° E', '52.50000° N, 13.40000° E']);

  await pressButton(user, 'Options for stop 1');
  await pressButton(user, 'Remove stop');
  expect(getStopText(1)).toBe('52.50000° N, 13.40000° E');
});

test('an eleventh stop cannot be added', async () => {
  await openCheck();
  for (let count = 1; count < 10; count++) fireEvent.press(screen.getByLabelText('Add a stop'));
  expect(await screen.findByText('10 of 10')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add a stop')).toBeNull();
});

test('leaving with typed text asks first', async () => {
  const { user } = await openCheck();
  await enterStop(user, 1, 'Depot road');
  await pressButton(user, 'Back');
  await pressButton(user, 'Keep editing');
  expect(getStopText(1)).toBe('Depot road');
});

test('a notification that would close the result and its form asks first', async () => {
  const { user, services } = await openCheck();
  await enterStop(user, 1, '52.5, 13.4');
  await enterStop(user, 2, '48.1, 11.5');
  await submitCheck(user);
  await screen.findByText('Save trip');
  await act(async () => services.notifications.press());
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a vehicle chosen on the result is kept after going back to the form', async () => {
  const { user } = await openCheck({}, [buildVehicle(), buildVehicle({ id: 'vehicle-2', plate: 'TR-9000' })]);
  await enterStop(user, 1, '52.5, 13.4');
  await submitCheck(user);
  await pressButton(user, 'Vehicle: Choose a vehicle');
  await user.press(screen.getByRole('radio', { name: /^TR-9000/ }));
  await pressButton(user, 'Back');
  expect(screen.getByLabelText(/^Vehicle: TR-9000/)).toBeOnTheScreen();
});

test('a typed trip name survives closing the sheet', async () => {
  const { user } = await openCheck();
  await enterStop(user, 1, '52.5, 13.4');
  await submitCheck(user);
  await pressButton(user, 'Save trip');
  fireEvent.changeText(screen.getByLabelText('Trip name'), 'Museum delivery');
  await pressButton(user, 'Close');
  await pressButton(user, 'Save trip');
  expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Museum delivery');
});

test('a route file gives an empty form its stops, and the result the distance to each zone', async () => {
  const { user } = await openCheck({ files: createFiles(buildGpx(buildLine([13, 52.5], [14, 52.5]), '')) });
  await pressButton(user, /^Attach a route file/);
  await screen.findByText('Ring road');
  await pressButton(user, 'Check 2 stops');
  expect(
    await screen.findByRole('button', { name: 'Berlin Umweltzone, After 20 km, Allowed' }),
  ).toBeOnTheScreen();
});

test('a file that is not GPX is refused with the cause', async () => {
  const { user } = await openCheck({ files: createFiles('<kml></kml>') });
  await pressButton(user, /^Attach a route file/);
  expect(await screen.findByText(/not GPX/)).toBeOnTheScreen();
});
