import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import App from './App.js';
import { attachAlerts } from './app/alerts/attachAlerts.js';
import { createContractService } from './app/api/contractService.js';
import { createGeocoder } from './app/api/geocoder.js';
import { createApiClient } from './app/api/httpClient.js';
import { backgroundTask } from './app/native/backgroundTask.js';
import { createCrashReporter } from './app/native/crashReporter.js';
import { files } from './app/native/files.js';
import NativeDatePicker from './app/native/NativeDatePicker.jsx';
import NativeMapView from './app/native/NativeMapView.jsx';
import { notifications } from './app/native/notifications.js';
import { secureStore } from './app/native/secureStore.js';
import { createRuntime } from './app/store/runtime.js';

const apiClient = createApiClient({ baseUrl: process.env.EXPO_PUBLIC_API_URL });

const services = {
  apiClient,
  contractService: createContractService(apiClient),
  geocoder: createGeocoder(apiClient),
  crashReporter: createCrashReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
  storage: AsyncStorage,
  secureStore,
  files,
  notifications,
  backgroundTask,
  MapView: NativeMapView,
  DatePicker: NativeDatePicker,
};

const runtime = attachAlerts(createRuntime(services), services);

registerRootComponent(() => <App services={services} runtime={runtime} />);
