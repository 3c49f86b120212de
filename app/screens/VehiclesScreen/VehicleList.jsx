import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState.jsx';
import { scrollBodyProps } from '../../components/ScrollBody.jsx';
import StatusBanners from '../../components/StatusBanners.jsx';
import SyncRefreshControl from '../../components/SyncRefreshControl.jsx';
import { spacing } from '../../constants/theme.js';
import { usePendingIds } from '../../hooks/usePendingIds.js';
import { useVerdictLookup } from '../../hooks/useVerdictLookup.js';
import VehicleCard from './VehicleCard.jsx';

/** `selectedIds` is null outside the multi-select mode. The handlers receive a vehicle's id. */
const VehicleList = ({ vehicles, selectedIds, onPress, onLongPress }) => {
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
      {...scrollBodyProps}
      data={vehicles}
      keyExtractor={(vehicle) => vehicle.id}
      renderItem={renderVehicle}
      keyboardDismissMode="on-drag"
      refreshControl={<SyncRefreshControl />}
      ListHeaderComponent={<StatusBanners style={styles.banners} />}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState icon="search" tone="neutral" title={t('common.vehiclePicker.noMatch')} />
      }
    />
  );
};

const styles = StyleSheet.create({
  // Cancels the list's gap, so that the header takes no space while it has no banner.
  header: { marginBottom: -spacing.md },
  banners: { marginBottom: spacing.md },
});

export default VehicleList;
