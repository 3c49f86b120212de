import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MissingRecordScreen from '../../components/MissingRecordScreen.jsx';
import { useRecord } from '../../hooks/useRecord.js';
import VehicleForm from './VehicleForm.jsx';

/** `draft` is the record of a refused edit, which the user corrects and saves under the same id. */
const VehicleEditScreen = ({ route }) => {
  const { t } = useTranslation();
  const { vehicleId, focusField, draft } = route.params ?? {};
  const storedVehicle = useRecord('vehicles', draft?.id ?? vehicleId);
  // The form keeps what was typed even if a sync changes or deletes the vehicle meanwhile.
  const [initialVehicle] = useState(draft ?? storedVehicle);

  if (vehicleId && !initialVehicle) return <MissingRecordScreen title={t('vehicles.edit')} />;
  return (
    <VehicleForm
      initialVehicle={initialVehicle}
      storedVehicle={storedVehicle}
      focusField={focusField}
      isDraft={Boolean(draft)}
    />
  );
};

export default VehicleEditScreen;
