import { useEffect } from 'react';

import MissingTripScreen from '../../components/trips/MissingTripScreen.jsx';
import { useRuntime } from '../../context/RuntimeContext.jsx';
import { useRecord } from '../../hooks/useRecord.js';
import CheckResult from './CheckResult.jsx';

/** Route params: `tripId` of a saved trip, a `draft` from the Check form, or both for an edit of that trip. */
const CheckResultScreen = ({ route: { params } }) => {
  const savedTrip = useRecord('trips', params.tripId);
  const { sync } = useRuntime();

  // The result comes from the cache at once, and updates if this brings a new notice.
  useEffect(() => {
    sync();
  }, [sync]);

  if (!params.draft && !savedTrip) return <MissingTripScreen />;
  return <CheckResult trip={params.draft ?? savedTrip} savedTrip={savedTrip} />;
};

export default CheckResultScreen;
