import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './app/components/ErrorBoundary.jsx';
import { RuntimeContext } from './app/context/RuntimeContext.jsx';
import { ServicesContext } from './app/context/ServicesContext.jsx';
import './app/locales/i18n.js';
import NavigationRoot from './app/navigation/NavigationRoot.jsx';

const fonts = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** `services` are the entry point's adapters, and `runtime` is `createRuntime(services)`. */
const App = ({ services, runtime }) => {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ErrorBoundary crashReporter={services.crashReporter}>
          <ServicesContext value={services}>
            <RuntimeContext value={runtime}>
              {(areFontsLoaded || fontError) && <NavigationRoot />}
            </RuntimeContext>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
