import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, palette, radii, shadows, spacing, tones } from '../constants/theme.js';
import AccentGradient from './AccentGradient.jsx';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const contentColors = {
  primary: palette.textInverse,
  accent: palette.textInverse,
  danger: palette.textInverse,
  secondary: palette.accent,
  neutral: palette.textSecondary,
  dashed: palette.accent,
  link: palette.accent,
};

/** `variant` is a key of `contentColors`. A screen has one `primary` button. A busy button ignores presses. */
const Button = ({
  title,
  label = title,
  icon,
  variant = 'primary',
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const color = contentColors[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {variant === 'primary' && <AccentGradient style={styles.gradient} />}
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={variant === 'primary' ? 'heading' : 'body'}
        weight="semiBold"
        color={color}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  primary: {
    minHeight: 56,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
    ...shadows.accent,
  },
  accent: { backgroundColor: palette.accent },
  danger: { backgroundColor: tones.danger.text },
  secondary: { backgroundColor: palette.accentTint },
  neutral: { backgroundColor: palette.surfaceMuted },
  dashed: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: palette.accentSoft },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  title: { flexShrink: 1 },
});

export default Button;
