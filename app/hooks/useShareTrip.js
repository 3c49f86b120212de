import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useFeedback } from '../context/FeedbackContext.jsx';
import { useRuntime } from '../context/RuntimeContext.jsx';
import { formatTripText } from '../locales/tripText.js';
import { useFormat } from './useFormat.js';

/** Returns `shareTrip({ trip, check, vehicle })`, which opens the system's share sheet with the check as text. */
export const useShareTrip = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { showToast } = useFeedback();
  const { dataStore } = useRuntime();

  return async ({ trip, check, vehicle }) => {
    // Read on demand, so that a sync does not re-render the caller.
    const { lastSyncedAt } = dataStore.getState();
    const message = formatTripText(trip, check, { t, format, vehicle, lastSyncedAt });
    try {
      await Share.share({ title: trip.name, message });
    } catch {
      showToast(t('trips.shareFailed'), 'danger');
    }
  };
};
