import { StyleSheet, View } from 'react-native';
import { verdictStyles } from '../../constants/statusStyles.js';
import { radii, tones } from '../../constants/theme.js';
import { VERDICT_STATUSES } from '../../domain/verdictStatus.js';

const SEGMENT_TONES = ['success', 'warning', 'danger'];

/** The fleet's share of each verdict tone. Decorative: the count beside it says the same in words. */
const VerdictBar = ({ counts, style }) => {
  const getToneCount = (tone) =>
    VERDICT_STATUSES.filter((status) => verdictStyles[status].tone === tone).reduce(
      (sum, status) => sum + counts[status],
      0,
    );

  return (
    <View aria-hidden style={[styles.bar, style]}>
      {SEGMENT_TONES.filter((tone) => getToneCount(tone) > 0).map((tone) => (
        <View key={tone} style={[styles.segment, styles[tone], { flexGrow: getToneCount(tone) }]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  // One vehicle in 500 stays visible.
  segment: { height: 8, minWidth: 8, borderRadius: radii.pill },
  // Only the share that may enter is filled, so that the bar reads without its colours.
  success: { backgroundColor: tones.success.solid },
  warning: { borderWidth: 1, borderColor: tones.warning.solid, backgroundColor: tones.warning.tint },
  danger: { borderWidth: 1, borderColor: tones.danger.solid, backgroundColor: tones.danger.tint },
});

export default VerdictBar;
