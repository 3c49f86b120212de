import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import EmptyFleet from '../../components/vehicles/EmptyFleet.jsx';
import ReadOnlyNote from '../../components/vehicles/ReadOnlyNote.jsx';
import VehicleLimitBanner from '../../components/vehicles/VehicleLimitBanner.jsx';
import IconButton from '../../components/IconButton.jsx';
import Screen from '../../components/Screen.jsx';
import ScrollBody from '../../components/ScrollBody.jsx';
import SearchField from '../../components/SearchField.jsx';
import StatusBanners from '../../components/StatusBanners.jsx';
import SyncRefreshControl from '../../components/SyncRefreshControl.jsx';
import { palette } from '../../constants/theme.js';
import { filterVehiclesByPlate } from '../../domain/plate.js';
import { getFreeSlotCount } from '../../domain/vehicleFields.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useSortedVehicles } from '../../hooks/useSortedVehicles.js';
import SelectionFooter from './SelectionFooter.jsx';
import { useVehicleSelection } from './useVehicleSelection.js';
import VehicleList from './VehicleList.jsx';
import VehiclesMenu from './VehiclesMenu.jsx';

const VehiclesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { canEdit, canEditVehicles, vehicleLimit } = useAccess();
  const vehicles = useSortedVehicles();
  const [query, setQuery] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selection = useVehicleSelection(vehicles);
  const shownVehicles = useMemo(() => filterVehiclesByPlate(vehicles, query), [vehicles, query]);
  const openVehicle = useCallback(
    (vehicleId) => navigation.navigate('VehicleDetail', { vehicleId }),
    [navigation],
  );

  if (vehicles.length === 0) {
    return (
      <Screen hasMenu title={t('common.screen.Vehicles')}>
        <ScrollBody refreshControl={<SyncRefreshControl />}>
          <StatusBanners />
          <EmptyFleet />
        </ScrollBody>
      </Screen>
    );
  }

  const isFleetFull = getFreeSlotCount(vehicles.length, vehicleLimit) === 0;
  const addVehicle = () => {
    // The search would hide the new vehicle.
    setQuery('');
    navigation.navigate('VehicleEdit');
  };

  // Explanations scroll with the list, because in the footer they would fill a small screen.
  const renderHeader = () => {
    // An overdue payment has its own banner.
    if (!canEditVehicles) return canEdit && <ReadOnlyNote />;
    return isFleetFull && <VehicleLimitBanner />;
  };
  const renderFooter = () => {
    if (!canEditVehicles) return null;
    if (selection.isActive) return <SelectionFooter selection={selection} shownVehicles={shownVehicles} />;
    return !isFleetFull && <Button icon="add" title={t('vehicles.add')} onPress={addVehicle} />;
  };

  return (
    <Screen
      hasMenu
      title={t('common.screen.Vehicles')}
      accessory={
        <AppText color={palette.textSecondary}>
          {vehicleLimit === null
            ? t('vehicles.count', { count: vehicles.length })
            : t('vehicles.countOfLimit', { used: vehicles.length, limit: vehicleLimit })}
        </AppText>
      }
      actions={
        selection.isActive ? (
          <IconButton icon="close" label={t('vehicles.selection.cancel')} onPress={selection.stop} />
        ) : (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('vehicles.menu.title')}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
      headerContent={
        <SearchField
          placeholder={t('common.vehiclePicker.search')}
          autoCapitalize="characters"
          value={query}
          onChangeText={setQuery}
        />
      }
      footer={renderFooter()}
    >
      <VehicleList
        vehicles={shownVehicles}
        header={renderHeader()}
        selectedIds={selection.isActive ? selection.selectedIds : null}
        onPress={selection.isActive ? selection.toggleId : openVehicle}
        onLongPress={canEditVehicles && !selection.isActive ? selection.start : undefined}
      />
      {isMenuOpen && (
        <VehiclesMenu
          vehicles={vehicles}
          onSelectVehicles={() => selection.start()}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
};

export default VehiclesScreen;
