import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Divider from '../../components/Divider.jsx';
import Icon from '../../components/Icon.jsx';
import PlateList from '../../components/PlateList.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { palette, spacing, tones } from '../../constants/theme.js';
import { findAffectedVehicles, sortAlertTrips } from '../../domain/alerts/alertList.js';
import { useFormat } from '../../hooks/useFormat.js';

const MAX_PLATE_COUNT = 2;
const MAX_TRIP_COUNT = 2;

/** Returns `{ text, color, vehicles }` for the affected and for the indeterminate vehicles, where there are any. */
const describeVehicles = (notice, vehicles, t) => {
  // An information notice restricts nobody.
  if (notice.severity === 'info' || vehicles.length === 0) return [];
  const { affectedVehicles, indeterminateVehicles } = findAffectedVehicles(notice, vehicles);
  const groups = [
    {
      text: t('alerts.affects', { affectedCount: affectedVehicles.length, count: vehicles.length }),
      color: notice.severity === 'ban' ? tones.danger.text : tones.warning.text,
      vehicles: affectedVehicles,
    },
    {
      text: t('alerts.mayAffect', { count: indeterminateVehicles.length }),
      color: tones.warning.text,
      vehicles: indeterminateVehicles,
    },
  ].filter((group) => group.vehicles.length > 0);
  return groups.length > 0
    ? groups
    : [{ text: t('alerts.affectsNone'), color: palette.textSecondary, vehicles: [] }];
};

const describeTrips = (alert, t, formatDay) => {
  const texts = sortAlertTrips(alert)
    .slice(0, MAX_TRIP_COUNT)
    .map(({ name, date }) => t('alerts.trip', { name, date: formatDay(date) }));
  const count = alert.trips.length - MAX_TRIP_COUNT;
  return count > 0 ? [...texts, t('alerts.moreTrips', { count })] : texts;
};

/** The vehicles and trips that an alert touches. Renders nothing when there is nothing to say. */
const AlertImpact = ({ alert, vehicles, onPress }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const groups = useMemo(() => describeVehicles(alert.notice, vehicles, t), [alert.notice, vehicles, t]);
  const tripTexts = describeTrips(alert, t, formatDay);
  if (groups.length + tripTexts.length === 0) return null;

  const vehicleTexts = groups.flatMap((group) => [
    group.text,
    ...group.vehicles.slice(0, MAX_PLATE_COUNT).map(({ plate }) => plate),
  ]);
  return (
    <Touchable label={[...vehicleTexts, ...tripTexts].join(', ')} onPress={onPress} style={styles.impact}>
      <Divider />
      {groups.map((group) => (
        <Row key={group.text} isSpread canWrap>
          <AppText variant="small" weight="semiBold" color={group.color} style={styles.text}>
            {group.text}
          </AppText>
          <PlateList vehicles={group.vehicles} maxCount={MAX_PLATE_COUNT} style={styles.text} />
        </Row>
      ))}
      {tripTexts.length > 0 && (
        <Row gap={spacing.sm} align="flex-start">
          <Icon name="trail-sign-outline" size={16} />
          <AppText variant="small" style={styles.text}>
            {tripTexts.join('\n')}
          </AppText>
        </Row>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  impact: { gap: 10 },
  text: { flexShrink: 1 },
});

export default AlertImpact;
