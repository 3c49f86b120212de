import { registerRootComponent } from 'expo';
import App from '../App.js';
import { attachAlerts } from '../app/alerts/attachAlerts.js';
import { createContractService } from '../app/api/contractService.js';
import { createGeocoder } from '../app/api/geocoder.js';
import { createApiClient } from '../app/api/httpClient.js';
import i18n from '../app/locales/i18n.js';
import { createRuntime } from '../app/store/runtime.js';
import { createFakeContractService } from './fakeContract.js';
import './preview.css';
import { backgroundTask } from './standIns/backgroundTask.js';
import BrowserDatePicker from './standIns/BrowserDatePicker.jsx';
import { files } from './standIns/files.js';
import { createLeafletMapView } from './standIns/LeafletMapView.jsx';
import { notifications } from './standIns/notifications.js';
import { secureStore } from './standIns/secureStore.js';
import { storage } from './standIns/storage.js';

// End-to-end tests share one preview build, and each worker stores the address of its own server.
const apiUrl = localStorage.getItem('api_url') ?? process.env.EXPO_PUBLIC_API_URL;
const apiClient = createApiClient({ baseUrl: apiUrl });

// `?tier=basic&status=past_due` in the preview's address overrides the login's contract.
const { tier, status } = Object.fromEntries(new URLSearchParams(location.search));
const contractService = createContractService(apiClient);

const services = {
  apiClient,
  contractService:
    tier || status ? createFakeContractService({ contractService, tier, status }) : contractService,
  geocoder: createGeocoder(apiClient),
  crashReporter: { reportError: (error, context) => console.warn(context, error) },
  storage,
  secureStore,
  files,
  notifications,
  backgroundTask,
  MapView: createLeafletMapView({ tileBaseUrl: `${apiUrl}/tiles` }),
  DatePicker: BrowserDatePicker,
};

const runtime = attachAlerts(createRuntime(services), services);

// For the browser's console, and for the screenshot command to switch the language.
globalThis.preview = { runtime, i18n };

registerRootComponent(() => <App services={services} runtime={runtime} />);
