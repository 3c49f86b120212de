import { StyleSheet, View } from 'react-native';
import { palette, radii, shadows } from '../../constants/theme.js';
import { POINT_MARKER_SIZE } from '../../domain/map/markerMetrics.js';
import AppText from '../AppText.jsx';

const StopMarker = ({ number }) => (
  <View style={styles.marker}>
    <AppText variant="small" weight="bold" color={palette.textInverse} allowFontScaling={false}>
      {number}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  marker: {
    ...POINT_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.accent,
    ...shadows.raised,
  },
});

export default StopMarker;
