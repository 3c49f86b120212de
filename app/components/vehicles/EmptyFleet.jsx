import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../hooks/useAccess.js';
import Button from '../Button.jsx';
import EmptyState from '../EmptyState.jsx';

const EmptyFleet = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit, canEditVehicles } = useAccess();

  if (!canEditVehicles) {
    return (
      <EmptyState
        icon="truck"
        title={t('vehicles.empty.readOnlyTitle')}
        message={t(canEdit ? 'vehicles.managedByManager' : 'errors.contract_read_only')}
      />
    );
  }
  return (
    <EmptyState icon="add" title={t('vehicles.empty.title')} message={t('vehicles.empty.message')}>
      <Button icon="add" title={t('vehicles.add')} onPress={() => navigation.navigate('VehicleEdit')} />
      <Button
        variant="link"
        icon="grid-outline"
        title={t('vehicles.menu.import')}
        onPress={() => navigation.navigate('VehicleImport')}
      />
    </EmptyState>
  );
};

export default EmptyFleet;
