import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../constants/theme.js';
import { POINT_MARKER_SIZE } from '../../domain/map/markerMetrics.js';

/** The device's position. */
const LocationMarker = () => (
  <View style={styles.halo}>
    <View style={styles.dot} />
  </View>
);

const styles = StyleSheet.create({
  halo: {
    ...POINT_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.accentSoft,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: palette.surface,
    backgroundColor: palette.accentLight,
  },
});

export default LocationMarker;
