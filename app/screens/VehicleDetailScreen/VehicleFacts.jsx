import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Column from '../../components/Column.jsx';
import IconTile from '../../components/IconTile.jsx';
import MetricRow from '../../components/MetricRow.jsx';
import PendingMark from '../../components/PendingMark.jsx';
import Plate from '../../components/Plate.jsx';
import Row from '../../components/Row.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import { spacing } from '../../constants/theme.js';
import { vehicleClassIcons } from '../../constants/vehicleGlyphs.js';
import { useFeedback } from '../../context/FeedbackContext.jsx';
import { isZeroEmission } from '../../domain/vehicleFilters.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePendingIds } from '../../hooks/usePendingIds.js';
import { useSelectedVehicle } from '../../hooks/useSelectedVehicle.js';

/** The vehicle's data, and the switch that makes it the user's chosen vehicle. */
const VehicleFacts = ({ vehicle }) => {
  const { t } = useTranslation();
  const { formatDate, formatEuroStandard, formatWeight } = useFormat();
  const { showToast } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const { vehicle: selectedVehicle, selectVehicle } = useSelectedVehicle();
  const isPending = usePendingIds('vehicles').has(vehicle.id);

  const summary = [
    t(`common.vehicleClass.${vehicle.class}`),
    vehicle.first_registered_on &&
      t('vehicles.detail.registeredOn', { date: formatDate(vehicle.first_registered_on) }),
  ];
  const fuels = [vehicle.fuel, vehicle.engine_fuel].filter(Boolean).map((fuel) => t(`common.fuel.${fuel}`));
  const metrics = [
    {
      label: t('vehicles.detail.emissions'),
      value: isZeroEmission(vehicle)
        ? t('vehicles.detail.zeroEmission')
        : formatEuroStandard(vehicle.euro_standard, vehicle.class),
    },
    { label: t('vehicles.field.fuel'), value: fuels.join(' · ') },
    { label: t('vehicles.detail.weight'), value: formatWeight(vehicle.gross_weight_t) },
  ];

  const setIsChosen = (isChosen) =>
    selectVehicle(isChosen ? vehicle.id : null).catch((error) => showToast(getErrorMessage(error), 'danger'));

  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon={vehicleClassIcons[vehicle.class]} size={52} />
        <Column gap={spacing.xs} isFlexible>
          <Plate vehicle={vehicle} style={styles.plate} />
          <AppText variant="small">{summary.filter(Boolean).join(' · ')}</AppText>
          {isPending && <PendingMark />}
        </Column>
      </Row>
      <MetricRow metrics={metrics} style={styles.metrics} />
      <SwitchRow
        title={t('vehicles.detail.useForChecks')}
        value={selectedVehicle?.id === vehicle.id}
        onChange={setIsChosen}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  plate: { alignSelf: 'flex-start' },
  metrics: { marginTop: spacing.md },
});

export default VehicleFacts;
