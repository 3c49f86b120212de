import { StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE, palette, radii } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** One choice of a filter. Pass `role="checkbox"` where several chips can be selected. */
const Chip = ({ title, icon, isSelected = false, role = 'radio', style, ...touchableProps }) => {
  const color = isSelected ? palette.textInverse : palette.textSecondary;
  return (
    <Touchable
      label={title}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={4}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        weight={isSelected ? 'semiBold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: palette.surfaceMuted,
  },
  selected: { backgroundColor: palette.accent },
  title: { fontSize: 14, flexShrink: 1 },
});

export default Chip;
