import { useTranslation } from 'react-i18next';
import CredentialList from '../../components/credentials/CredentialList.jsx';
import MissingRecordScreen from '../../components/MissingRecordScreen.jsx';
import IconButton from '../../components/IconButton.jsx';
import Screen from '../../components/Screen.jsx';
import { palette } from '../../constants/theme.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useRecord } from '../../hooks/useRecord.js';
import RestrictedZoneList from './RestrictedZoneList.jsx';
import VehicleFacts from './VehicleFacts.jsx';

const VehicleDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { canEditVehicles } = useAccess();
  const vehicle = useRecord('vehicles', route.params.vehicleId);
  if (!vehicle) return <MissingRecordScreen title={t('common.vehiclePicker.label')} />;

  const openEditor = () => navigation.navigate('VehicleEdit', { vehicleId: vehicle.id });

  return (
    <Screen
      title={vehicle.plate}
      actions={
        canEditVehicles ? (
          <IconButton
            icon="create-outline"
            color={palette.accent}
            label={t('vehicles.edit')}
            onPress={openEditor}
          />
        ) : null
      }
    >
      <RestrictedZoneList vehicle={vehicle}>
        <VehicleFacts vehicle={vehicle} />
        <CredentialList vehicleId={vehicle.id} />
      </RestrictedZoneList>
    </Screen>
  );
};

export default VehicleDetailScreen;
