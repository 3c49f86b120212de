import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns `openZone(zoneId, date?, vehicleId?)`, which shows the zone above the current screen, so that
 * Back returns to it. The defaults are tomorrow and the user's chosen vehicle.
 */
export const useOpenZone = () => {
  const navigation = useNavigation();
  return useCallback(
    (zoneId, date, vehicleId) =>
      navigation.dispatch(StackActions.push('ZoneDetail', { zoneId, date, vehicleId })),
    [navigation],
  );
};
