import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '../context/RuntimeContext.jsx';
import { useDeviceSettings } from './useDeviceSettings.js';

/**
 * Connects the runtime to the app's life cycle. Mount it once. It syncs, which also rechecks the
 * contract, at launch, on return to the foreground, on reconnecting, and periodically while open.
 */
export const useRuntimeLifecycle = () => {
  const runtime = useRuntime();

  useEffect(() => {
    runtime.resume();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runtime.resume();
      if (appState === 'background') runtime.pause();
    });
    const networkSubscription = addNetworkStateListener(({ isConnected }) =>
      runtime.setConnected(isConnected),
    );

    return () => {
      appStateSubscription.remove();
      networkSubscription.remove();
      runtime.pause();
    };
  }, [runtime]);

  useDeviceSettings();
};
