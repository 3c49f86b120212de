import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Badge from '../../components/Badge.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import Column from '../../components/Column.jsx';
import Divider from '../../components/Divider.jsx';
import FootNote from '../../components/FootNote.jsx';
import IconButton from '../../components/IconButton.jsx';
import PendingMark from '../../components/PendingMark.jsx';
import Plate from '../../components/Plate.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { outcomeIcons } from '../../components/trips/outcomeIcons.js';
import VehicleChoiceSheet from '../../components/VehicleChoiceSheet.jsx';
import VerdictBadge from '../../components/verdict/VerdictBadge.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { canBanStillCome, getZonesWithCode } from '../../domain/trips/tripCheck.js';
import { useAccess } from '../../hooks/useAccess.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen.js';
import { usePendingIds } from '../../hooks/usePendingIds.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useTripCheck } from '../../hooks/useTripCheck.js';
import { getCheckTitle } from '../../locales/tripText.js';
import StopLine from './StopLine.jsx';
import TripMenu from './TripMenu.jsx';
import { useTripActions } from './useTripActions.js';

const TripCard = ({ trip }) => {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const { canEdit, canEditTrip } = useAccess();
  const { check, vehicle } = useTripCheck(trip);
  const actions = useTripActions(trip);
  const isPending = usePendingIds('trips').has(trip.id);
  const hasVehicles = useRecords('vehicles').length > 0;
  const isCompact = useIsCompactScreen();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const isPast = check.status === 'past';
  const worstVerdict = check.findings[0]?.verdict;
  const hasRestriction = getZonesWithCode(check, 'restriction_notice').length > 0;
  const statusTitle = getCheckTitle(check, t);
  const details = [formatRelativeDay(trip.date), trip.route && t('trips.withRoute')]
    .filter(Boolean)
    .join(' · ');

  const getMainAction = () => {
    if (isPast) return canEdit && { icon: 'repeat', title: t('trips.repeat'), onPress: actions.repeatTrip };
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
      <Touchable
        label={[trip.name, details, statusTitle, ...trip.stops.map(({ address }) => address)].join(', ')}
        onPress={actions.openResult}
        style={styles.summary}
      >
        <Row gap={spacing.sm} align="flex-start" isSpread canWrap>
          <Column gap={0} style={styles.title}>
            <AppText variant="heading" numberOfLines={2}>
              {trip.name}
            </AppText>
            <AppText variant="small">{details}</AppText>
          </Column>
          {worstVerdict && <VerdictBadge verdict={worstVerdict} />}
          {!worstVerdict && !isPast && <Badge icon={outcomeIcons[check.status]} text={statusTitle} />}
        </Row>
        <StopLine stops={trip.stops} isMuted={isPast} />
        {hasRestriction && <FootNote icon="warning-outline" text={t('verdict.warning.restriction')} />}
        {canBanStillCome(check) && <FootNote icon="time-outline" text={t('check.result.banMayCome')} />}
        {isPending && <PendingMark />}
      </Touchable>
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
  summary: { gap: 10, paddingBottom: spacing.md },
  title: { flexShrink: 1 },
  footer: { marginRight: -spacing.md, paddingTop: spacing.xs },
  footerContent: { flex: 1, rowGap: 0 },
  plate: { marginVertical: 10, marginRight: spacing.sm },
  mainAction: { paddingHorizontal: 0 },
});

export default memo(TripCard);
