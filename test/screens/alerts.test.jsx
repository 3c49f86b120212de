import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildNotice, buildTrip, buildVehicle, buildZone } from '../support/builders.js';
import { pressButton } from '../support/screenSteps.js';
import { renderApp, syncApp } from '../support/renderApp.jsx';

const EMPTY_TITLE = 'No restrictions announced for tomorrow in your watched zones';
const content = {
  zones: [buildZone(), buildZone({ id: 'zone-2', name: 'Paris', country: 'FR' })],
  watched_zones: [{ id: 'zone-1' }, { id: 'zone-2' }],
};
const twoNotices = [buildNotice(), buildNotice({ id: 'notice-2', zone_id: 'zone-2' })];

const openAlerts = (records) => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('zoneahead://alerts');
  return renderApp({ records: { ...content, ...records } });
};
const waitForReadIds = (api, expectedIds) =>
  waitFor(() => expect(api.getRecords('alert_reads').map(({ id }) => id)).toEqual(expectedIds));

test('the Map and the drawer show the unread count', async () => {
  await renderApp({ records: { ...content, notices: twoNotices } });
  expect(screen.getByLabelText('Open menu, 2 unread')).toBeOnTheScreen();
  expect(screen.getByLabelText('Alerts, 2 unread', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an alert names the vehicles that it affects or may affect, and the trips', async () => {
  await openAlerts({
    notices: [buildNotice({ vehicle_filters: [{ first_registered_on_lt: '2020-01-01' }] })],
    vehicles: [
      buildVehicle(),
      buildVehicle({ id: 'vehicle-2', plate: 'OLD-1', first_registered_on: '2012-01-01' }),
      buildVehicle({ id: 'vehicle-3', plate: 'NEW-1', first_registered_on: null }),
    ],
    trips: [buildTrip()],
  });
  expect(screen.getByLabelText(/^Affects 1 of 3 vehicles, OLD-1, May affect 1 .*NEW-1/)).toBeOnTheScreen();
  expect(screen.getByText('Trip: Berlin delivery · Tue 12 Jan')).toBeOnTheScreen();
});

test('a press opens Zone detail and marks the alert as read', async () => {
  const { api, user } = await openAlerts({ notices: twoNotices });
  await pressButton(user, /^Unread, Paris, Ban/);
  expect(await screen.findByLabelText('Watch Paris')).toBeOnTheScreen();
  await waitForReadIds(api, ['notice-2']);
});

test('one alert can be marked as read, and a correction makes it unread again', async () => {
  const { api, runtime, user } = await openAlerts({ notices: twoNotices });
  await pressButton(user, 'Mark Berlin as read');
  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  api.putRecords('notices', [buildNotice({ published_at: '2027-01-11T16:00:00.000Z' })]);
  await syncApp(runtime);
  expect(screen.getByText('2 unread')).toBeOnTheScreen();
});

test('the country filter limits the list and "Mark all read"', async () => {
  const { api, user } = await openAlerts({ notices: twoNotices });
  await user.press(screen.getByLabelText('France'));
  expect(screen.queryByText('Berlin')).not.toBeOnTheScreen();
  await pressButton(user, 'Mark all read');
  await waitForReadIds(api, ['notice-2']);
});

test("today's notices are listed below the statement that tomorrow has none", async () => {
  await openAlerts({ notices: [buildNotice({ effective_date: '2027-01-11' })] });
  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Today, Mon 11 Jan')).toBeOnTheScreen();
});

test('the empty state says that a ban may still come until there is data from the evening', async () => {
  jest.setSystemTime(new Date(2027, 0, 11, 9, 30));
  const { runtime } = await openAlerts();
  expect(screen.getByText(/^As of 09:30\. A ban may still come/)).toBeOnTheScreen();
  jest.setSystemTime(new Date(2027, 0, 11, 18, 30));
  await syncApp(runtime);
  expect(screen.getByText(/^As of 18:30\. Each zone’s usual rules/)).toBeOnTheScreen();
});

test('with only a trip, the empty state still says that a ban may come', async () => {
  jest.setSystemTime(new Date(2027, 0, 11, 9, 30));
  await openAlerts({ watched_zones: [], trips: [buildTrip()] });
  expect(screen.getByText(/A ban may still come/)).toBeOnTheScreen();
});

test("the watchlist says that tomorrow's notices may still come", async () => {
  jest.setSystemTime(new Date(2027, 0, 11, 9, 30));
  const { user } = await openAlerts();
  await pressButton(user, 'Watchlist, 2 zones watched');
  expect(screen.getByText(/^More notices for tomorrow may still come/)).toBeOnTheScreen();
});

test('with nothing watched, the empty state leads to the map', async () => {
  const { user } = await openAlerts({ watched_zones: [] });
  await pressButton(user, 'Find zones on the map');
  expect(screen.queryByText(EMPTY_TITLE)).not.toBeOnTheScreen();
});

test('the watchlist unwatches a zone offline', async () => {
  const { api, user } = await openAlerts();
  await pressButton(user, 'Watchlist, 2 zones watched');
  api.setOffline(true);
  await user.press(screen.getByLabelText('Watch Paris'));
  await waitFor(() => expect(screen.queryByLabelText('Watch Paris')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Watch Berlin')).toBeOnTheScreen();
});
