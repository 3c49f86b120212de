import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { LABEL_KINDS } from '../../domain/map/labelMetrics.js';
import AppText from '../AppText.jsx';

const textProps = {
  country: { weight: 'medium', color: palette.textMuted },
  metropolis: { weight: 'semiBold', color: palette.surfaceDark },
  city: { weight: 'medium', color: palette.surfaceDark },
  town: { color: palette.textSecondary },
  district: { color: palette.textMuted },
  road: { weight: 'medium', color: palette.textSecondary },
};

/** The name of a country, place or road. Its size is fixed, because its position is computed from it. */
const MapLabel = ({ kind, text }) => (
  <View aria-hidden style={kind === 'road' && styles.shield}>
    <AppText
      variant="caption"
      numberOfLines={1}
      allowFontScaling={false}
      {...textProps[kind]}
      style={[styles.text, { fontSize: LABEL_KINDS[kind].fontSize }, kind === 'country' && styles.country]}
    >
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  text: { paddingHorizontal: 3, textShadowColor: palette.surface, textShadowRadius: 3 },
  country: { letterSpacing: 0.8, textTransform: 'uppercase' },
  shield: {
    borderRadius: 5,
    borderWidth: 1,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surface,
  },
});

export default memo(MapLabel);
