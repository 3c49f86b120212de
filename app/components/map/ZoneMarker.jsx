import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { zoneStatusStyles } from '../../constants/statusStyles.js';
import { palette, radii, shadows, tones } from '../../constants/theme.js';
import { getZoneMarkerSize } from '../../domain/map/markerMetrics.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';

const markerColors = {
  normal: { fill: tones.success.solid, content: palette.text },
  notice: { fill: tones.warning.solid, content: palette.text },
  ban: { fill: tones.danger.text, content: palette.textInverse },
};

/** The mark of one zone, or of a cluster of `zoneCount` zones that have `status`. */
const ZoneMarker = ({ status, zoneCount = 1, size = getZoneMarkerSize(status, zoneCount) }) => {
  const { fill, content } = markerColors[status];
  return (
    <View style={[styles.marker, size, { backgroundColor: fill }]}>
      {status === 'normal' && zoneCount === 1 && <View style={styles.dot} />}
      {status !== 'normal' && (
        <Icon name={zoneStatusStyles[status].icon} size={Math.round(size.height * 0.56)} color={content} />
      )}
      {zoneCount > 1 && (
        <AppText variant="small" weight="bold" color={content} allowFontScaling={false}>
          {zoneCount}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.surface,
    ...shadows.raised,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: palette.surface },
});

export default memo(ZoneMarker);
