import { act, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { tones } from '../../app/constants/theme.js';
import { createFakeGeocoder } from '../fakeGeocoder.js';
import { buildNotice, buildRule, buildVehicle, buildZone } from '../support/builders.js';
import { buildErrorResponse, createFakeApi } from '../support/fakeApi.js';
import { getPolygonProps, moveMap, pressMap, showMap } from '../support/mapView.js';
import { renderApp, syncApp } from '../support/renderApp.jsx';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 48.85, longitude: 2.35 } }),
}));
// The bundled place names would add some fifty markers to every render.
jest.mock('../../assets/mapLabels.json', () => ({}));

const BERLIN = { lat: 52.5, lng: 13.4 };
const testOnAndroid = Platform.OS === 'android' ? test : () => {};

const renderBerlin = async ({ records, ...options } = {}) => {
  const app = await renderApp({ records: { zones: [buildZone()], ...records }, ...options });
  const animateToRegion = await showMap();
  await moveMap({ center: BERLIN, zoom: 10 });
  return { ...app, getLastRegion: () => animateToRegion.mock.lastCall[0] };
};
const pressButton = (user, name) => user.press(screen.getByRole('button', { name }));

// The presets' window has a font scale of 2, which selects the compact layout.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

test('a zone is red for a ban tomorrow, and green after the switch to today', async () => {
  const { user } = await renderBerlin({ records: { notices: [buildNotice()] } });
  expect(getPolygonProps()).toMatchObject([{ strokeColor: tones.danger.solid }]);
  expect(screen.getByText('Tomorrow: 1 ban')).toBeOnTheScreen();
  await user.press(screen.getByRole('radio', { name: 'Today' }));
  expect(getPolygonProps()).toMatchObject([{ strokeColor: tones.success.solid }]);
});

test('an approximate outline is dashed', async () => {
  await renderBerlin({ records: { zones: [buildZone({ is_outline_approximate: true })] } });
  expect(getPolygonProps()).toMatchObject([{ strokeWidth: 0 }]);
  expect(screen.UNSAFE_getByType(Polyline).props.lineDashPattern).toHaveLength(2);
});

test('two zones with one outline are filled once', async () => {
  await renderBerlin({ records: { zones: [buildZone(), buildZone({ id: 'zone-2' })] } });
  expect(getPolygonProps()).toHaveLength(1);
});

test('a zone of a hidden layer is neither drawn nor pressable', async () => {
  const { user } = await renderBerlin();
  await user.press(screen.getByRole('checkbox', { name: 'City' }));
  await pressMap(BERLIN);
  expect(getPolygonProps()).toEqual([]);
  expect(screen.queryByRole('heading', { name: 'Berlin' })).toBeNull();
});

test('a press on a zone opens its detail and moves the zone above the sheet', async () => {
  const { getLastRegion } = await renderBerlin();
  await pressMap(BERLIN);
  expect(screen.getByRole('heading', { name: 'Berlin' })).toBeOnTheScreen();
  expect(getLastRegion().latitude).toBeLessThan(52.45);
});

testOnAndroid('the back button closes the zone sheet', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderBerlin();
  await pressMap(BERLIN);
  act(() => void addEventListener.mock.lastCall[1]());
  expect(screen.queryByRole('heading', { name: 'Berlin' })).toBeNull();
});

test('several zones under one press are listed with their verdicts, worst first', async () => {
  const zones = [buildZone({ name: 'A lenient zone' }), buildZone({ id: 'zone-2', name: 'B strict zone' })];
  const rules = [buildRule({ zone_id: 'zone-2', min_euro_standard: 6 })];
  const { runtime } = await renderBerlin({
    records: { zones, rules, vehicles: [buildVehicle({ euro_standard: 5 })] },
  });
  await act(() => runtime.updateSettings({ selected_vehicle_id: 'vehicle-1' }));
  await pressMap(BERLIN);
  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /zone, City zone/ });
  expect(firstRow).toHaveTextContent(/B strict zone.*Not allowed/);
  expect(secondRow).toHaveTextContent(/A lenient zone.*Allowed/);
});

test('a pan out of Europe returns to its edge', async () => {
  const { getLastRegion } = await renderBerlin();
  await moveMap({ center: { lat: 50, lng: -40 }, zoom: 6 });
  expect(getLastRegion().longitude).toBeCloseTo(-11);
});

test('a searched place gets a pin and becomes the stop of a check', async () => {
  const { user } = await renderBerlin();
  await user.paste(screen.getByRole('searchbox'), 'Potsdam');
  await user.press(await screen.findByRole('button', { name: /^Potsdam/ }));
  expect(screen.getByTestId('map-pin')).toBeOnTheScreen();
  await pressButton(user, 'Check this destination');
  expect(await screen.findByDisplayValue('Potsdam, Germany')).toBeOnTheScreen();
});

test('offline, the map shows the age of its data and the search still finds zones', async () => {
  const geocoder = createFakeGeocoder();
  const { api, runtime, user } = await renderBerlin({ services: { geocoder } });
  geocoder.setOffline(true);
  api.setOffline(true);
  await syncApp(runtime);
  expect(screen.getByText('Offline · Data from 18:05')).toBeOnTheScreen();
  await user.paste(screen.getByRole('searchbox'), 'Berlin');
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  await pressButton(user, /^Berlin/);
  expect(screen.getByRole('heading', { name: 'Berlin' })).toBeOnTheScreen();
});

test('before the first sync the map says why it is empty, and gives no summary', async () => {
  const api = createFakeApi();
  api.handle('GET /sync', () => buildErrorResponse(500, 'internal_error'));
  await renderApp({ api });
  expect(await screen.findByText('The zones could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByText(/No bans announced/)).toBeNull();
});

test.each([
  ['the device when permission is granted', true, 2.35],
  ['Europe when permission is denied', false, 6.5],
])('the locate button centres the map on %s', async (_, granted, expectedLongitude) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  const { user, getLastRegion } = await renderBerlin();
  await pressButton(user, 'Show my location');
  expect(getLastRegion().longitude).toBeCloseTo(expectedLongitude);
});

test('the zone list finds a zone by its country and opens it', async () => {
  const zones = [buildZone(), buildZone({ id: 'zone-2', slug: 'fr-lyon', name: 'Lyon', country: 'FR' })];
  const { user } = await renderApp({ records: { zones } });
  await pressButton(user, 'All zones');
  await user.paste(screen.getByRole('searchbox', { name: 'Search by zone or country' }), 'france');
  expect(screen.queryByText('Berlin')).toBeNull();
  await pressButton(user, 'Lyon, City zone, Normal rules');
  expect(await screen.findByRole('heading', { name: 'Lyon' })).toBeOnTheScreen();
});
