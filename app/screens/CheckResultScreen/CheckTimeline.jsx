import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import TimelineRow from '../../components/trips/TimelineRow.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { listHits } from '../../domain/trips/tripZones.js';
import { useFormat } from '../../hooks/useFormat.js';
import ZoneHitCard from './ZoneHitCard.jsx';

/** A smaller radius would be formatted as 0 km. */
const MIN_SHOWN_RADIUS_METERS = 100;
const CARD_MARKER_OFFSET = 12;

const StopHeading = ({ stop }) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const precision = t(`check.precision.${stop.precision}`);
  return (
    <Column gap={0} style={styles.stopHeading}>
      <AppText variant="heading" role="heading">
        {stop.address}
      </AppText>
      <AppText variant="caption">
        {stop.radius_m < MIN_SHOWN_RADIUS_METERS
          ? precision
          : t('check.result.within', { precision, distance: formatDistance(stop.radius_m) })}
      </AppText>
    </Column>
  );
};

/** The zones of the route, if there is one, and of each stop and leg. A zone's reasons appear once. */
const CheckTimeline = ({ check, trip, vehicle }) => {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { stops, route } = check;
  const hitsInOrder = listHits(check);

  const renderHit = (hit) => (
    <ZoneHitCard
      key={hit.zone.id}
      hit={hit}
      date={trip.date}
      vehicle={vehicle}
      isRepeated={hitsInOrder.find(({ zone }) => zone === hit.zone) !== hit}
    />
  );

  return (
    <>
      {route && (
        <>
          <SectionLabel
            title={t('check.route.title')}
            accessory={<AppText variant="small">{formatDistance(route.lengthMeters)}</AppText>}
          />
          {route.hits.map(renderHit)}
          {route.hits.length === 0 && (
            <AppText color={palette.textSecondary}>{t('check.route.noZones')}</AppText>
          )}
          <SectionLabel title={t('check.form.stops')} />
        </>
      )}
      <View style={styles.timeline}>
        {stops.map(({ stop, hits, legHits }, index) => (
          <Fragment key={stop.id}>
            <TimelineRow number={index + 1} isLast={index === stops.length - 1}>
              <StopHeading stop={stop} />
              {hits.map(renderHit)}
              {hits.length === 0 && (
                <AppText color={palette.textSecondary}>{t('check.outcome.no_zones')}</AppText>
              )}
            </TimelineRow>
            {legHits.length > 0 && (
              <TimelineRow icon="trail-sign-outline" markerOffset={CARD_MARKER_OFFSET}>
                {legHits.map(renderHit)}
              </TimelineRow>
            )}
          </Fragment>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  timeline: { paddingVertical: spacing.xs },
  stopHeading: { paddingTop: 3 },
});

export default CheckTimeline;
