import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radii, shadows, spacing, tones } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';

const toneIcons = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

const Toast = ({ message, tone }) => {
  const insets = useSafeAreaInsets();
  return (
    <Row
      role="alert"
      style={[styles.toast, { top: insets.top + spacing.sm, borderLeftColor: tones[tone].solid }]}
    >
      <Icon name={toneIcons[tone]} color={tones[tone].text} />
      <AppText weight="medium" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.input,
    borderLeftWidth: 4,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  message: { flex: 1 },
});

export default Toast;
