import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COMPACT_FONT_SCALE, palette } from '../constants/theme.js';
import AppText from './AppText.jsx';

/** A vehicle's plate, with the country band when `plate_country` is known. */
const Plate = ({ vehicle, isCompact = false, style }) => (
  <View accessible aria-label={vehicle.plate} style={[styles.plate, style]}>
    <View aria-hidden style={[styles.band, !vehicle.plate_country && styles.emptyBand]}>
      {Boolean(vehicle.plate_country) && (
        <>
          <Svg width={10} height={10} viewBox="0 0 10 10">
            <Circle
              cx={5}
              cy={5}
              r={3.8}
              fill="none"
              stroke={palette.textInverse}
              strokeWidth={1.2}
              strokeDasharray="1.2 1.2"
            />
          </Svg>
          <AppText
            variant="caption"
            weight="semiBold"
            color={palette.textInverse}
            allowFontScaling={false}
            style={styles.country}
          >
            {vehicle.plate_country}
          </AppText>
        </>
      )}
    </View>
    <AppText
      weight="semiBold"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[styles.number, isCompact && styles.compactNumber]}
    >
      {vehicle.plate}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  plate: {
    minHeight: 28,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: palette.surfaceDark,
    backgroundColor: palette.surface,
  },
  band: {
    width: 23,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 1,
    backgroundColor: palette.accentDark,
  },
  emptyBand: { width: 8 },
  country: { lineHeight: 14 },
  number: { flexShrink: 1, paddingHorizontal: 8, letterSpacing: 0.4 },
  compactNumber: { paddingHorizontal: 5, fontSize: 13, letterSpacing: 0 },
});

export default Plate;
