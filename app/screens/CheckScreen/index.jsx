import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MissingRecordScreen from '../../components/MissingRecordScreen.jsx';
import { useRecord } from '../../hooks/useRecord.js';
import CheckForm from './CheckForm.jsx';

/**
 * Route params: `stop` (a Place) starts a new check; `tripId` edits a saved trip or, with `isRepeat`,
 * starts from a copy of it; `draft` is the trip of a refused edit. The pin picker returns its result as
 * `pin`, and the result screen returns `triedVehicle`.
 */
const CheckScreen = ({ route }) => {
  const { t } = useTranslation();
  const { tripId, draft, isRepeat = false, stop, pin, triedVehicle } = route.params ?? {};
  const storedTrip = useRecord('trips', tripId);
  // The form keeps what was typed even if a sync changes or deletes the trip meanwhile.
  const [trip] = useState(draft ?? storedTrip);

  if (tripId && !trip) return <MissingRecordScreen title={t('check.form.editTitle')} />;
  return (
    <CheckForm
      trip={trip}
      isRepeat={isRepeat}
      isDeleted={Boolean(tripId) && !storedTrip && !isRepeat}
      firstPlace={stop}
      pin={pin}
      triedVehicle={triedVehicle}
    />
  );
};

export default CheckScreen;
