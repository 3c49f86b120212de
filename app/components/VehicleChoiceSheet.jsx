import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { palette, spacing } from '../constants/theme.js';
import { filterVehiclesByPlate, sortVehiclesByPlate } from '../domain/plate.js';
import { useFormat } from '../hooks/useFormat.js';
import { useRecords } from '../hooks/useRecords.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import ModalSheet from './ModalSheet.jsx';
import { optionStyles } from './OptionRow.jsx';
import { scrollBodyProps } from './ScrollBody.jsx';
import SearchField from './SearchField.jsx';
import Touchable from './Touchable.jsx';
import VehicleSummary from './VehicleSummary.jsx';

const MIN_SEARCHABLE_COUNT = 7;

const VehicleChoiceList = ({ vehicles, selectedId, onSelect }) => {
  const { t } = useTranslation();
  const { formatVehicle } = useFormat();
  const [query, setQuery] = useState('');
  const sortedVehicles = useMemo(() => sortVehiclesByPlate(vehicles), [vehicles]);

  const renderVehicle = ({ item: vehicle }) => {
    const isSelected = vehicle.id === selectedId;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        label={`${vehicle.plate}, ${formatVehicle(vehicle)}`}
        onPress={() => onSelect(vehicle.id)}
        style={[styles.row, optionStyles.option, isSelected && optionStyles.selected]}
      >
        <VehicleSummary vehicle={vehicle} />
        {isSelected && <Icon name="checkmark-circle" size={24} color={palette.accent} />}
      </Touchable>
    );
  };

  return (
    <>
      {vehicles.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          placeholder={t('common.vehiclePicker.search')}
          autoCapitalize="characters"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        {...scrollBodyProps}
        data={filterVehiclesByPlate(sortedVehicles, query)}
        keyExtractor={(vehicle) => vehicle.id}
        renderItem={renderVehicle}
        ListEmptyComponent={
          <AppText color={palette.textSecondary} align="center">
            {t('common.vehiclePicker.noMatch')}
          </AppText>
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
};

/** Offers `vehicles`, or the whole fleet. */
const VehicleChoiceSheet = ({ vehicles, selectedId, onChange, onClose }) => {
  const { t } = useTranslation();
  const fleetVehicles = useRecords('vehicles');
  const selectVehicle = (vehicleId) => {
    onClose();
    onChange(vehicleId);
  };
  return (
    <ModalSheet title={t('common.vehiclePicker.title')} onClose={onClose} hasOwnList>
      <VehicleChoiceList
        vehicles={vehicles ?? fleetVehicles}
        selectedId={selectedId}
        onSelect={selectVehicle}
      />
    </ModalSheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { gap: spacing.sm, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.sm },
});

export default VehicleChoiceSheet;
