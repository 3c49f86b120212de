import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../constants/theme.js';
import AppText from './AppText.jsx';

const MAX_COUNT = 99;

/** A number in an accent disc: an unread count or a stop's position. */
const CountBadge = ({ count, size = 26, style }) => (
  <View style={[styles.badge, { minWidth: size, height: size }, style]}>
    <AppText
      variant={size < 24 ? 'caption' : 'small'}
      weight="semiBold"
      color={palette.textInverse}
      allowFontScaling={false}
    >
      {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
  },
});

export default CountBadge;
