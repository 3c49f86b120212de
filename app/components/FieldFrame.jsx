import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing, tones } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';

const FieldError = ({ message }) => {
  useAnnouncement(message);
  return (
    <Row gap={6} align="flex-start" role="alert">
      <Icon name="alert-circle" size={17} color={tones.danger.text} />
      <AppText variant="small" color={tones.danger.text} style={styles.error}>
        {message}
      </AppText>
    </Row>
  );
};

/** The label above a form control, and its error or hint below. */
const FieldFrame = ({ label, error, hint, style, children }) => (
  <View style={[styles.frame, style]}>
    {Boolean(label) && <AppText variant="label">{label}</AppText>}
    {children}
    {error ? <FieldError message={error} /> : Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flex: 1 },
});

/** The box that text, select and date fields share. */
export const fieldBoxStyles = StyleSheet.create({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.accent, backgroundColor: palette.surface },
  invalid: { borderColor: tones.danger.text, backgroundColor: tones.danger.tint },
  value: { flex: 1 },
});

export default FieldFrame;
