import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ZoneMap from '../../components/ZoneMap.jsx';
import { palette, radii } from '../../constants/theme.js';
import { expandBounds, getBounds } from '../../domain/geometry/bounds.js';
import { toPosition } from '../../domain/geometry/distance.js';
import { mergeBounds } from '../../domain/map/bounds.js';
import { getTripZoneIds } from '../../domain/trips/tripZones.js';
import { useZoneIndex } from '../../hooks/useZoneIndex.js';

/** Enough ground around a single stop to show a city zone's outline. */
const MIN_MARGIN_METERS = 5000;
/** Room for the name under the southernmost stop. */
const MAP_PADDING = { bottom: 14 };

const getStopBounds = (stop) =>
  expandBounds(getBounds([toPosition(stop)]), Math.max(stop.radius_m, MIN_MARGIN_METERS));

const TripMap = ({ trip }) => {
  const { t } = useTranslation();
  const zoneIndex = useZoneIndex();
  const zoneIds = useMemo(() => getTripZoneIds(trip, zoneIndex), [trip, zoneIndex]);
  const { line, focus } = useMemo(() => {
    const points = trip.route?.points ?? trip.stops.map(toPosition);
    return {
      line: points.length > 1 ? { points, isDashed: !trip.route } : undefined,
      focus: { bounds: mergeBounds([getBounds(points), ...trip.stops.map(getStopBounds)]) },
    };
  }, [trip]);

  return (
    <View style={styles.frame}>
      <ZoneMap
        date={trip.date}
        zoneIds={zoneIds}
        stops={trip.stops}
        line={line}
        focus={focus}
        padding={MAP_PADDING}
        isInteractive={false}
        accessibilityLabel={t('check.result.map')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    height: 216,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
});

export default TripMap;
