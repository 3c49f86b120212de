import { StyleSheet, View } from 'react-native';
import { palette, radii, shadows, spacing } from '../constants/theme.js';
import Touchable from './Touchable.jsx';

/**
 * `variant` is `raised` (on the grey page), `outlined` or `muted` (on white), or `plain` for no surface.
 * With `onPress` and `label`, the whole card is one control.
 */
const Card = ({ variant = 'raised', style, ...containerProps }) => {
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, styles[variant], style]} {...containerProps} />;
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  raised: { backgroundColor: palette.surface, ...shadows.card },
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  muted: { backgroundColor: palette.page },
});

export default Card;
