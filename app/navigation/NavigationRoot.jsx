import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { palette } from '../constants/theme.js';
import { FeedbackProvider } from '../context/FeedbackContext.jsx';
import { useAppLanguage } from '../hooks/useAppLanguage.js';
import { useRuntimeLifecycle } from '../hooks/useRuntimeLifecycle.js';
import { useSession } from '../hooks/useSession.js';
import RootStack from './RootStack.jsx';
import { useLinking } from './linking.js';

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.accent,
    background: palette.page,
    card: palette.surface,
  },
};

/** The splash screen stays until the stored session is read, so that Sign in never flashes. */
const NavigationRoot = () => {
  useRuntimeLifecycle();
  useAppLanguage();
  const linking = useLinking();
  const { status } = useSession();
  if (status === 'loading') return null;
  return (
    <NavigationContainer theme={navigationTheme} linking={linking} onReady={SplashScreen.hide}>
      <FeedbackProvider>
        <RootStack />
      </FeedbackProvider>
    </NavigationContainer>
  );
};

export default NavigationRoot;
