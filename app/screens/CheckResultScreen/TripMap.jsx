import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ZoneMap from '../../components/ZoneMap.jsx';
import { palette, radii } from '../../constants/theme.js';
import { expandBounds, getBounds } from '../../domain/geometry/bounds.js';
import { toPosition } from '../../domain/geometry/distance.js';
import { getTripZoneIds } from '../../domain/trips/tripZones.js';
import { useZoneIndex } from '../../hooks/useZoneIndex.js';

/** Enough ground around a single stop to show a city zone's outline. */
const MARGIN_METERS = 5000;

const TripMap = ({ trip }) => {
  const { t } = useTranslation();
  const zoneIndex = useZoneIndex();
  const zoneIds = useMemo(() => getTripZoneIds(trip, zoneIndex), [trip, zoneIndex]);
  const { line, focus } = useMemo(() => {
    const stopPositions = trip.stops.map(toPosition);
    const points = trip.route?.points ?? stopPositions;
    return {
      line: points.length > 1 ? { points, isDashed: !trip.route } : undefined,
      focus: { bounds: expandBounds(getBounds([...stopPositions, ...points]), MARGIN_METERS) },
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
        isInteractive={false}
        accessibilityLabel={t('check.result.map')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    height: 200,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
});

export default TripMap;
