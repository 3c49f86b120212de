import { StyleSheet } from 'react-native';
import { palette, radii, spacing, tones } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Column from './Column.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Touchable from './Touchable.jsx';

const DARK_COLORS = { text: palette.textInverse, tint: palette.surfaceDark, border: palette.surfaceDark };
const ACTION_HIT_SLOP = 15;
// A longer action title would leave the message too little width on a 320 dp screen.
const MAX_INLINE_ACTION_LENGTH = 8;

/** An inline message with an optional action. `tone` is a key of `tones`, or `dark` for the offline banner. */
const Banner = ({
  tone = 'accent',
  icon = 'information-circle',
  title,
  message,
  actionTitle,
  onAction,
  style,
}) => {
  const isDark = tone === 'dark';
  const colors = isDark ? DARK_COLORS : tones[tone];
  const isActionInline = actionTitle?.length <= MAX_INLINE_ACTION_LENGTH;
  const action = actionTitle && (
    <Touchable label={actionTitle} onPress={onAction} hitSlop={ACTION_HIT_SLOP}>
      <AppText variant="small" weight="semiBold" color={isDark ? palette.accentSoft : palette.accent}>
        {actionTitle}
      </AppText>
    </Touchable>
  );
  return (
    <Row
      gap={10}
      align="flex-start"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors.tint, borderColor: colors.border }, style]}
    >
      <Icon name={icon} size={18} color={colors.text} />
      <Column gap={spacing.xs} isFlexible>
        {Boolean(title) && (
          <AppText variant="small" weight="semiBold" color={colors.text}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="small" color={title && !isDark ? palette.textSecondary : colors.text}>
            {message}
          </AppText>
        )}
        {!isActionInline && action}
      </Column>
      {isActionInline && action}
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: 11, borderRadius: radii.tile, borderWidth: 1 },
});

export default Banner;
