import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../constants/theme.js';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
import AppText from './AppText.jsx';

/** `metrics` is a list of `{ label, value, color? }`. Large text stacks them. */
const MetricRow = ({ metrics, style }) => {
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.row, isStacked && styles.stacked, style]}>
      {metrics.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.metric, index > 0 && !isStacked && styles.separated]}>
          <AppText variant="caption" align="center">
            {label}
          </AppText>
          <AppText weight="semiBold" color={color} align="center">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  stacked: { flexDirection: 'column', gap: spacing.sm },
  metric: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  separated: { borderLeftWidth: 1, borderLeftColor: palette.border },
});

export default MetricRow;
