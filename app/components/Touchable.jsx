import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a role, a label, and visible pressed and disabled states. */
const Touchable = ({ label, role = 'button', isDisabled = false, style, ...pressableProps }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={isDisabled}
    style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
