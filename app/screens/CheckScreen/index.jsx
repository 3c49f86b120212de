import MissingTripScreen from '../../components/trips/MissingTripScreen.jsx';
import { useRecord } from '../../hooks/useRecord.js';
import CheckForm from './CheckForm.jsx';

/**
 * Route params: `stop` (a Place) starts a new check; `tripId` edits a saved trip or, with `isRepeat`,
 * starts from a copy of it. The pin picker returns its result as `pin`.
 */
const CheckScreen = ({ route: { params = {} } }) => {
  const trip = useRecord('trips', params.tripId);
  if (params.tripId && !trip) return <MissingTripScreen />;
  return (
    <CheckForm
      key={params.tripId}
      trip={trip}
      isRepeat={params.isRepeat}
      firstPlace={params.stop}
      pin={params.pin}
    />
  );
};

export default CheckScreen;
