import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, palette, radii, shadows } from '../constants/theme.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** `isFloating` gives the button a white surface, for use over a map. */
const IconButton = ({
  icon,
  size = 24,
  color = palette.textSecondary,
  isFloating = false,
  style,
  children,
  ...touchableProps
}) => (
  <Touchable style={[styles.button, isFloating && styles.floating, style]} {...touchableProps}>
    <Icon name={icon} size={size} color={color} />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { backgroundColor: palette.surface, borderRadius: radii.control, ...shadows.floating },
});

export default IconButton;
