import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import { palette } from '../constants/theme.js';
import { FeedbackProvider } from '../context/FeedbackContext.jsx';
import { useAppLanguage } from '../hooks/useAppLanguage.js';
import { useRuntimeLifecycle } from '../hooks/useRuntimeLifecycle.js';
import { useSession } from '../hooks/useSession.js';
import RootStack from './RootStack.jsx';
import { useLinking } from './linking.js';
import { useNotificationPress } from './useNotificationPress.js';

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
  const { status } = useSession();
  const linking = useLinking();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useNotificationPress(navigationRef, isReady);

  const handleReady = () => {
    setIsReady(true);
    SplashScreen.hide();
  };

  if (status === 'loading') return null;
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking} onReady={handleReady}>
      <FeedbackProvider>
        <RootStack />
      </FeedbackProvider>
    </NavigationContainer>
  );
};

export default NavigationRoot;
