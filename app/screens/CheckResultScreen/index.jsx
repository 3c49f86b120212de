import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import MissingRecordScreen from '../../components/MissingRecordScreen.jsx';
import { useRuntime } from '../../context/RuntimeContext.jsx';
import { useRecord } from '../../hooks/useRecord.js';
import CheckResult from './CheckResult.jsx';

/**
 * Route params: `tripId` of a saved trip, a `draft` from the Check form at `formRouteKey`, or both for an
 * edit of that trip.
 */
const CheckResultScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { tripId, draft, formRouteKey } = route.params;
  const savedTrip = useRecord('trips', tripId);
  const { sync } = useRuntime();
  const [triedVehicleId, setTriedVehicleId] = useState();

  // The result comes from the cache at once, and updates if this brings a new notice.
  useEffect(() => {
    sync();
  }, [sync]);

  const tryVehicle = (id) => {
    setTriedVehicleId(id);
    if (formRouteKey)
      navigation.dispatch({ ...CommonActions.setParams({ triedVehicle: { id } }), source: formRouteKey });
  };

  if (!draft && !savedTrip) return <MissingRecordScreen title={t('check.result.title')} />;
  return (
    <CheckResult
      tripId={tripId}
      trip={draft ?? savedTrip}
      savedTrip={savedTrip}
      triedVehicleId={triedVehicleId}
      onTryVehicle={tryVehicle}
    />
  );
};

export default CheckResultScreen;
