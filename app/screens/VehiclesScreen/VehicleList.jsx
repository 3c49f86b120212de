import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import EmptyState from '../../components/EmptyState.jsx';
import { getSyncedListProps } from '../../components/syncedListProps.jsx';
import { usePendingIds } from '../../hooks/usePendingIds.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';
import VehicleCard from './VehicleCard.jsx';

/** `selectedIds` is null outside the multi-select mode. The handlers receive a vehicle's id. */
const VehicleList = ({ vehicles, header, selectedIds, onPress, onLongPress }) => {
  const { t } = useTranslation();
  const { getVehicleCredentials } = useVerdictLookup();
  const pendingVehicleIds = usePendingIds('vehicles');
  const pendingCredentialIds = usePendingIds('credentials');

  const renderVehicle = ({ item: vehicle }) => {
    const credentials = getVehicleCredentials(vehicle.id);
    return (
      <VehicleCard
        vehicle={vehicle}
        credentials={credentials}
        isPending={
          pendingVehicleIds.has(vehicle.id) || credentials.some(({ id }) => pendingCredentialIds.has(id))
        }
        isSelected={selectedIds?.has(vehicle.id)}
        onPress={onPress}
        onLongPress={onLongPress}
      />
    );
  };

  return (
    <FlatList
      {...getSyncedListProps(header)}
      data={vehicles}
      keyExtractor={(vehicle) => vehicle.id}
      renderItem={renderVehicle}
      ListEmptyComponent={
        <EmptyState icon="search" tone="neutral" title={t('common.vehiclePicker.noMatch')} />
      }
    />
  );
};

export default VehicleList;
