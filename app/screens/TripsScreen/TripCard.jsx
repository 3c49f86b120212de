import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import Divider from '../../components/Divider.jsx';
import IconButton from '../../components/IconButton.jsx';
import Plate from '../../components/Plate.jsx';
import Row from '../../components/Row.jsx';
import VehicleChoiceSheet from '../../components/VehicleChoiceSheet.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useTripCheck } from '../../hooks/useTripCheck.js';
import TripMenu from './TripMenu.jsx';
import TripSummary from './TripSummary.jsx';
import { useTripActions } from './useTripActions.js';

const TripCard = ({ trip }) => {
  const { t } = useTranslation();
  const { canEdit, canEditTrip } = useAccess();
  const { check, vehicle } = useTripCheck(trip);
  const actions = useTripActions(trip);
  const hasVehicles = useRecords('vehicles').length > 0;
  const isCompact = useIsCompactScreen();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const getMainAction = () => {
    if (check.status === 'past')
      return canEdit && { icon: 'repeat', title: t('trips.repeat'), onPress: actions.repeatTrip };
    if (vehicle || !canEditTrip(trip))
      return { icon: 'refresh', title: t('trips.checkAgain'), onPress: actions.openResult };
    // Without vehicles to choose from, the result offers to add one.
    const onPress = hasVehicles ? () => setOpenSheet('vehicle') : actions.openResult;
    return { icon: 'truck', title: t('common.vehiclePicker.title'), onPress };
  };
  const mainAction = getMainAction();
  const isActionIconOnly = isCompact && Boolean(vehicle);

  return (
    <Card style={styles.card}>
      <TripSummary trip={trip} check={check} onPress={actions.openResult} />
      <Divider />
      <Row gap={0} style={styles.footer}>
        <Row gap={0} isSpread canWrap style={styles.footerContent}>
          {vehicle && <Plate vehicle={vehicle} style={styles.plate} />}
          {mainAction && !isActionIconOnly && (
            <Button variant="link" style={styles.mainAction} {...mainAction} />
          )}
          {mainAction && isActionIconOnly && (
            <IconButton
              icon={mainAction.icon}
              size={22}
              color={palette.accent}
              label={mainAction.title}
              onPress={mainAction.onPress}
            />
          )}
        </Row>
        <IconButton
          icon="ellipsis-vertical"
          size={20}
          label={t('trips.options', { name: trip.name })}
          onPress={() => setOpenSheet('menu')}
        />
      </Row>
      {openSheet === 'menu' && (
        <TripMenu trip={trip} check={check} vehicle={vehicle} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'vehicle' && (
        <VehicleChoiceSheet onChange={actions.assignVehicle} onClose={closeSheet} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  footer: { marginRight: -spacing.md, paddingTop: spacing.xs },
  footerContent: { flex: 1, rowGap: 0 },
  plate: { marginVertical: 10, marginRight: spacing.sm },
  mainAction: { paddingHorizontal: 0 },
});

export default memo(TripCard);
