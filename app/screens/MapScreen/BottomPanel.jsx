import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radii, shadows, spacing } from '../../constants/theme.js';

/** The white panel at the bottom of the map. */
const BottomPanel = ({ children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>{children}</View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    paddingTop: 6,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
    ...shadows.sheet,
  },
});

export default BottomPanel;
