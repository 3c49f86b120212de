import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../components/ActionSheet.jsx';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { formatVehicleCsv } from '../../domain/vehicleExport.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useDays } from '../../hooks/useDays.js';

const VehiclesMenu = ({ vehicles, onSelectVehicles, onClose }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const { showToast } = useFeedback();
  const { canEditVehicles } = useAccess();
  const { today } = useDays();

  const exportFleet = () =>
    files
      .shareTextFile({
        name: `zoneahead-fleet-${today}.csv`,
        text: formatVehicleCsv(vehicles, i18n.language),
        mimeType: 'text/csv',
      })
      .catch(() => showToast(t('vehicles.menu.exportFailed'), 'danger'));

  const editActions = [
    { icon: 'ticket-outline', title: t('vehicles.menu.select'), onPress: onSelectVehicles },
    {
      icon: 'grid-outline',
      title: t('vehicles.menu.import'),
      onPress: () => navigation.navigate('VehicleImport'),
    },
  ];
  const exportAction = { icon: 'share-outline', title: t('vehicles.menu.export'), onPress: exportFleet };

  return (
    <ActionSheet
      title={t('vehicles.menu.title')}
      actions={[...(canEditVehicles ? editActions : []), exportAction]}
      onClose={onClose}
    />
  );
};

export default VehiclesMenu;
