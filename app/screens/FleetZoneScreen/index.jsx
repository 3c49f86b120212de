import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Column from '../../components/Column.jsx';
import MissingRecordScreen from '../../components/MissingRecordScreen.jsx';
import VerdictGroupList from '../../components/verdict/VerdictGroupList.jsx';
import VerdictRow from '../../components/verdict/VerdictRow.jsx';
import Plate from '../../components/Plate.jsx';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import SearchField from '../../components/SearchField.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { filterVehiclesByPlate } from '../../domain/plate.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useShownDay } from '../../hooks/useShownDay.js';
import { useSortedVehicles } from '../../hooks/useSortedVehicles.js';
import { useZoneAccess } from '../../hooks/useZoneAccess.js';
import ZoneSummary from './ZoneSummary.jsx';

const MIN_SEARCHABLE_COUNT = 10;

/** Every vehicle's verdict for one zone and day. `date` may be later than tomorrow. */
const FleetZoneScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatVehicle } = useFormat();
  const { canEditVehicles } = useAccess();
  const { zoneId, date: initialDate } = route.params;
  const zone = useRecord('zones', zoneId);
  const vehicles = useSortedVehicles();
  const [date, setDate] = useShownDay(initialDate);
  const [query, setQuery] = useState('');
  const access = useZoneAccess({ vehicles, zoneId, date });
  if (!access) return <MissingRecordScreen title={t('fleet.zone.title')} />;

  const matchingVehicles = new Set(filterVehiclesByPlate(vehicles, query));
  const entries = vehicles
    .map((vehicle, index) => ({ id: vehicle.id, vehicle, verdict: access.verdicts[index] }))
    .filter(({ vehicle }) => matchingVehicles.has(vehicle));

  const renderVehicle = ({ vehicle, verdict }) => (
    <VerdictRow
      name={vehicle.plate}
      vehicle={vehicle}
      verdict={verdict}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
    >
      <Row gap={spacing.sm} canWrap>
        <Plate vehicle={vehicle} />
        <AppText variant="caption">{formatVehicle(vehicle)}</AppText>
      </Row>
    </VerdictRow>
  );

  const renderCredentialButton = (group) => {
    if (group.status !== 'credential_missing' || !canEditVehicles) return null;
    const [scheme] = group.entries[0].verdict.reasons.find(
      ({ code }) => code === 'credential_missing',
    ).schemes;
    const params = { vehicleIds: group.entries.map(({ id }) => id), schemeId: scheme?.id, zoneId };
    return (
      <Button
        variant="dashed"
        icon="add"
        title={t('credentials.add')}
        onPress={() => navigation.navigate('CredentialEdit', params)}
      />
    );
  };

  return (
    <Screen title={t('fleet.zone.title')}>
      <VerdictGroupList
        entries={entries}
        renderEntry={renderVehicle}
        formatCount={(count) => t('vehicles.count', { count })}
        renderGroupFooter={renderCredentialButton}
        header={
          <Column>
            <ZoneSummary zone={zone} access={access} laterDate={initialDate} onChangeDate={setDate} />
            {vehicles.length >= MIN_SEARCHABLE_COUNT && (
              <SearchField
                placeholder={t('common.vehiclePicker.search')}
                autoCapitalize="characters"
                value={query}
                onChangeText={setQuery}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          <AppText color={palette.textSecondary} align="center">
            {t(vehicles.length > 0 ? 'common.vehiclePicker.noMatch' : 'vehicles.empty.readOnlyTitle')}
          </AppText>
        }
      />
    </Screen>
  );
};

export default FleetZoneScreen;
