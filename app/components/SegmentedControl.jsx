import * as Haptics from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, palette, shadows, spacing } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/**
 * `options` is a list of `{ value, title, detail? }`. `label` names the whole group. Set `isInline` beside
 * other controls in a row: on a phone, growing segments would stretch it to the row's whole width.
 */
const SegmentedControl = ({ label, options, value, onChange, isInline = false, style }) => {
  const selectOption = (option) => {
    Haptics.selectionAsync();
    onChange(option.value);
  };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const textProps = {
          color: isSelected ? palette.accent : palette.textSecondary,
          maxFontSizeMultiplier: COMPACT_FONT_SCALE,
          align: 'center',
        };
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={[option.title, option.detail].filter(Boolean).join(', ')}
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => selectOption(option)}
            style={[styles.segment, !isInline && styles.growing, isSelected && styles.selected]}
          >
            <AppText weight={isSelected ? 'semiBold' : 'medium'} {...textProps}>
              {option.title}
              {option.detail && <AppText variant="small" {...textProps}>{` ${option.detail}`}</AppText>}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: 24,
    backgroundColor: palette.track,
  },
  segment: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: 20,
  },
  growing: { flexGrow: 1 },
  selected: { backgroundColor: palette.surface, ...shadows.raised },
});

export default SegmentedControl;
