import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, palette, tones } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

const Badge = ({ text, icon, tone = 'neutral', isSolid = false, style }) => {
  const colors = tones[tone];
  const contentColor = isSolid ? palette.textInverse : colors.text;
  const surfaceStyle = isSolid
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.tint, borderColor: colors.border };
  return (
    <View style={[styles.badge, icon && styles.withIcon, surfaceStyle, style]}>
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <AppText
        variant="small"
        weight="semiBold"
        color={contentColor}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    minHeight: 28,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 14,
    borderWidth: 1,
  },
  withIcon: { paddingLeft: 7 },
  text: { flexShrink: 1 },
});

export default Badge;
