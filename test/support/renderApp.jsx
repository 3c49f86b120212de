import { act, render, screen, userEvent, within } from '@testing-library/react-native';
import App from '../../App.js';
import { attachAlerts } from '../../app/alerts/attachAlerts.js';
import { createContractService } from '../../app/api/contractService.js';
import { createApiClient } from '../../app/api/httpClient.js';
import NativeDatePicker from '../../app/native/NativeDatePicker.jsx';
import NativeMapView from '../../app/native/NativeMapView.jsx';
import { createRuntime } from '../../app/store/runtime.js';
import { createFakeGeocoder } from '../fakeGeocoder.js';
import { FAKE_TOKEN, createFakeApi } from './fakeApi.js';
import { createFakeNotifications } from './fakeNotifications.js';
import { createMemorySecureStore, createMemoryStorage } from './memoryStorage.js';

/**
 * Mounts the whole app with the phone's map and date picker, on a fake API that holds `contract` and
 * `records`. `services` replaces single services. The clock of screen tests is in `setUpScreenTests.js`.
 */
export async function renderApp({
  contract,
  records,
  api = createFakeApi({ contract, records }),
  isSignedIn = true,
  services: serviceOverrides,
} = {}) {
  const apiClient = createApiClient({ baseUrl: 'https://api.example.com', adapter: api.adapter });
  const services = {
    apiClient,
    contractService: createContractService(apiClient),
    geocoder: createFakeGeocoder(),
    crashReporter: { reportError: jest.fn() },
    storage: createMemoryStorage(),
    secureStore: createMemorySecureStore(isSignedIn ? { token: FAKE_TOKEN } : {}),
    files: { pickTextFile: jest.fn(async () => null), shareTextFile: jest.fn(async () => {}) },
    notifications: createFakeNotifications(),
    backgroundTask: { register: async () => {} },
    MapView: NativeMapView,
    DatePicker: NativeDatePicker,
    ...serviceOverrides,
  };
  const runtime = attachAlerts(createRuntime(services), services);
  render(<App services={services} runtime={runtime} />);
  await syncApp(runtime);
  return { api, services, runtime, user: userEvent.setup() };
}

/** Runs a sync, updates the notifications and renders the result. */
export const syncApp = (runtime) => act(() => runtime.alerts.syncAndUpdate());

/** Opens a section, such as "Vehicles", from the drawer. */
export async function openSection(user, name) {
  await user.press(await screen.findByRole('button', { name: /^Open menu/ }));
  // The drawer reveals itself through an animation on the UI thread, which does not run under Jest.
  const menu = within(screen.getByTestId('drawer-menu', { includeHiddenElements: true }));
  await user.press(menu.getByLabelText(new RegExp(`^${name}`), { includeHiddenElements: true }));
}
