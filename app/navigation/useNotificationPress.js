import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { useAccess } from '../hooks/useAccess.js';

/** Opens Alerts when a notification is pressed. A press that launched the app waits for `isReady`. */
export const useNotificationPress = (navigationRef, isReady) => {
  const { notifications } = useServices();
  const { level } = useAccess();

  const openAlerts = useEffectEvent(() => {
    // Signed out or locked, the navigator has no such screen.
    if (level !== 'locked') navigationRef.navigate('Main', { screen: 'Alerts' }, { pop: true });
  });

  useEffect(() => {
    if (isReady) return notifications.addPressListener(() => openAlerts());
  }, [notifications, isReady]);
};
